import { useState } from "react"
import { Dimensions, type LayoutChangeEvent } from "react-native"

/** A view's own width, which is the window's until it has been measured. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(() => Dimensions.get("window").width)

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // In a browser, a screen beneath another one measures nothing.
    if (layout.width > 0) setWidth(layout.width)
  }

  return { width, onLayout }
}
