import * as z from "zod"
import { day, id, oneOf, shortText } from "./fields"
import { followUpEdits, followUpSchema, newFollowUpSchema, statusChange } from "./follow-ups"
import { anyOf, pageQuery } from "./lists"
import { photoSchema } from "./photos"
import { personLabelSchema } from "./users"

export const REQUEST_TYPES = ["task", "maintenance"] as const
export const REQUEST_STATUSES = ["open", "in_progress", "resolved", "closed"] as const
export type RequestStatus = (typeof REQUEST_STATUSES)[number]

export const requestSchema = followUpSchema.extend({
  type: z.enum(REQUEST_TYPES),
  category: z.string().nullable(),
  assignee_id: z.uuid().nullable(),
  assignee: personLabelSchema.nullable(),
  due_date: z.iso.date().nullable(),
  status: z.enum(REQUEST_STATUSES),
})
/** Named apart from the platform's own `Request`. */
export type BranchRequest = z.infer<typeof requestSchema>

export const requestDetailSchema = requestSchema.extend({ photos: z.array(photoSchema) })
export type BranchRequestDetail = z.infer<typeof requestDetailSchema>

const category = shortText.nullable().overwrite((value) => value || null)

export const newRequestSchema = newFollowUpSchema
  .extend({
    type: oneOf(REQUEST_TYPES),
    category: category.default(null),
    assignee_id: id.nullable().default(null),
    due_date: day.nullable().default(null),
  })
  .overwrite((request) => (request.type === "task" ? { ...request, category: null } : request))
export type NewRequest = z.infer<typeof newRequestSchema>

export const requestChangeSchema = z
  .object({
    ...followUpEdits,
    ...statusChange(REQUEST_STATUSES),
    category,
    assignee_id: id.nullable(),
    due_date: day.nullable(),
  })
  .partial()
export type RequestChange = z.infer<typeof requestChangeSchema>

export const requestQuerySchema = pageQuery.extend({
  type: oneOf(REQUEST_TYPES).optional(),
  branch_id: id.optional(),
  status: anyOf(REQUEST_STATUSES).optional(),
})
export type RequestQuery = z.infer<typeof requestQuerySchema>
