// What `PhotoHost` is showing. Opening it takes no hook, so a long form pays nothing per button.
import { Keyboard } from "react-native"
import { create } from "zustand"
import type { PhotoOwner, PhotoView } from "@/services/sync/views/types"

export interface PhotoHolder {
  owner: PhotoOwner
  /** The owner is a form whose record does not exist yet. */
  draft?: boolean
}

export type PhotoOrigin = "camera" | "gallery"

export interface Adding extends PhotoHolder {
  /** Why the last try brought no photo. */
  denied?: { from: PhotoOrigin; canAskAgain: boolean }
  interrupted?: boolean
}

/** An owner's photos as they change, or a list that is only looked at. */
export type Album = (PhotoHolder & { editable?: boolean }) | { photos: PhotoView[] }

interface PhotoFlows {
  open: "source" | "viewer" | null
  // Each stays after it is closed, to be drawn while it fades out.
  adding?: Adding
  viewing?: { album: Album; startIndex: number }
}

export const usePhotoFlows = create<PhotoFlows>(() => ({ open: null }))

function openFlow(flow: PhotoFlows) {
  Keyboard.dismiss()
  usePhotoFlows.setState(flow)
}

export const addPhoto = (adding: Adding) => openFlow({ open: "source", adding })

export const viewPhotos = (album: Album, startIndex: number) =>
  openFlow({ open: "viewer", viewing: { album, startIndex } })

export const closePhotoFlow = () => usePhotoFlows.setState({ open: null })

export const forgetPhotoFlows = () => usePhotoFlows.setState({ open: null }, true)
