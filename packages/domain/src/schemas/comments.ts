import * as z from "zod"
import { ACTION_ITEM_STATUSES } from "./action-items"
import { fault, id, instant, longText, oneOf } from "./fields"
import { FOLLOW_UP_TYPES } from "./follow-ups"
import { pageQuery } from "./lists"
import { REQUEST_STATUSES } from "./requests"
import { personLabelSchema } from "./users"

const anyStatus = z.enum([...ACTION_ITEM_STATUSES, ...REQUEST_STATUSES])

/** A comment, or a status change, which has both statuses and an empty body. */
export const timelineEntrySchema = z.object({
  id: z.uuid(),
  parent_type: z.enum(FOLLOW_UP_TYPES),
  parent_id: z.uuid(),
  author_id: z.uuid(),
  author: personLabelSchema,
  body: z.string(),
  from_status: anyStatus.nullable(),
  to_status: anyStatus.nullable(),
  created_at: z.iso.datetime(),
})
export type TimelineEntry = z.infer<typeof timelineEntrySchema>

const parent = { parent_type: oneOf(FOLLOW_UP_TYPES), parent_id: id }

export const newCommentSchema = z.object({
  id,
  ...parent,
  body: longText.min(1, fault("required")),
  created_at: instant.optional(),
})

export const commentQuerySchema = pageQuery.extend(parent)
export type CommentQuery = z.infer<typeof commentQuerySchema>
