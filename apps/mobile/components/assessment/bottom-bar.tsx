import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

const PADDING = 8

interface BottomBarProps {
  children: ReactNode
}

/** Unlike a form's footer it stays behind the keyboard, which leaves that room to the observation. */
export function BottomBar({ children }: BottomBarProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className="flex-row flex-wrap gap-2 border-t border-border px-4"
      style={{ paddingTop: PADDING, paddingBottom: PADDING + bottom }}
    >
      {children}
    </View>
  )
}
