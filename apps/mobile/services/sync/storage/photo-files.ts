import { AppError, throwStorageFailed } from "@/services/api/app-error"
import type { DocumentFiles } from "@/services/device/document-files"
import type { Signals } from "@/services/sync/state/signals"

export type PhotoFiles = Awaited<ReturnType<typeof openPhotoFiles>>

/** The photos taken on this device. A file is only ever removed by its id, never by a sweep. */
export async function openPhotoFiles(files: DocumentFiles, folder: string, signals: Signals) {
  const nameOf = (photoId: string) => `${photoId}.jpg`
  const pathOf = (photoId: string) => `${folder}/${nameOf(photoId)}`
  const names = new Set(await files.list(folder).catch(throwStorageFailed))

  return {
    has: (photoId: string) => names.has(nameOf(photoId)),
    displayUri: (photoId: string) => files.displayUri(pathOf(photoId)),

    async keep(temporaryUri: string, photoId: string) {
      await files.keep(temporaryUri, pathOf(photoId)).catch(throwStorageFailed)
      names.add(nameOf(photoId))
    },

    /** Checks first, because uploading a missing file fails as if there were no network. */
    async uploadPart(photoId: string) {
      if (!(await files.exists(pathOf(photoId)))) throw new AppError("photo_file_missing")
      return files.uploadPart(pathOf(photoId))
    },

    /** A file that will not go only takes up room, so this never rejects. */
    async remove(photoIds: readonly string[]) {
      for (const photoId of photoIds) {
        if (!names.delete(nameOf(photoId))) continue
        signals.emit(`file:${photoId}`)
        await files.remove(pathOf(photoId)).catch(() => undefined)
      }
    },
  }
}
