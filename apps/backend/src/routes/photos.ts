import { canRemovePhoto, photoQuerySchema, Problem } from "@jawla/domain"
import { markRemoved, rememberEarlyRemoval, requirePhoto } from "../db/photos"
import { readPhoto, readThumbnail, removeFiles } from "../media/photo-files"
import { idParams } from "./input"
import { lockOwner } from "./photo-owners"
import type { Routes } from "./services"

export const photoRoutes: Routes = async (app, { db, photos, clock }) => {
  app.get(
    "/photos/:id",
    {
      schema: {
        summary: "A photo as it was uploaded, or its thumbnail",
        produces: ["image/jpeg"],
        params: idParams,
        querystring: photoQuerySchema,
      },
    },
    async ({ caller, params, query }, reply) => {
      const photo = await requirePhoto(db, caller, params.id)
      if (photo.removed_at) throw new Problem("not_found")
      const bytes = await (query.size ? readThumbnail : readPhoto)(photos, photo.storage_key)
      return reply.type("image/jpeg").send(bytes)
    },
  )

  app.delete(
    "/photos/:id",
    {
      schema: {
        summary: "Remove a photo for good, even one that has yet to arrive",
        params: idParams,
      },
    },
    async ({ caller, params: { id } }, reply) => {
      await db.transaction((tx) => rememberEarlyRemoval(tx, caller, id, clock()))
      const photo = await requirePhoto(db, caller, id)
      if (!canRemovePhoto(caller, photo)) throw new Problem("forbidden")
      if (!photo.removed_at) {
        await db.transaction(async (tx) => {
          const owner = await lockOwner(tx, caller, photo)
          owner.assertPhotosMayChange()
          await markRemoved(tx, id, clock())
        })
      }
      await removeFiles(photos, photo.storage_key)
      return reply.code(204).send()
    },
  )
}
