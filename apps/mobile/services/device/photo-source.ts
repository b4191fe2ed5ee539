export type PhotoPick =
  | { outcome: "picked"; uris: string[] }
  | { outcome: "cancelled" }
  /** Without `canAskAgain`, only the system's settings can grant it. */
  | { outcome: "denied"; canAskAgain: boolean }
  | { outcome: "not_an_image" }

export interface CompressedPhoto {
  /** A file in the cache, to be handed to `DocumentFiles.keep`. */
  uri: string
  width: number
  height: number
}

export interface PhotoSource {
  /** Asks the user nothing. Null when the camera is granted, or was never asked for. */
  cameraDenial(): Promise<{ canAskAgain: boolean } | null>
  takePhoto(): Promise<PhotoPick>
  /** Some pickers ignore the limit, so the caller still counts. */
  pickFromGallery(limit: number): Promise<PhotoPick>
  /** What was picked while Android had ended the app. It answers once, without saying for what. */
  recoverInterrupted(): Promise<string[]>
  /** An upright JPEG within the size limit and without metadata; null if it is not an image. */
  compress(uri: string): Promise<CompressedPhoto | null>
  openSystemSettings(): Promise<void>
}
