// A follow-up is an action item or a request. This is what the two have in common.
import * as z from "zod"
import { branchLabelSchema } from "./branches"
import { id, instant, longText, oneOf, title } from "./fields"
import { personLabelSchema } from "./users"

export const PRIORITIES = ["low", "medium", "high"] as const
export type Priority = (typeof PRIORITIES)[number]

export const FOLLOW_UP_TYPES = ["action_item", "request"] as const
export type FollowUpType = (typeof FOLLOW_UP_TYPES)[number]

export const followUpSchema = z.object({
  id: z.uuid(),
  org_id: z.uuid(),
  branch_id: z.uuid(),
  branch: branchLabelSchema,
  title: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  created_by: z.uuid(),
  creator: personLabelSchema,
  created_at: z.iso.datetime(),
})

export const followUpEdits = { title, description: longText, priority: oneOf(PRIORITIES) }

export const newFollowUpSchema = z.object({
  ...followUpEdits,
  id,
  branch_id: id,
  description: longText.default(""),
  created_at: instant.optional(),
})

/** `change_id` becomes the timeline entry's id, which is how a late repeat is recognised. */
export function statusChange<const Statuses extends readonly string[]>(statuses: Statuses) {
  return {
    status: oneOf(statuses),
    from_status: oneOf(statuses),
    change_id: id,
    changed_at: instant,
  }
}
