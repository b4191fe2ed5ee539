import * as z from "zod"
import { LIMITS } from "../limits"
import { fault, flag, id, longText, oneOf, shortText, wholeNumber } from "./fields"
import { anyOf, pageQuery } from "./lists"

export const TEMPLATE_STATUSES = ["draft", "published", "retired"] as const
export const ANSWER_TYPES = ["pass_fail", "rating"] as const

export const criterionSchema = z.object({
  id: z.uuid(),
  /** The same in every version of the template. A new criterion's key is its id. */
  key: z.uuid(),
  section_id: z.uuid(),
  text_ar: z.string(),
  text_en: z.string(),
  answer_type: z.enum(ANSWER_TYPES),
  max_rating: z.int().nullable(),
  weight: z.int(),
  required: z.boolean(),
  photo_required: z.boolean(),
  order: z.int(),
})
export type Criterion = z.infer<typeof criterionSchema>

const sectionSchema = z.object({
  id: z.uuid(),
  template_id: z.uuid(),
  title_ar: z.string(),
  title_en: z.string(),
  order: z.int(),
  criteria: z.array(criterionSchema),
})
export type Section = z.infer<typeof sectionSchema>

/** Travels inside a visit. */
export const templateLabelSchema = z.object({
  id: z.uuid(),
  name_ar: z.string(),
  name_en: z.string(),
  version: z.int(),
  pass_threshold: z.int(),
})

export const templateSchema = templateLabelSchema.extend({
  org_id: z.uuid(),
  family_id: z.uuid(),
  status: z.enum(TEMPLATE_STATUSES),
  /** Counts a draft's saves. */
  revision: z.int(),
  section_count: z.int(),
  criterion_count: z.int(),
})
export type Template = z.infer<typeof templateSchema>

export const templateDetailSchema = templateSchema.extend({ sections: z.array(sectionSchema) })
export type TemplateDetail = z.infer<typeof templateDetailSchema>

const draftCriterionSchema = z
  .object({
    id,
    text_ar: longText.default(""),
    text_en: longText.default(""),
    answer_type: oneOf(ANSWER_TYPES),
    max_rating: wholeNumber(LIMITS.maxRating).nullable().default(null),
    weight: wholeNumber(LIMITS.weight),
    required: flag,
    photo_required: flag,
  })
  .refine((criterion) => criterion.answer_type !== "rating" || criterion.max_rating !== null, {
    path: ["max_rating"],
    error: fault("required"),
  })
  .overwrite((criterion) =>
    criterion.answer_type === "rating" ? criterion : { ...criterion, max_rating: null },
  )

const tooManyCriteria = fault("too_many", LIMITS.criteriaPerTemplate)

const draftSectionSchema = z.object({
  id,
  title_ar: shortText.default(""),
  title_en: shortText.default(""),
  criteria: z.array(draftCriterionSchema, fault("invalid")),
})

export const templateDraftSchema = z.object({
  name_ar: shortText.default(""),
  name_en: shortText.default(""),
  pass_threshold: wholeNumber(LIMITS.passThreshold),
  sections: z
    .array(draftSectionSchema, fault("invalid"))
    .max(LIMITS.sectionsPerTemplate, fault("too_many", LIMITS.sectionsPerTemplate))
    .refine(
      (sections) =>
        sections.flatMap(({ criteria }) => criteria).length <= LIMITS.criteriaPerTemplate,
      tooManyCriteria,
    )
    .refine((sections) => {
      const ids = sections.flatMap((section) => [section, ...section.criteria]).map((row) => row.id)
      return new Set(ids).size === ids.length
    }, fault("repeated")),
  /** The revision that the editor opened. A save on top of any other is refused. */
  revision: z.int32(fault("invalid")).optional(),
})
export type TemplateDraft = z.infer<typeof templateDraftSchema>

export const newTemplateSchema = templateDraftSchema.extend({ id })

export const templateQuerySchema = pageQuery.extend({ status: anyOf(TEMPLATE_STATUSES).optional() })
export type TemplateQuery = z.infer<typeof templateQuerySchema>
