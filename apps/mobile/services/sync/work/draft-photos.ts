// Photos taken in a form whose item or request does not exist yet. They wait outside the queue.
import { ofKind, ownerKey, photoKey } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import { removePhotoFiles } from "@/services/sync/state/prune"
import type { OwnedPhoto, PhotoOwner } from "@/services/sync/state/records"
import { ownerTopic } from "@/services/sync/state/signals"
import { heldRecord } from "@/services/sync/views/overlay"

export function ownerExists(local: LocalData, owner: PhotoOwner): boolean {
  return owner.type === "answer" || heldRecord(local, owner.type, owner.id) !== undefined
}

export function draftPhotos({ store }: LocalData, owner?: PhotoOwner): OwnedPhoto[] {
  return ofKind(
    store.all().map(({ note }) => note),
    "draft_photo",
  )
    .map(({ photo }) => photo)
    .filter((photo) => !owner || ownerKey(photo.owner) === ownerKey(owner))
}

function setDraft({ store, signals }: LocalData, photo: OwnedPhoto, isDraft: boolean) {
  store.update(photoKey(photo.id), { note: isDraft ? { kind: "draft_photo", photo } : undefined })
  signals.emit(ownerTopic(photo.owner))
}

export async function addDraftPhoto(local: LocalData, photo: OwnedPhoto) {
  setDraft(local, photo, true)
  try {
    await local.store.saved(photoKey(photo.id))
  } catch (error) {
    setDraft(local, photo, false)
    throw error
  }
}

export function discardDraftPhotos(local: LocalData, photos: OwnedPhoto[]) {
  photos.forEach((photo) => setDraft(local, photo, false))
  return removePhotoFiles(
    local,
    photos.map(({ id }) => id),
  )
}

/** Queues those whose item or request has been created. */
export function queueDraftPhotos(local: LocalData) {
  for (const photo of draftPhotos(local).filter(({ owner }) => ownerExists(local, owner))) {
    setDraft(local, photo, false)
    local.queue.put({ kind: "photo", photo })
  }
}
