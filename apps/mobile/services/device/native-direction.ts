import { reloadAppAsync } from "expo"
import * as Updates from "expo-updates"
import { I18nManager } from "react-native"
import type { KeyValueStore } from "./key-value-store"
import type { LayoutDirection } from "./layout-direction"

const RELOADED_FOR = "device/reloaded-for-direction"

export function createNativeDirection(storage: KeyValueStore): LayoutDirection {
  return {
    current: () => (I18nManager.isRTL ? "rtl" : "ltr"),
    async apply(direction) {
      const rightToLeft = direction === "rtl"
      // Set alike, these override the device's own language in both directions.
      I18nManager.allowRTL(rightToLeft)
      I18nManager.forceRTL(rightToLeft)
      if (I18nManager.isRTL === rightToLeft) return storage.removeItem(RELOADED_FOR)

      // If one reload did not turn the layout, another would not either: it would loop for ever.
      if ((await storage.getItem(RELOADED_FOR)) === direction) return
      await storage.setItem(RELOADED_FOR, direction)
      // expo-updates refuses to reload a development build.
      await (__DEV__ ? reloadAppAsync() : Updates.reloadAsync())
    },
  }
}
