import { useEffect, useState } from "react"

const LAG_MS = 100

/**
 * The value a moment ago, for what need not share a frame with the tap that changed it. A deferred
 * value would not do: React starts on it at once, ahead of that frame.
 */
export function useAfterPaint<Value extends string | number | boolean>(value: Value): Value {
  const [painted, setPainted] = useState(value)

  useEffect(() => {
    if (value === painted) return
    const timer = setTimeout(() => setPainted(value), LAG_MS)
    return () => clearTimeout(timer)
  }, [value, painted])

  return painted
}
