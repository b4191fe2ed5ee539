import * as z from "zod"
import { LIMITS } from "../limits"
import { email, fault, flag, id, locale, oneOf, shortText, title } from "./fields"
import { pageQuery, queryFlag } from "./lists"

export const ROLES = ["inspector", "branch_manager", "operations"] as const
export type Role = (typeof ROLES)[number]

/** Travels inside the records that name a person, so that a screen needs no second request. */
export const personLabelSchema = z.object({ id: z.uuid(), display_name: z.string() })
export type PersonLabel = z.infer<typeof personLabelSchema>

/** What every role may know of a colleague. */
export const personSchema = personLabelSchema.extend({
  role: z.enum(ROLES),
  branch_ids: z.array(z.uuid()),
  active: z.boolean(),
})
export type Person = z.infer<typeof personSchema>

export const userSchema = personSchema.extend({
  org_id: z.uuid(),
  external_id: z.string(),
  email: z.string(),
  locale,
  invitation_pending: z.boolean(),
})
export type User = z.infer<typeof userSchema>

export const profileSchema = userSchema.extend({
  organization: z.object({ id: z.uuid(), name: z.string(), time_zone: z.string() }),
})
export type Profile = z.infer<typeof profileSchema>

const branchIds = z
  .array(id, fault("invalid"))
  .max(LIMITS.branchesPerUser, fault("too_many", LIMITS.branchesPerUser))
  .overwrite((ids) => [...new Set(ids)])

export const inviteUserSchema = z.object({
  id,
  email,
  display_name: title,
  role: oneOf(ROLES),
  branch_ids: branchIds,
  locale,
})
export type InviteUser = z.infer<typeof inviteUserSchema>

export const userChangeSchema = z
  .object({ role: oneOf(ROLES), branch_ids: branchIds, active: flag })
  .partial()
export type UserChange = z.infer<typeof userChangeSchema>

export const profileChangeSchema = z.object({ locale, display_name: title }).partial()
export type ProfileChange = z.infer<typeof profileChangeSchema>

export const userQuerySchema = pageQuery.extend({
  q: shortText.optional(),
  role: oneOf(ROLES).optional(),
  branch_id: id.optional(),
  active: queryFlag.optional(),
  /** The language whose alphabet orders the names; by default the caller's own. */
  locale: locale.optional(),
})
export type UserQuery = z.infer<typeof userQuerySchema>
