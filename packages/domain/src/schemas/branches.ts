import * as z from "zod"
import { fault, flag, id, locale, oneOf, shortText, token } from "./fields"
import { commaList, pageQuery, queryFlag } from "./lists"
import { personLabelSchema } from "./users"

/** Travels inside the records that name a branch. */
export const branchLabelSchema = z.object({
  id: z.uuid(),
  code: z.string(),
  name_ar: z.string(),
  name_en: z.string(),
  city: z.string(),
  manager_id: z.uuid().nullable(),
})
export type BranchLabel = z.infer<typeof branchLabelSchema>

export const branchSchema = branchLabelSchema.extend({
  org_id: z.uuid(),
  active: z.boolean(),
  manager: personLabelSchema.nullable(),
  /** The last two scores among the visits that the caller may see. */
  latest_score: z.number().nullable(),
  previous_score: z.number().nullable(),
})
export type Branch = z.infer<typeof branchSchema>

export const trendPointSchema = z.object({
  visit_id: z.uuid(),
  completed_at: z.iso.datetime(),
  score: z.number(),
})
export type TrendPoint = z.infer<typeof trendPointSchema>

export const newBranchSchema = z
  .object({
    id,
    code: token,
    name_ar: shortText.default(""),
    name_en: shortText.default(""),
    city: shortText.default(""),
    manager_id: id.nullable().default(null),
    active: flag.default(true),
  })
  .refine((branch) => branch.name_ar || branch.name_en, {
    path: ["name_ar"],
    error: fault("one_language"),
  })
export type NewBranch = z.infer<typeof newBranchSchema>

/** The branch as changed must still pass `newBranchSchema`. */
export const branchChangeSchema = z
  .object({
    code: token,
    name_ar: shortText,
    name_en: shortText,
    city: shortText,
    manager_id: id.nullable(),
    active: flag,
  })
  .partial()
export type BranchChange = z.infer<typeof branchChangeSchema>

export const BRANCH_SORTS = ["name", "lowest_score", "highest_score"] as const

export const branchQuerySchema = pageQuery.extend({
  q: shortText.optional(),
  ids: commaList(id).optional(),
  active: queryFlag.optional(),
  sort: oneOf(BRANCH_SORTS).default("name"),
  /** The language whose names order the list; by default the caller's own. */
  locale: locale.optional(),
})
export type BranchQuery = z.infer<typeof branchQuerySchema>
