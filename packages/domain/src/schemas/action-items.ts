import * as z from "zod"
import { answerWithPhotosSchema } from "./answers"
import { day, fault, id } from "./fields"
import { followUpEdits, followUpSchema, newFollowUpSchema, statusChange } from "./follow-ups"
import { anyOf, pageQuery, queryFlag } from "./lists"
import { photoSchema } from "./photos"
import { criterionSchema } from "./templates"
import { personLabelSchema } from "./users"

export const ACTION_ITEM_STATUSES = ["open", "in_progress", "done", "verified", "reopened"] as const
export type ActionItemStatus = (typeof ACTION_ITEM_STATUSES)[number]

export const actionItemSchema = followUpSchema.extend({
  visit_id: z.uuid().nullable(),
  criterion_id: z.uuid().nullable(),
  criterion_key: z.uuid().nullable(),
  assignee_id: z.uuid(),
  assignee: personLabelSchema,
  due_date: z.iso.date(),
  status: z.enum(ACTION_ITEM_STATUSES),
  closed_at: z.iso.datetime().nullable(),
})
export type ActionItem = z.infer<typeof actionItemSchema>

const findingSchema = answerWithPhotosSchema
  .pick({ value: true, rating: true, observation: true, photos: true })
  .extend({ criterion: criterionSchema })
export type Finding = z.infer<typeof findingSchema>

export const actionItemDetailSchema = actionItemSchema.extend({
  photos: z.array(photoSchema),
  finding: findingSchema.nullable(),
})
export type ActionItemDetail = z.infer<typeof actionItemDetailSchema>

export const newActionItemSchema = newFollowUpSchema
  .extend({
    visit_id: id.nullable().default(null),
    criterion_id: id.nullable().default(null),
    assignee_id: id,
    due_date: day,
  })
  .refine((item) => item.visit_id || !item.criterion_id, {
    path: ["visit_id"],
    error: fault("required"),
  })
export type NewActionItem = z.infer<typeof newActionItemSchema>

export const actionItemChangeSchema = z
  .object({
    ...followUpEdits,
    ...statusChange(ACTION_ITEM_STATUSES),
    assignee_id: id,
    due_date: day,
  })
  .partial()
export type ActionItemChange = z.infer<typeof actionItemChangeSchema>

export const actionItemQuerySchema = pageQuery.extend({
  assignee_id: id.optional(),
  branch_id: id.optional(),
  visit_id: id.optional(),
  status: anyOf(ACTION_ITEM_STATUSES).optional(),
  overdue: queryFlag.optional(),
  /** Done items that the caller may verify. */
  to_verify: queryFlag.optional(),
  /** Items of the caller's `branch_ids`. */
  my_branches: queryFlag.optional(),
  due_from: day.optional(),
  due_to: day.optional(),
})
export type ActionItemQuery = z.infer<typeof actionItemQuerySchema>
