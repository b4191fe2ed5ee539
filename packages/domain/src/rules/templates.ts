import { fault } from "../schemas/fields"
import type { Bilingual } from "../text"

type Outline = Bilingual<"name"> & {
  sections: (Bilingual<"title"> & { criteria: Bilingual<"text">[] })[]
}

export function criteriaOf<Item>(template: { sections: readonly { criteria: Item[] }[] }): Item[] {
  return template.sections.flatMap((section) => section.criteria)
}

/** What keeps a draft from being published, as faults by field path. Empty when it is ready. */
export function publishFaults(template: Outline): Record<string, string> {
  const faults: Record<string, string> = {}
  if (!template.name_ar && !template.name_en) faults.name_ar = fault("one_language")
  if (template.sections.length === 0) faults.sections = fault("required")
  template.sections.forEach((section, sectionIndex) => {
    const path = `sections.${sectionIndex}`
    if (!section.title_ar && !section.title_en) faults[`${path}.title_ar`] = fault("one_language")
    if (section.criteria.length === 0) faults[`${path}.criteria`] = fault("required")
    section.criteria.forEach((criterion, index) => {
      if (criterion.text_ar || criterion.text_en) return
      faults[`${path}.criteria.${index}.text_ar`] = fault("one_language")
    })
  })
  return faults
}
