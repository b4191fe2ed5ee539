import type { KeyboardEvent } from "react"

/** For a radio, a switch or a tab: a browser leaves Space to scroll the page, except on a button. */
export function pressOnSpace(onPress: () => void) {
  return {
    onPress,
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " ") return
      event.preventDefault()
      if (!event.repeat) onPress()
    },
  }
}
