import * as z from "zod"
import { LIMITS } from "../limits"
import { actionItemSchema } from "./action-items"
import { answerEditsSchema, answerWithPhotosSchema } from "./answers"
import { branchLabelSchema } from "./branches"
import { day, fault, id, instant, longText, oneOf } from "./fields"
import { anyOf, pageQuery } from "./lists"
import { templateLabelSchema } from "./templates"
import { personLabelSchema } from "./users"

export const VISIT_STATUSES = ["scheduled", "in_progress", "completed", "cancelled"] as const
export type VisitStatus = (typeof VISIT_STATUSES)[number]

export const visitSchema = z.object({
  id: z.uuid(),
  org_id: z.uuid(),
  branch_id: z.uuid(),
  branch: branchLabelSchema,
  template_id: z.uuid(),
  template: templateLabelSchema,
  inspector_id: z.uuid(),
  inspector: personLabelSchema,
  planned_date: z.iso.date(),
  started_at: z.iso.datetime().nullable(),
  completed_at: z.iso.datetime().nullable(),
  cancelled_at: z.iso.datetime().nullable(),
  status: z.enum(VISIT_STATUSES),
  score: z.number().nullable(),
  notes: z.string(),
})
export type Visit = z.infer<typeof visitSchema>

export const visitDetailSchema = visitSchema.extend({
  answers: z.array(answerWithPhotosSchema),
  /** The action plan: items raised from this visit. */
  action_items: z.array(actionItemSchema),
  /** Unverified items raised on a criterion by the branch's other visits; empty once completed. */
  earlier_items: z.array(actionItemSchema),
  /** The branch's last visit before this one, on any version of the template, that the caller may see. */
  previous: z
    .object({
      visit_id: z.uuid(),
      completed_at: z.iso.datetime(),
      score: z.number().nullable(),
      failures: z.array(z.object({ criterion_key: z.uuid(), observation: z.string() })),
    })
    .nullable(),
})
export type VisitDetail = z.infer<typeof visitDetailSchema>

export const newVisitSchema = z.object({
  id,
  branch_id: id,
  template_id: id,
  inspector_id: id,
  planned_date: day,
  notes: longText.default(""),
})
export type NewVisit = z.infer<typeof newVisitSchema>

export const visitChangeSchema = z
  .object({
    status: oneOf(["in_progress", "cancelled", "scheduled"]),
    started_at: instant,
    planned_date: day,
    inspector_id: id,
    notes: longText,
  })
  .partial()
export type VisitChange = z.infer<typeof visitChangeSchema>

const photosPerVisit = LIMITS.criteriaPerTemplate * LIMITS.photosPerOwner

export const submissionSchema = z.object({
  completed_at: instant,
  answers: answerEditsSchema.default([]),
  photo_ids: z
    .array(id, fault("invalid"))
    .max(photosPerVisit, fault("too_many", photosPerVisit))
    .default([]),
})
export type Submission = z.infer<typeof submissionSchema>

export const visitQuerySchema = pageQuery.extend({
  status: anyOf(VISIT_STATUSES).optional(),
  branch_id: id.optional(),
  /** Planned dates, both ends included. */
  from: day.optional(),
  to: day.optional(),
  /** Days of completion in the organization's time zone, both ends included. */
  completed_from: day.optional(),
  completed_to: day.optional(),
})
export type VisitQuery = z.infer<typeof visitQuerySchema>
