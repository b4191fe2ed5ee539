import "@expo/metro-runtime"
import { registerRootComponent } from "expo"
import { App } from "@/app"
import { createCommonServices } from "@/services/device/common-services"
import type { DeviceServices } from "@/services/device/device-services"
import { browserDirection, BrowserDirectionProvider } from "./stand-ins/direction"
import { browserFiles } from "./stand-ins/files"
import { browserPhotoSource } from "./stand-ins/photo-source"
import { browserTokens } from "./stand-ins/tokens"

declare global {
  interface Window {
    /** Set by tests, which serve one bundle against many backends. */
    JAWLA_API_URL?: string
  }
}

const apiUrl =
  window.JAWLA_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:3000`

const services: DeviceServices = {
  ...createCommonServices(apiUrl),
  tokens: browserTokens,
  files: browserFiles,
  photoSource: browserPhotoSource,
  direction: browserDirection,
  crashes: { reportError: (code) => console.warn(`Reported: ${code}`), identify() {} },
}

registerRootComponent(() => (
  <BrowserDirectionProvider>
    <App services={services} />
  </BrowserDirectionProvider>
))
