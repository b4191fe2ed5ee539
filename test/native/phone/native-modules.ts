// Replaces what would reach native code, with each library's own mock where it ships one.
import "@shopify/flash-list/jestSetup"
import "react-native-gesture-handler/jestSetup"

jest.mock("expo-file-system", () => require("./file-system"))
jest.mock("expo-image-manipulator", () => require("./image-manipulator"))
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(),
}))
jest.mock("expo-updates", () => ({ reloadAsync: jest.fn() }))
jest.mock("expo-crypto", () => require("node:crypto"))
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: "Asia/Riyadh" }],
}))
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { apiUrl: "https://jawla.example.com", crashReports: true } },
}))
jest.mock("expo-image-picker", () => ({
  PermissionStatus: { DENIED: "denied" },
  getCameraPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}))
jest.mock("expo-secure-store", () => {
  const keychain = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  }
})
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "crashlytics"),
  recordError: jest.fn(),
  setUserId: jest.fn(),
  setAttribute: jest.fn(),
}))
// Its set-up gives rows a size, which they need, but also swaps the list for an export it lacks.
jest.dontMock("@shopify/flash-list")
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}))
