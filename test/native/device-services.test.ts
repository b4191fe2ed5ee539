import AsyncStorage from "@react-native-async-storage/async-storage"
import NetInfo from "@react-native-community/netinfo"
import * as Crashlytics from "@react-native-firebase/crashlytics"
import { reloadAppAsync } from "expo"
import * as SecureStore from "expo-secure-store"
import * as Updates from "expo-updates"
import { I18nManager } from "react-native"
import { createCrashlyticsReporter } from "@/services/device/crashlytics-reporter"
import { createNativeDirection } from "@/services/device/native-direction"
import { createNetinfoMonitor } from "@/services/device/netinfo-monitor"
import { secureStoreVault } from "@/services/device/secure-store-vault"

beforeEach(async () => {
  jest.clearAllMocks()
  await AsyncStorage.clear()
})

describe("tokens", () => {
  const tokens = { userId: "user", accessToken: "access", refreshToken: "refresh" }

  test("are kept on this device only, and can be read behind a locked screen", async () => {
    await secureStoreVault.write(tokens)
    expect(SecureStore.setItemAsync.mock.calls[0][2]).toEqual({
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
    expect(await secureStoreVault.read()).toEqual(tokens)
    await secureStoreVault.clear()
    expect(await secureStoreVault.read()).toBeNull()
  })

  test("that cannot be read are not taken for a sign-out", async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("locked"))
    await expect(secureStoreVault.read()).rejects.toThrow("locked")
  })
})

describe.each(["ltr", "rtl"])("a phone laid out %s", (laidOut) => {
  const other = laidOut === "rtl" ? "ltr" : "rtl"
  const launchAndApply = (direction) => createNativeDirection(AsyncStorage).apply(direction)

  beforeEach(() => {
    I18nManager.isRTL = laidOut === "rtl"
    jest.spyOn(I18nManager, "allowRTL")
    jest.spyOn(I18nManager, "forceRTL")
  })

  test.each([
    [laidOut, 0],
    [other, 1],
  ])("asked for %s pins it, and reloads %i times", async (direction, reloads) => {
    await launchAndApply(direction)
    expect(I18nManager.allowRTL).toHaveBeenCalledWith(direction === "rtl")
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(direction === "rtl")
    expect(reloadAppAsync).toHaveBeenCalledTimes(reloads)
  })

  test("does not loop when a reload fails to turn it", async () => {
    await launchAndApply(other)
    await launchAndApply(other)
    expect(reloadAppAsync).toHaveBeenCalledTimes(1)
  })

  test("can be turned again and again", async () => {
    for (const direction of [other, laidOut, other]) {
      await launchAndApply(direction)
      I18nManager.isRTL = direction === "rtl"
      await launchAndApply(direction)
    }
    expect(reloadAppAsync).toHaveBeenCalledTimes(3)
  })

  test("reloads through expo-updates in a release build", async () => {
    const development = jest.replaceProperty(globalThis, "__DEV__", false)
    await launchAndApply(other).finally(development.restore)
    expect(Updates.reloadAsync).toHaveBeenCalledTimes(1)
  })
})

test("netinfo probes our own server, and an unknown state counts as online", () => {
  const listener = jest.fn()
  createNetinfoMonitor("https://jawla.example.com").subscribe(listener)
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(
    "https://jawla.example.com/health",
  )
  const [report] = NetInfo.addEventListener.mock.calls[0]
  report({ isConnected: true, isInternetReachable: null })
  report({ isConnected: true, isInternetReachable: false })
  expect(listener.mock.calls).toEqual([[true], [false]])
})

describe("crash reports", () => {
  test("carry a code, the user's id and the role, and nothing else", () => {
    const reporter = createCrashlyticsReporter(true)
    reporter.identify({ id: "user", role: "inspector", email: "noura@example.com" })
    reporter.reportError("timeout")
    expect(Crashlytics.setUserId.mock.calls).toEqual([["crashlytics", "user"]])
    expect(Crashlytics.setAttribute.mock.calls).toEqual([["crashlytics", "role", "inspector"]])
    expect(Crashlytics.recordError.mock.calls).toEqual([
      ["crashlytics", new Error("timeout"), "timeout"],
    ])
  })

  test("leave Firebase alone in a build without its files", () => {
    createCrashlyticsReporter(false).reportError("timeout")
    expect(Crashlytics.getCrashlytics).not.toHaveBeenCalled()
  })
})
