import { ofKind, ownerKey, photoKey } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import type { EntryOf, PhotoFacts, PhotoOwner } from "@/services/sync/state/records"
import { byText } from "./lists"
import type { PhotoView } from "./types"

export function uploadedPhoto({ id, width, height, taken_at, created_by }: PhotoFacts): PhotoView {
  return { id, width, height, taken_at, created_by, upload_state: "uploaded", failure: null }
}

export function unsentPhoto(local: LocalData, { photo, failure }: EntryOf<"photo">): PhotoView {
  const underWay = local.sending.has(photoKey(photo.id)) ? "uploading" : "local"
  const upload_state = failure ? "failed" : underWay
  return { ...uploadedPhoto(photo), upload_state, failure: failure?.code ?? null }
}

/** A completed visit is shown as the server has it. What came too late is listed apart. */
export function isCompletedOnServer({ copies }: LocalData, visitId: string): boolean {
  return copies.record("visit", visitId)?.status === "completed"
}

/** Oldest first. */
export function photosOf(local: LocalData, owner: PhotoOwner): PhotoView[] {
  const shown = new Map<string, PhotoView>()
  for (const { photo } of local.copies.photosOf(owner)) shown.set(photo.id, uploadedPhoto(photo))

  const isFinal = owner.type === "answer" && isCompletedOnServer(local, owner.visit_id)
  for (const entry of isFinal ? [] : local.queue.photosOf(owner)) {
    if (entry.kind === "photo") shown.set(entry.photo.id, unsentPhoto(local, entry))
    else if (entry.failure?.code !== "record_closed") shown.delete(entry.photo.id)
  }
  return [...shown.values()].sort(byText((photo) => photo.taken_at))
}

/** All the photos of a visit, an item or a request. */
export function photosOfSubject(local: LocalData, subjectId: string): PhotoView[] {
  const parts = [...local.copies.partsOf(subjectId), ...local.queue.entriesOf(subjectId)]
  const owners = new Map(
    ofKind(parts, "photo").map(({ photo }) => [ownerKey(photo.owner), photo.owner]),
  )
  return [...owners.values()].flatMap((owner) => photosOf(local, owner))
}
