import { hash } from "node:crypto"
import {
  actionItemWorkflow,
  assertCanChangePhotos,
  assertVisitInProgress,
  canRemovePhoto,
  fault,
  LIMITS,
  notAfter,
  type Photo,
  photoId,
  photoQuerySchema,
  photoUploadSchema,
  Problem,
  requestWorkflow,
} from "@jawla/domain"
import * as z from "zod"
import { type Context, isRepeat, parse, type Routes } from "../context"
import { matching } from "../lists"
import { itemDetail, photosOf, requestDetail } from "../views"
import { actionItems, requests, visits } from "../visibility"
import { visitToConduct } from "./answers"

type Owner = Pick<Photo, "owner_type" | "owner_id">

const uploadSchema = photoUploadSchema.extend({
  file: z.instanceof(Blob, { error: fault("required") }),
})

function found<Row>(row: Row | undefined): Row {
  if (!row) throw new Problem("not_found")
  return row
}

function assertSeesOwner(context: Context, { owner_type, owner_id }: Owner) {
  if (owner_type === "action_item") return actionItems.find(context, owner_id)
  if (owner_type === "request") return requests.find(context, owner_id)
  const { visit_id, criterion_id } = found(context.store.answers.get(owner_id))
  const itemOfFinding = actionItems.all(context).find(matching({ visit_id, criterion_id }))
  return itemOfFinding ?? visits.find(context, visit_id)
}

function assertOwnerIsOpen(context: Context, { owner_type, owner_id }: Owner) {
  const { store, user } = context
  if (owner_type === "answer") {
    assertVisitInProgress(visitToConduct(context, found(store.answers.get(owner_id)).visit_id))
  } else if (owner_type === "action_item") {
    const item = itemDetail(store, actionItems.find(context, owner_id))
    assertCanChangePhotos(actionItemWorkflow, user, item)
  } else {
    const request = requestDetail(store, requests.find(context, owner_id))
    assertCanChangePhotos(requestWorkflow, user, request)
  }
}

export const photoRoutes: Routes = {
  async "POST /photos"(context) {
    const { store, user, now } = context
    const { file, ...upload } = parse(uploadSchema, context.body)
    if (file.size > LIMITS.photoBytes) throw new Problem("too_large")
    const bytes = Buffer.from(await file.arrayBuffer())
    if (bytes.toString("hex", 0, 3) !== "ffd8ff") throw new Problem("not_jpeg")
    // Nothing is awaited after this, so uploads that race are decided one at a time.
    const saved = await context.photos.save(bytes)

    const id = upload.id ?? photoId(user.id, upload, hash("sha256", bytes))
    const taken_at = notAfter(upload.taken_at, now)
    const photo = { ...upload, ...saved, id, taken_at, org_id: user.org_id, created_by: user.id }
    assertSeesOwner(context, upload)
    if (isRepeat(context, store.photos.get(id)?.created_by)) return store.photos.get(id)
    if (store.photoRemovers.get(id) === user.id) return photo
    assertOwnerIsOpen(context, upload)
    if (photosOf(store, upload.owner_id).length >= LIMITS.photosPerOwner) {
      throw new Problem("too_many_photos")
    }
    return store.photos.add(photo)
  },

  "GET /photos/:id"(context) {
    const { size } = parse(photoQuerySchema, context.query)
    const photo = found(context.store.photos.get(context.id))
    assertSeesOwner(context, photo)
    return context.photos.read(photo.storage_key, size)
  },

  "DELETE /photos/:id"(context) {
    const { store, user, id } = context
    if (store.photoRemovers.get(id) === user.id) return 204
    if (!store.photos.has(id) && !store.photoRemovers.has(id)) store.photoRemovers.set(id, user.id)
    const photo = found(store.photos.get(id))
    assertSeesOwner(context, photo)
    if (!canRemovePhoto(user, photo)) throw new Problem("forbidden")
    assertOwnerIsOpen(context, photo)
    store.photos.delete(id)
    store.photoRemovers.set(id, user.id)
    return 204
  },
}
