import * as z from "zod"
import { id, instant, oneOf } from "./fields"

export const PHOTO_OWNER_TYPES = ["answer", "action_item", "request"] as const
export type PhotoOwnerType = (typeof PHOTO_OWNER_TYPES)[number]

export const photoSchema = z.object({
  id: z.uuid(),
  org_id: z.uuid(),
  owner_type: z.enum(PHOTO_OWNER_TYPES),
  owner_id: z.uuid(),
  storage_key: z.string(),
  width: z.int(),
  height: z.int(),
  taken_at: z.iso.datetime(),
  created_by: z.uuid(),
})
export type Photo = z.infer<typeof photoSchema>

export const photoUploadSchema = z.object({
  id: id.optional(),
  owner_type: oneOf(PHOTO_OWNER_TYPES),
  owner_id: id,
  taken_at: instant,
})
export type PhotoUpload = z.infer<typeof photoUploadSchema>

export const photoQuerySchema = z.object({ size: oneOf(["thumb"]).optional() })
