import * as ImagePicker from "expo-image-picker"
import { Linking } from "react-native"
import { compressPhoto } from "./compress-photo"
import type { PhotoPick, PhotoSource } from "./photo-source"

function toPick({ assets }: ImagePicker.ImagePickerResult): PhotoPick {
  return assets
    ? { outcome: "picked", uris: assets.map(({ uri }) => uri) }
    : { outcome: "cancelled" }
}

export const expoPhotoSource: PhotoSource = {
  async cameraDenial() {
    const { status, canAskAgain } = await ImagePicker.getCameraPermissionsAsync()
    return status === ImagePicker.PermissionStatus.DENIED ? { canAskAgain } : null
  },
  async takePhoto() {
    const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync()
    if (!granted) return { outcome: "denied", canAskAgain }
    // A tablet may have no camera, or one that its owner has switched off by policy.
    return ImagePicker.launchCameraAsync({ mediaTypes: "images" }).then(toPick, blocked)
  },
  // The system's picker needs no permission, so a failure to open it is the only sign of a block.
  pickFromGallery: (limit) =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    }).then(toPick, blocked),
  async recoverInterrupted() {
    const result = await ImagePicker.getPendingResultAsync()
    return result && "assets" in result ? (result.assets?.map(({ uri }) => uri) ?? []) : []
  },
  compress: compressPhoto,
  openSystemSettings: () => Linking.openSettings(),
}

function blocked(): PhotoPick {
  return { outcome: "denied", canAskAgain: false }
}
