import { hash } from "node:crypto"
import multipart from "@fastify/multipart"
import {
  fault,
  LIMITS,
  notAfter,
  type Photo,
  photoId,
  photoSchema,
  photoUploadSchema,
  Problem,
} from "@jawla/domain"
import type { FastifyRequest } from "fastify"
import * as z from "zod"
import type { Caller } from "../db/callers"
import type { Queryable } from "../db/connection"
import { insertPhoto, requirePhoto } from "../db/photos"
import { measureJpeg } from "../media/jpeg"
import { newStorageKey } from "../media/photo-files"
import { madeBy } from "./follow-ups"
import { lockOwner } from "./photo-owners"
import type { Routes } from "./services"

const FORM_LIMITS = { files: 1, fileSize: LIMITS.photoBytes, fields: 16, fieldSize: 1024 }

const formSchema = photoUploadSchema.extend({
  file: z
    .custom<Buffer>(Buffer.isBuffer, fault("required"))
    .meta({ type: "string", format: "binary" }),
})

async function readForm(request: FastifyRequest): Promise<void> {
  const fields = new Map<string, unknown>()
  try {
    for await (const part of request.parts()) {
      fields.set(part.fieldname, part.type === "file" ? await part.toBuffer() : part.value)
    }
  } catch (error) {
    // The parser's own errors carry no status, though a broken form is never the server's fault.
    if (error instanceof Error && "statusCode" in error) throw error
    throw new Problem("invalid_input", { fields: { body: fault("invalid") } })
  }
  request.body = Object.fromEntries(fields)
}

/** The photo as it is recorded, and whether that record needs this upload's file. */
async function record(tx: Queryable, caller: Caller, photo: Photo) {
  const owner = await lockOwner(tx, caller, photo)
  const inserted = await insertPhoto(tx, photo)
  if (!inserted) {
    const earlier = madeBy(caller, await requirePhoto(tx, caller, photo.id))
    if (earlier.owner_id !== photo.owner_id) throw new Problem("not_found")
    return { ...earlier, needsFile: false }
  }
  if (inserted.removed_at) return { ...photo, needsFile: false }
  // A refusal takes the row back with its transaction.
  owner.assertPhotosMayChange()
  if (inserted.siblings >= LIMITS.photosPerOwner) throw new Problem("too_many_photos")
  return { ...photo, needsFile: true }
}

export const photoUploadRoutes: Routes = async (app, { db, photos, clock }) => {
  await app.register(multipart, { limits: FORM_LIMITS })

  app.post(
    "/photos",
    {
      preValidation: readForm,
      schema: {
        summary: "Add a JPEG to an answer, an item or a request",
        consumes: ["multipart/form-data"],
        body: formSchema,
        response: { 201: photoSchema },
      },
    },
    async ({ caller, body: { file, ...upload } }, reply) => {
      const now = clock()
      const photo = {
        ...upload,
        ...measureJpeg(file),
        id: upload.id ?? photoId(caller.id, upload, hash("sha256", file)),
        org_id: caller.org_id,
        created_by: caller.id,
        storage_key: newStorageKey(now),
        taken_at: notAfter(upload.taken_at, now),
      }
      // The file comes first, so that no row is ever without one and no lock waits on the disk.
      await photos.save(photo.storage_key, file)
      const recorded = await db
        .transaction((tx) => record(tx, caller, photo))
        .catch(async (error: unknown) => {
          // After any failure but a refusal the commit may have gone through, so the file stays.
          const isRefusal = error instanceof Problem && error.status < 500
          if (isRefusal) await photos.remove(photo.storage_key)
          throw error
        })
      if (!recorded.needsFile) await photos.remove(photo.storage_key)
      return reply.code(201).send(recorded)
    },
  )
}
