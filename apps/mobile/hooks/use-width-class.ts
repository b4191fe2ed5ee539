import { useSyncExternalStore } from "react"
import { Dimensions } from "react-native"
import { BREAKPOINTS } from "@/lib/theme"

function subscribe(listener: () => void) {
  const subscription = Dimensions.addEventListener("change", listener)
  return () => subscription.remove()
}

const reaches = (width: number) => Dimensions.get("window").width >= width

function widthClass() {
  if (reaches(BREAKPOINTS.expanded)) return "expanded"
  return reaches(BREAKPOINTS.medium) ? "medium" : "compact"
}

/** Redraws its caller only when the window crosses from one layout into another. */
export function useWidthClass() {
  return useSyncExternalStore(subscribe, widthClass)
}

export function useFitsTwoPanes(): boolean {
  return useSyncExternalStore(subscribe, () => reaches(BREAKPOINTS.twoPanes))
}
