/**
 * The app's documents folder. Paths are relative, as in `user-id/photos/photo-id.jpg`, because
 * iOS moves the folder on every update. Parent folders are made as needed.
 */
export interface DocumentFiles {
  exists(path: string): Promise<boolean>
  /** The names of the files directly in a folder; none if there is no such folder. */
  list(folder: string): Promise<string[]>
  readText(path: string): Promise<string>
  /** A kill can leave the file missing or cut short. */
  writeText(path: string, text: string): Promise<void>
  /** Moves a file in from the cache, which the system may empty at any time. */
  keep(temporaryUri: string, path: string): Promise<void>
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>
  /** An address that an image can be drawn from, good until the app restarts. */
  displayUri(path: string): Promise<string>
  /** What to append to a `FormData` to upload the file as a JPEG. */
  uploadPart(path: string): Promise<Blob>
}
