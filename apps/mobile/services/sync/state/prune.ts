import { OPEN_VISIT_STATUSES } from "@jawla/domain"
import { ofKind } from "./keys"
import type { LocalData } from "./local-data"

export function isOwnOpenVisit({ copies, userId }: LocalData, visitId: string): boolean {
  const visit = copies.record("visit", visitId)
  return visit?.inspector_id === userId && OPEN_VISIT_STATUSES.includes(visit.status)
}

/** Files go last, so that no record that a restart could find still needs one of them. */
export async function removePhotoFiles(local: LocalData, photoIds: string[]) {
  if (!photoIds.some(local.photoFiles.has)) return
  try {
    await local.store.flush()
  } catch {
    return
  }
  await local.backup.flush()
  await local.photoFiles.remove(photoIds)
}

/** Frees the room that a subject takes on the device, unless it has unsent work. */
export async function prune(local: LocalData, subjectId: string) {
  if (local.queue.has(subjectId)) return
  const photos = ofKind(local.copies.partsOf(subjectId), "photo")
  local.copies.release(subjectId)
  await removePhotoFiles(
    local,
    photos.map(({ photo }) => photo.id),
  )
}
