import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"
import { AppState } from "react-native"
import type { DeviceServices } from "./device-services"
import { createNetinfoMonitor } from "./netinfo-monitor"

/** The services whose libraries work on every platform. */
export function createCommonServices(apiUrl: string) {
  return {
    apiUrl,
    storage: AsyncStorage,
    network: createNetinfoMonitor(apiUrl),
    onForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") listener()
      })
      return () => subscription.remove()
    },
    newId: randomUUID,
    now: () => Date.now(),
  } satisfies Partial<DeviceServices>
}
