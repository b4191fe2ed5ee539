import type { ReactNode } from "react"
import { View } from "react-native"

interface ScreenProps {
  children: ReactNode
}

/** A header, a body, and perhaps a footer or a floating button. Each minds its own safe edge. */
export function Screen({ children }: ScreenProps) {
  return <View className="flex-1 bg-background">{children}</View>
}
