import { DirectionProvider } from "@radix-ui/react-direction"
import type { PropsWithChildren } from "react"
import { create } from "zustand"
import type { Direction, LayoutDirection } from "@/services/device/layout-direction"

const useDirection = create<Direction>(() => "ltr")

export const browserDirection: LayoutDirection = {
  current: useDirection.getState,
  async apply(direction) {
    document.documentElement.dir = direction
    document.documentElement.lang = direction === "rtl" ? "ar" : "en"
    useDirection.setState(direction)
  },
}

/** In a browser the radio groups and dialogs are Radix's, which do not read `dir` from the page. */
export function BrowserDirectionProvider({ children }: PropsWithChildren) {
  return <DirectionProvider dir={useDirection()}>{children}</DirectionProvider>
}
