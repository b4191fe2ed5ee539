import { expoPhotoSource } from "@/services/device/expo-photo-source"
import type { PhotoPick, PhotoSource } from "@/services/device/photo-source"

// A browser's file dialog cannot be denied. The picker fails there only on a file of another type.
const fromFileDialog = (pick: PhotoPick): PhotoPick =>
  pick.outcome === "denied" ? { outcome: "not_an_image" } : pick

// The picker always says that the camera is granted here.
async function cameraDenial() {
  const { state } = await navigator.permissions.query({ name: "camera" })
  return state === "denied" ? { canAskAgain: false } : null
}

export const browserPhotoSource: PhotoSource = {
  ...expoPhotoSource,
  cameraDenial,
  async takePhoto() {
    const denial = await cameraDenial()
    if (denial) return { outcome: "denied", ...denial }
    return fromFileDialog(await expoPhotoSource.takePhoto())
  },
  pickFromGallery: async (limit) => fromFileDialog(await expoPhotoSource.pickFromGallery(limit)),
  openSystemSettings: async () => console.info("A phone opens its settings for Jawla here."),
}
