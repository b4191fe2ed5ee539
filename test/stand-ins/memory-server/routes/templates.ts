import { randomUUID } from "node:crypto"
import { isDeepStrictEqual } from "node:util"
import {
  criteriaOf,
  newTemplateSchema,
  Problem,
  publishFaults,
  type TemplateDetail,
  type TemplateDraft,
  templateDraftSchema,
  templateQuerySchema,
  templateSchema,
} from "@jawla/domain"
import { assertAdministers, type Context, parse, parseId, type Routes } from "../context"
import { matching, page } from "../lists"
import { templates } from "../visibility"

function contentOf(templateId: string, draft: TemplateDraft, keyOf = (id: string) => id) {
  const sections = draft.sections.map((section, order) => ({
    ...section,
    template_id: templateId,
    order,
    criteria: section.criteria.map((criterion, index) => ({
      ...criterion,
      key: keyOf(criterion.id),
      section_id: section.id,
      order: index,
    })),
  }))
  const { name_ar, name_en, pass_threshold } = draft
  const counts = { section_count: sections.length, criterion_count: criteriaOf(draft).length }
  return { name_ar, name_en, pass_threshold, sections, ...counts }
}

function copySections({ sections }: TemplateDetail, template_id: string) {
  return sections.map((section) => {
    const section_id = randomUUID()
    const criteria = section.criteria.map((row) => ({ ...row, id: randomUUID(), section_id }))
    return { ...section, id: section_id, template_id, criteria }
  })
}

function templateToManage(context: Context) {
  assertAdministers(context)
  const template = templates.find(context, context.id)
  const family = context.store.templates.where(matching({ family_id: template.family_id }))
  return { template, family }
}

export const templateRoutes: Routes = {
  "GET /templates"(context) {
    const { status, ...paging } = parse(templateQuerySchema, context.query)
    const found = templates.all(context).filter(matching({ status }))
    return page(found.map((template) => templateSchema.parse(template)).toReversed(), paging)
  },

  "GET /templates/:id": (context) => templates.find(context, context.id),

  "POST /templates"(context) {
    assertAdministers(context)
    const { id, ...draft } = parse(newTemplateSchema, context.body)
    if (context.store.templates.has(id)) return templates.find(context, id)
    return context.store.templates.add({
      ...contentOf(id, draft),
      id,
      org_id: context.user.org_id,
      family_id: id,
      version: 1,
      revision: 1,
      status: "draft",
    })
  },

  "PUT /templates/:id"(context) {
    const { template } = templateToManage(context)
    const { revision = template.revision, ...draft } = parse(templateDraftSchema, context.body)
    const keys = new Map(criteriaOf(template).map(({ id, key }) => [id, key]))
    const content = contentOf(template.id, draft, (id) => keys.get(id) ?? id)
    if (isDeepStrictEqual({ ...template, ...content }, template)) return template
    if (template.status !== "draft") throw new Problem("template_not_draft", { current: template })
    if (revision !== template.revision) throw new Problem("draft_changed", { current: template })
    return context.store.templates.update(template.id, { ...content, revision: revision + 1 })
  },

  "POST /templates/:id/publish"(context) {
    const { template, family } = templateToManage(context)
    if (template.status !== "draft") return template
    const fields = publishFaults(template)
    if (Object.keys(fields).length > 0) throw new Problem("template_incomplete", { fields })
    for (const { id } of family) context.store.templates.update(id, { status: "retired" })
    return context.store.templates.update(template.id, { status: "published" })
  },

  "POST /templates/:id/retire"(context) {
    const { template } = templateToManage(context)
    return context.store.templates.update(template.id, { status: "retired" })
  },

  "POST /templates/:id/versions"(context) {
    const { template, family } = templateToManage(context)
    const id = parseId(context.body)
    if (context.store.templates.has(id)) return templates.find(context, id)
    const draft = family.find(({ status }) => status === "draft")
    if (draft) throw new Problem("draft_exists", { current: draft })
    return context.store.templates.add({
      ...template,
      id,
      version: family.length + 1,
      revision: 1,
      status: "draft",
      sections: copySections(template, id),
    })
  },
}
