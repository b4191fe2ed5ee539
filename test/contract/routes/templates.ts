import { randomUUID } from "node:crypto"
import { criteriaOf, templateDetailSchema } from "@jawla/domain"
import { expect } from "vitest"
import { templateBody } from "../../support/bodies"
import { idsOf, listedIds, outcome } from "../replies"
import type { ContractTest } from "../world"

export function templates(test: ContractTest) {
  test("a template starts as a draft, with its criteria in order", async (world) => {
    const { api } = world.operations
    const body = templateBody([[{}, { answer_type: "rating", max_rating: 5 }], [{ weight: 7 }]])
    const draft = templateDetailSchema.parse(await api.post("/templates", body))
    expect(draft).toMatchObject({
      ...body,
      status: "draft",
      version: 1,
      section_count: 2,
      criterion_count: 3,
    })
    expect(await api.post("/templates", body)).toEqual(draft)
    expect(await api.get(`/templates/${draft.id}`)).toEqual(draft)
    expect(idsOf((await api.get("/templates?status=draft&limit=1")).items)).toEqual([draft.id])
  })

  test("a save can be repeated, but not laid over someone else's", async (world) => {
    const { api } = world.operations
    const draft = await api.post("/templates", templateBody([[{}], [{}]]))
    const url = `/templates/${draft.id}`
    const reordered = { ...draft, sections: draft.sections.toReversed() }
    const saved = await api.put(url, reordered)
    expect(idsOf(saved.sections)).toEqual(idsOf(reordered.sections))
    expect(await api.put(url, reordered)).toEqual(saved)

    const { body } = await api.attempt("PUT", url, { ...draft, name_en: "Hygiene" })
    expect(body).toMatchObject({ code: "draft_changed", details: { current: saved } })
  })

  test("publishing names what is missing", async ({ operations: { api } }) => {
    const draft = await api.post("/templates", templateBody([[{ text_ar: "", text_en: " " }], []]))
    const { status, body } = await api.attempt("POST", `/templates/${draft.id}/publish`)
    expect([status, body.code]).toEqual([422, "template_incomplete"])
    expect(body.details.fields).toEqual({
      "sections.0.criteria.0.text_ar": "one_language",
      "sections.1.criteria": "required",
    })
  })

  test("a published version never changes", async ({ org, operations: { api } }) => {
    const template = await org.addTemplate()
    const url = `/templates/${template.id}`
    expect(await outcome(api.attempt("PUT", url, { ...template, pass_threshold: 1 }))).toBe(
      "409 template_not_draft",
    )
    expect(await api.post(`${url}/publish`)).toEqual(template)
  })

  test("the next version keeps its criteria's keys, and retires the last without altering its visits", async (world) => {
    const { scheduledVisit } = world
    const { api } = world.operations
    const { url, template, criteria } = await scheduledVisit([[{}, {}]])
    const versions = `/templates/${template.id}/versions`
    const next = templateDetailSchema.parse(await api.post(versions, { id: randomUUID() }))
    expect(next).toMatchObject({ version: 2, status: "draft", family_id: template.family_id })
    expect(await api.post(versions, { id: next.id })).toEqual(next)
    expect(await outcome(api.attempt("POST", versions, { id: randomUUID() }))).toBe(
      "409 draft_exists",
    )

    await api.put(`/templates/${next.id}`, { ...next, pass_threshold: 90 })
    const published = await api.post(`/templates/${next.id}/publish`)
    expect(criteriaOf(published)).toMatchObject([
      { key: criteria[0].key },
      { key: criteria[1].key },
    ])
    expect(await api.get(`/templates/${template.id}`)).toEqual({ ...template, status: "retired" })
    expect((await api.get(url)).template).toMatchObject({ version: 1, pass_threshold: 80 })
  })

  test("a retired draft makes way for another", async ({ org, operations: { api } }) => {
    const versions = `/templates/${(await org.addTemplate()).id}/versions`
    const draft = await api.post(versions, { id: randomUUID() })
    expect(await api.post(`/templates/${draft.id}/retire`)).toMatchObject({ status: "retired" })
    expect(await api.post(versions, { id: randomUUID() })).toMatchObject({ status: "draft" })
  })

  test("others read the templates of their visits, and change none", async (world) => {
    const { scheduledVisit, inspector, manager, otherInspector, outsider } = world
    const { template } = await scheduledVisit()
    const url = `/templates/${template.id}`
    for (const { api } of [inspector, manager]) {
      expect(await api.get(url)).toEqual(template)
      expect(await outcome(api.attempt("POST", `${url}/retire`))).toBe("403 forbidden")
    }
    for (const stranger of [otherInspector, outsider]) {
      expect(await outcome(stranger.api.attempt("GET", url))).toBe("404 not_found")
      expect(await listedIds(stranger, "/templates")).not.toContain(template.id)
    }
  })
}
