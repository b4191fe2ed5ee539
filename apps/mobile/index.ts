import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { createElement } from "react"
import { App } from "@/app"
import { createCommonServices } from "@/services/device/common-services"
import { createCrashlyticsReporter } from "@/services/device/crashlytics-reporter"
import type { DeviceServices } from "@/services/device/device-services"
import { expoDocumentFiles } from "@/services/device/expo-document-files"
import { expoPhotoSource } from "@/services/device/expo-photo-source"
import { createNativeDirection } from "@/services/device/native-direction"
import { secureStoreVault } from "@/services/device/secure-store-vault"
import type { BuildSettings } from "./app.config"

const settings = Constants.expoConfig?.extra as BuildSettings
const common = createCommonServices(settings.apiUrl)

const services: DeviceServices = {
  ...common,
  tokens: secureStoreVault,
  files: expoDocumentFiles,
  photoSource: expoPhotoSource,
  direction: createNativeDirection(common.storage),
  crashes: createCrashlyticsReporter(settings.crashReports),
}

registerRootComponent(() => createElement(App, { services }))
