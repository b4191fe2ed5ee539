// A template as it is being typed: a number may still be text, and any text may be missing.
import { criteriaOf, type TemplateDetail, templateDraftSchema } from "@jawla/domain"
import type * as z from "zod"

const sectionSchema = templateDraftSchema.shape.sections.element

export const headingSchema = templateDraftSchema.omit({ sections: true, revision: true })
export const sectionTitleSchema = sectionSchema.omit({ id: true, criteria: true })
export const criterionSchema = sectionSchema.shape.criteria.element

type Heading = Required<z.input<typeof headingSchema>>
export type SectionTitle = Required<z.input<typeof sectionTitleSchema>>
export type CriterionDraft = Required<z.input<typeof criterionSchema>>
export type SectionDraft = SectionTitle & { id: string; criteria: CriterionDraft[] }
export type Draft = Heading & { id: string; sections: SectionDraft[] }

export function blankDraft(id: string): Draft {
  return { id, name_ar: "", name_en: "", pass_threshold: 80, sections: [] }
}

export function blankSection(id: string): SectionDraft {
  return { id, title_ar: "", title_en: "", criteria: [] }
}

export function blankCriterion(id: string): CriterionDraft {
  return {
    id,
    text_ar: "",
    text_en: "",
    answer_type: "pass_fail",
    max_rating: null,
    weight: 1,
    required: true,
    photo_required: false,
  }
}

/**
 * Edits made to one version, readied for the next. Ids are each version's own, so a criterion
 * takes that of its copy, which keeps its key and with it the history of its findings.
 */
export function carriedOver(
  draft: Draft,
  { from, to }: { from: TemplateDetail; to: TemplateDetail },
  newId: () => string,
): Draft {
  const idByKey = new Map(criteriaOf(to).map(({ key, id }) => [key, id]))
  const copies = new Map(criteriaOf(from).map(({ key, id }) => [id, idByKey.get(key)]))
  const sections = draft.sections.map((section) => ({
    ...section,
    id: newId(),
    criteria: section.criteria.map((row) => ({ ...row, id: copies.get(row.id) ?? newId() })),
  }))
  return { ...draft, id: to.id, sections }
}
