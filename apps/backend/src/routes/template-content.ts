import { randomUUID } from "node:crypto"
import { criteriaOf, type TemplateDetail, type TemplateDraft } from "@jawla/domain"

/** A draft as it is stored. A criterion that the template already holds keeps its key. */
export function contentOf(template: Pick<TemplateDetail, "id" | "sections">, draft: TemplateDraft) {
  const keys = new Map(criteriaOf(template).map(({ id, key }) => [id, key]))
  const sections = draft.sections.map((section, sectionOrder) => ({
    ...section,
    template_id: template.id,
    order: sectionOrder,
    criteria: section.criteria.map((criterion, order) => ({
      ...criterion,
      key: keys.get(criterion.id) ?? criterion.id,
      section_id: section.id,
      order,
    })),
  }))
  const { name_ar, name_en, pass_threshold } = draft
  const counts = { section_count: sections.length, criterion_count: criteriaOf(draft).length }
  return { name_ar, name_en, pass_threshold, sections, ...counts }
}

export function draftCopyOf(template: TemplateDetail, id: string, version: number): TemplateDetail {
  const sections = template.sections.map((section) => {
    const section_id = randomUUID()
    const criteria = section.criteria.map((row) => ({ ...row, id: randomUUID(), section_id }))
    return { ...section, id: section_id, template_id: id, criteria }
  })
  return { ...template, id, version, revision: 1, status: "draft", sections }
}
