import { expoPhotoSource } from "@/services/device/expo-photo-source"
import type { PhotoPick, PhotoSource } from "@/services/device/photo-source"

// A browser's file dialog cannot be denied. The picker fails there only on a file of another type.
const fromFileDialog = (pick: PhotoPick): PhotoPick =>
  pick.outcome === "denied" ? { outcome: "not_an_image" } : pick

export const browserPhotoSource: PhotoSource = {
  ...expoPhotoSource,
  async takePhoto() {
    // The picker always says that the camera is granted here.
    const { state } = await navigator.permissions.query({ name: "camera" })
    if (state === "denied") return { outcome: "denied", canAskAgain: false }
    return fromFileDialog(await expoPhotoSource.takePhoto())
  },
  pickFromGallery: async (limit) => fromFileDialog(await expoPhotoSource.pickFromGallery(limit)),
  openSystemSettings: async () => console.info("A phone opens its settings for Jawla here."),
}
