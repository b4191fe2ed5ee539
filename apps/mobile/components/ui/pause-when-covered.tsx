import { useIsFocused } from "@react-navigation/native"
import { Activity, type ReactNode } from "react"
import { Platform } from "react-native"

interface PauseWhenCoveredProps {
  children: ReactNode
}

/**
 * For a long list. In a browser a screen beneath another has no size, and a list that measured
 * its rows then would draw them all and lose its place.
 */
export function PauseWhenCovered({ children }: PauseWhenCoveredProps) {
  const covered = !useIsFocused() && Platform.OS === "web"
  return <Activity mode={covered ? "hidden" : "visible"}>{children}</Activity>
}
