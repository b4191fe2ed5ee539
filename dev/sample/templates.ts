import { randomUUID } from "node:crypto"
import { criteriaOf, type Criterion, templateDetailSchema } from "@jawla/domain"
import type { Chain } from "./chain"
import type { SampleTemplate } from "./content/templates"

/** A criterion that the draft already holds keeps its id, and so its history. */
function draftOf(template: SampleTemplate, held: Criterion[] = []) {
  const sections = template.sections.map((section) => ({
    ...section,
    id: randomUUID(),
    criteria: section.criteria.map(({ finding: _finding, ...criterion }) => ({
      id: held.find(({ text_ar }) => text_ar === criterion.text_ar)?.id ?? randomUUID(),
      answer_type: criterion.max_rating ? "rating" : "pass_fail",
      required: true,
      photo_required: false,
      ...criterion,
    })),
  }))
  return { ...template, sections }
}

async function post({ operations, stage }: Chain, path: string, body?: object) {
  stage.passMinutes(30)
  return templateDetailSchema.parse(await operations.post(path, body))
}

export function draftTemplate(chain: Chain, template: SampleTemplate) {
  return post(chain, "/templates", { ...draftOf(template), id: randomUUID() })
}

export async function publishTemplate(chain: Chain, template: SampleTemplate) {
  const draft = await draftTemplate(chain, template)
  return post(chain, `/templates/${draft.id}/publish`)
}

export async function publishVersion(chain: Chain, earlierId: string, template: SampleTemplate) {
  const draft = await post(chain, `/templates/${earlierId}/versions`, { id: randomUUID() })
  await chain.operations.put(`/templates/${draft.id}`, draftOf(template, criteriaOf(draft)))
  return post(chain, `/templates/${draft.id}/publish`)
}
