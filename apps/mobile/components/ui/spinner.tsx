import { ActivityIndicator } from "react-native"
import { usePalette } from "@/hooks/use-palette"

interface SpinnerProps {
  inverse?: boolean
}

/** Only a picture: whatever holds it tells a screen reader that it is busy. */
export function Spinner({ inverse }: SpinnerProps) {
  const palette = usePalette()
  return (
    <ActivityIndicator
      aria-hidden
      color={palette[inverse ? "primary-foreground" : "muted-foreground"]}
    />
  )
}
