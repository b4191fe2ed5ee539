import * as ImagePicker from "expo-image-picker"
import { expoDocumentFiles as files } from "@/services/device/expo-document-files"
import { expoPhotoSource as source } from "@/services/device/expo-photo-source"
import { disk, Paths } from "./phone/file-system"
import { unreleased } from "./phone/image-manipulator"

beforeEach(() => jest.clearAllMocks())

describe("permissions", () => {
  test.each([true, false])(
    "a denied camera is not opened (can ask again: %s)",
    async (canAskAgain) => {
      ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({
        granted: false,
        canAskAgain,
      })
      expect(await source.takePhoto()).toEqual({ outcome: "denied", canAskAgain })
      expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled()
    },
  )

  test("an earlier denial is known without a prompt", async () => {
    expect(await source.cameraDenial()).toBeNull()
    ImagePicker.getCameraPermissionsAsync.mockResolvedValueOnce({
      status: "denied",
      canAskAgain: false,
    })
    expect(await source.cameraDenial()).toEqual({ canAskAgain: false })
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled()
  })

  test("a gallery that will not open leads to the settings, and a closed one to nothing", async () => {
    ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error("restricted"))
    expect(await source.pickFromGallery(10)).toEqual({ outcome: "denied", canAskAgain: false })
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null })
    expect(await source.pickFromGallery(10)).toEqual({ outcome: "cancelled" })
  })
})

test("a photo taken while Android had ended the app is handed back", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({
    assets: [{ uri: "file:///cache/a.jpg" }],
  })
  expect(await source.recoverInterrupted()).toEqual(["file:///cache/a.jpg"])
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ code: "ERR_FAILED", message: "" })
  expect(await source.recoverInterrupted()).toEqual([])
})

describe("compressing", () => {
  afterEach(() => expect(unreleased.size).toBe(0))

  test.each([
    [4032, 3024, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [640, 480, 640, 480],
  ])("turns %i×%i into a JPEG of %i×%i", async (fromWidth, fromHeight, width, height) => {
    disk.files.set("file:///cache/picked.heic", { width: fromWidth, height: fromHeight })
    const { uri } = await source.compress("file:///cache/picked.heic")
    expect(disk.files.get(uri)).toEqual({ width, height, format: "jpeg", compress: 0.7 })
  })

  test("gives nothing for a file that is not an image", async () => {
    disk.files.set("file:///cache/notes.jpg", "plain text")
    expect(await source.compress("file:///cache/notes.jpg")).toBeNull()
  })
})

describe("photo files", () => {
  test("are moved out of the cache, listed and removed", async () => {
    expect(await files.list("user/photos")).toEqual([])
    disk.files.set("file:///cache/taken.jpg", "bytes")
    await files.keep("file:///cache/taken.jpg", "user/photos/one.jpg")
    expect(disk.files.has("file:///cache/taken.jpg")).toBe(false)
    expect(await files.list("user/photos")).toEqual(["one.jpg"])
    expect(await files.list("user")).toEqual([])
    await files.remove("user/photos/one.jpg")
    await files.remove("user/photos/one.jpg")
    expect(await files.exists("user/photos/one.jpg")).toBe(false)
  })

  test("upload from wherever an iOS update has put the documents folder", async () => {
    jest.replaceProperty(Paths, "document", "file:///moved")
    expect(await files.uploadPart("user/photos/one.jpg")).toEqual({
      uri: "file:///moved/user/photos/one.jpg",
      name: "one.jpg",
      type: "image/jpeg",
    })
  })
})
