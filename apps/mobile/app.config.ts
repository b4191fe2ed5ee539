import type { ExpoConfig } from "expo/config"
import english from "./locales/system/en.json"
import { version } from "./package.json"
import firebaseFiles from "./plugins/firebase-files"

/** What the running app reads back through expo-constants. */
export interface BuildSettings {
  apiUrl: string
  crashReports: boolean
}

const BUNDLE_ID = "app.jawla.mobile"
const INK = "#171717"

const apiUrl = (process.env.JAWLA_API_URL ?? "http://localhost:3000").trim().replace(/\/+$/, "")
if (process.env.NODE_ENV === "production" && !apiUrl.startsWith("https://")) {
  throw new Error("A release build refuses plain HTTP: set JAWLA_API_URL to an https:// address.")
}

const firebasePlugins: ExpoConfig["plugins"] = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  // Firebase arrives through Swift Package Manager, which needs dynamic frameworks.
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
]

const config: ExpoConfig = {
  name: "Jawla",
  slug: "jawla",
  scheme: "jawla",
  version,
  platforms: ["android", "ios"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { ar: "./locales/system/ar.json", en: "./locales/system/en.json" },
  // expo-updates is here only to reload the app when its direction changes.
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: BUNDLE_ID,
    allowBackup: false,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: INK,
    },
  },
  plugins: [
    ["expo-localization", { supportedLocales: ["ar", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 120,
        backgroundColor: "#ffffff",
        dark: { image: "./assets/logo-light.png", backgroundColor: "#121212" },
      },
    ],
    ["./plugins/with-storage-cap", { megabytes: 200 }],
    ...(firebaseFiles.any ? firebasePlugins : []),
  ],
  extra: { apiUrl, crashReports: firebaseFiles.any } satisfies BuildSettings,
}

export default config
