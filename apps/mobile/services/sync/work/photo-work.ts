import { ensureAnswer } from "@/services/sync/state/answers"
import { photoKey } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import { removePhotoFiles } from "@/services/sync/state/prune"
import type { OwnedPhoto } from "@/services/sync/state/records"
import { discardDraftPhotos } from "./draft-photos"
import { withdrawRefusedSubmit } from "./visit-work"

/** The photo's file must already be in the documents folder. */
export async function queuePhoto(local: LocalData, photo: OwnedPhoto) {
  const { owner } = photo
  if (owner.type === "answer") {
    withdrawRefusedSubmit(local, owner.visit_id)
    ensureAnswer(local, owner)
  }
  await local.queue.add({ kind: "photo", photo })
}

/** Even an unsent photo is removed on the server too: only the reply to its upload may be lost. */
export async function removePhoto(local: LocalData, photoId: string) {
  const { store, queue, copies } = local
  const key = photoKey(photoId)
  const note = store.get(key)?.note
  if (note?.kind === "draft_photo") return discardDraftPhotos(local, [note.photo])

  const photo = (queue.find("photo", key) ?? copies.find("photo", key))?.photo
  if (!photo) return
  if (photo.owner.type === "answer") withdrawRefusedSubmit(local, photo.owner.visit_id)
  for (const entry of queue.photosOf(photo.owner)) {
    if (entry.failure?.code === "too_many_photos") queue.setFailure(entry, undefined)
  }
  await queue.add({ kind: "photo_removal", photo })
  void removePhotoFiles(local, [photoId])
}
