import { cp, mkdtemp, readFile, rm, symlink, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { MOBILE, ROOT, runTool } from "./expo"

const CONFIGURATION = [
  "app.config.ts",
  "package.json",
  "react-native.config.js",
  "plugins",
  "assets",
  "locales/system",
]
const PLACEHOLDER_FIREBASE_FILES = {
  "google-services.json": "{}",
  "GoogleService-Info.plist": '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
}

describe.each([
  ["without", false],
  ["with", true],
])("the native projects, %s Firebase files", (_, firebase) => {
  let project
  const read = (path) => readFile(join(project, path), "utf8")
  const manifest = () => read("android/app/src/main/AndroidManifest.xml")
  const infoPlist = () => read("ios/Jawla/Info.plist")

  beforeAll(async () => {
    project = await mkdtemp(join(tmpdir(), "jawla-prebuild-"))
    for (const path of CONFIGURATION) {
      await cp(join(MOBILE, path), join(project, path), { recursive: true })
    }
    await symlink(join(ROOT, "node_modules"), join(project, "node_modules"))
    for (const [name, text] of firebase ? Object.entries(PLACEHOLDER_FIREBASE_FILES) : []) {
      await writeFile(join(project, name), text)
    }
    await runTool("expo", ["prebuild", "--no-install"], { cwd: project })
  }, 180_000)

  afterAll(() => rm(project, { recursive: true }))

  test("run on tablets, rotate and mirror", async () => {
    expect(await read("ios/Jawla.xcodeproj/project.pbxproj")).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    )
    expect(await infoPlist()).toContain("UIInterfaceOrientationLandscapeLeft")
    expect(await infoPlist()).not.toContain("ExpoLocalization_")
    expect(await manifest()).toContain('android:screenOrientation="unspecified"')
    expect(await manifest()).toContain('android:supportsRtl="true"')
  })

  test("name the app and ask for permissions in both languages", async () => {
    const strings = (language) => read(`ios/Jawla/Supporting/${language}.lproj/InfoPlist.strings`)
    for (const key of [
      "CFBundleDisplayName",
      "NSCameraUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]) {
      expect(await strings("ar")).toMatch(new RegExp(`${key}.*جولة`))
      expect(await strings("en")).toMatch(new RegExp(`${key}.*Jawla`))
    }
    expect(await read("android/app/src/main/res/values-b+ar/strings.xml")).toContain("جولة")
  })

  test("never ask for the microphone", async () => {
    expect(await infoPlist()).not.toContain("Microphone")
    expect(await manifest()).toContain('"android.permission.RECORD_AUDIO" tools:node="remove"')
  })

  test("raise the storage cap and keep tokens out of backups", async () => {
    expect(await read("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=200")
    expect(await manifest()).toContain('android:allowBackup="false"')
    expect(await manifest()).toContain("secure_store_data_extraction_rules")
  })

  test("include Crashlytics only with its files", async () => {
    expect((await read("android/app/build.gradle")).includes("crashlytics")).toBe(firebase)
    expect((await read("ios/Jawla/AppDelegate.swift")).includes("FirebaseApp.configure")).toBe(
      firebase,
    )
    const linked = await runTool(
      "expo-modules-autolinking",
      ["react-native-config", "--json", "--platform", "android"],
      { cwd: project },
    )
    const modules = Object.keys(JSON.parse(linked).dependencies)
    expect(modules).toContain("react-native-screens")
    expect(modules.includes("@react-native-firebase/crashlytics")).toBe(firebase)
  })
})
