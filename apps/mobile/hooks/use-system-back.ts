import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { BackHandler, Platform } from "react-native"

/** Takes Android's Back, while this screen is in front and there is a handler. */
export function useSystemBack(handler: (() => void) | null) {
  const active = useIsFocused() && handler !== null
  const handle = useEffectEvent(() => {
    handler?.()
    return true
  })

  useEffect(() => {
    if (!active || Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handle())
    return () => subscription.remove()
  }, [active])
}
