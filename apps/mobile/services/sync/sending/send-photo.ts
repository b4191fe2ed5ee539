import { answerId, photoSchema } from "@jawla/domain"
import { AppError, errorCodeOf } from "@/services/api/app-error"
import { fetchSubject } from "@/services/sync/fetching/fetch-subject"
import { ensureAnswer } from "@/services/sync/state/answers"
import { photoKey, subjectOfOwner } from "@/services/sync/state/keys"
import type { AnswerOwner, EntryOf, OwnedPhoto } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"

const receiptSchema = photoSchema.pick({ id: true, storage_key: true })

async function formOf({ photoFiles }: SyncContext, { id, owner, taken_at }: OwnedPhoto) {
  const ownerId = owner.type === "answer" ? answerId(owner.visit_id, owner.criterion_id) : owner.id
  const form = new FormData()
  form.append("id", id)
  form.append("owner_type", owner.type)
  form.append("owner_id", ownerId)
  form.append("taken_at", taken_at)
  form.append("file", await photoFiles.uploadPart(id))
  return form
}

/** The server found no answer to hang a photo on. Throws unless it can still be given one. */
async function provideAnswer(context: SyncContext, owner: AnswerOwner) {
  await fetchSubject(context, subjectOfOwner(owner))
  if (context.copies.record("visit", owner.visit_id)?.status === "completed") {
    throw new AppError("visit_completed", { status: 409 })
  }
  ensureAnswer(context, owner)
}

async function upload(context: SyncContext, entry: EntryOf<"photo">) {
  const { api, copies, queue } = context
  const { owner } = entry.photo
  try {
    await api.post("/photos", receiptSchema, await formOf(context, entry.photo))
  } catch (error) {
    if (errorCodeOf(error) !== "not_found" || owner.type !== "answer") throw error
    return provideAnswer(context, owner)
  }
  copies.put({ kind: "photo", photo: entry.photo })
  queue.remove(entry)
}

async function remove({ api, copies, queue }: SyncContext, entry: EntryOf<"photo_removal">) {
  const { photo } = entry
  try {
    await api.command("DELETE", `/photos/${photo.id}`)
  } catch (error) {
    const neverArrived = !copies.find("photo", photoKey(photo.id))
    if (errorCodeOf(error) !== "not_found" || !neverArrived) throw error
  }
  copies.drop({ kind: "photo", photo })
  queue.remove(entry)
}

export function sendPhoto(context: SyncContext, entry: EntryOf<"photo" | "photo_removal">) {
  return entry.kind === "photo" ? upload(context, entry) : remove(context, entry)
}
