import { randomUUID } from "node:crypto"
import { addDays, visitDetailSchema, visitSchema } from "@jawla/domain"
import { expect } from "vitest"
import { idsOf, listedIds, outcome } from "../replies"
import { type ContractTest, minutesAgo } from "../world"

export function visits(test: ContractTest) {
  test("a visit is scheduled once, with the names that its row needs", async (world) => {
    const { org, operations, inspector, today } = world
    const plan = { branch: await org.addBranch(), template: await org.addTemplate(), inspector }
    const visit = visitSchema.parse(await org.addVisit({ ...plan, notes: " Unannounced " }))
    expect(visit).toMatchObject({
      status: "scheduled",
      planned_date: today,
      notes: "Unannounced",
      score: null,
      branch: { name_en: "Olaya" },
      template: { name_en: "Food safety" },
      inspector: { display_name: "Omar Khalid" },
    })
    expect(await operations.api.post("/visits", visit)).toEqual(visit)
  })

  test("scheduling refuses what cannot be visited", async (world) => {
    const { org, scheduledVisit, operations, inspector, manager, outsider, today } = world
    const visit = await operations.api.get((await scheduledVisit()).url)
    const schedule = (fields = {}, { api } = operations) =>
      outcome(api.attempt("POST", "/visits", { ...visit, id: randomUUID(), ...fields }))
    const closed = await org.addBranch({ active: false })

    expect(await schedule({}, inspector)).toBe("403 forbidden")
    expect(await schedule({}, outsider)).toBe("404 not_found")
    expect(await schedule({ planned_date: "2031-02-30" })).toBe("400 invalid_input")
    expect(await schedule({ planned_date: addDays(today, -1) })).toBe("422 date_in_past")
    expect(await schedule({ branch_id: closed.id })).toBe("422 branch_inactive")
    expect(await schedule({ inspector_id: manager.id })).toBe("422 not_an_inspector")
    await operations.api.post(`/templates/${visit.template_id}/retire`)
    expect(await schedule()).toBe("422 template_not_published")
  })

  test("a visit is seen by its inspector, its branch's manager and operations", async (world) => {
    const { id, url, branch } = await world.scheduledVisit()
    for (const member of [world.inspector, world.manager, world.operations]) {
      expect(await listedIds(member, `/visits?branch_id=${branch.id}`)).toEqual([id])
      expect(visitDetailSchema.parse(await member.api.get(url)).id).toBe(id)
    }
    for (const stranger of [world.otherInspector, world.otherManager, world.outsider]) {
      expect(await listedIds(stranger, "/visits")).not.toContain(id)
      expect(await outcome(stranger.api.attempt("GET", url))).toBe("404 not_found")
    }
  })

  test("planned visits are listed soonest first, and completed ones latest first", async (world) => {
    const { scheduledVisit, completedVisit, inspector, today } = world
    const day = (days: number) => addDays(today, days)
    const last = await scheduledVisit([[{}]], { planned_date: day(9) })
    const { branch } = last
    const first = await scheduledVisit([[{}]], { branch, planned_date: day(2) })
    const second = await scheduledVisit([[{}]], { branch, planned_date: day(5) })
    const latest = await completedVisit(["pass"], { branch, completed_at: minutesAgo(1) })
    const oldest = await completedVisit(["pass"], { branch, completed_at: minutesAgo(9) })
    const middle = await completedVisit(["pass"], { branch, completed_at: minutesAgo(5) })

    const list = (query: string) => listedIds(inspector, `/visits?branch_id=${branch.id}&${query}`)
    expect(await list("status=scheduled,in_progress")).toEqual(idsOf([first, second, last]))
    expect(await list(`from=${day(2)}&to=${day(5)}`)).toEqual(idsOf([first, second]))
    expect(await list(`status=completed&completed_from=${day(-1)}`)).toEqual(
      idsOf([latest, middle, oldest]),
    )
    expect(await list(`status=completed&completed_to=${day(-2)}`)).toEqual([])
  })

  test("a list refuses a bad filter, limit or cursor", async ({ inspector: { api } }) => {
    for (const query of ["status=late", "limit=201", "cursor=broken"]) {
      expect(await outcome(api.attempt("GET", `/visits?${query}`))).toBe("400 invalid_input")
    }
  })

  test("a visit carries the last one's failures and open items, across versions", async (world) => {
    const { completedVisit, scheduledVisit, itemBody, operations, inspector } = world
    const { id, branch, criteria, template: first } = await completedVisit(["pass", "fail"])
    const finding = { visit_id: id, criterion_id: criteria[1].id }
    const item = await inspector.api.post("/action-items", itemBody(branch, finding))
    const draft = await operations.api.post(`/templates/${first.id}/versions`, { id: randomUUID() })
    const template = await operations.api.post(`/templates/${draft.id}/publish`)
    const next = await scheduledVisit(undefined, { branch, template })

    const criterion_key = next.criteria[1].key
    expect(await inspector.api.get(next.url)).toMatchObject({
      previous: { visit_id: id, score: 50, failures: [{ criterion_key, observation: "fail" }] },
      earlier_items: [{ id: item.id, criterion_key }],
      action_items: [],
    })
    expect(await inspector.api.get(`/visits/${id}`)).toMatchObject({
      previous: null,
      earlier_items: [],
      action_items: [{ id: item.id }],
    })
  })

  test("an inspector learns nothing of a colleague's earlier visit", async (world) => {
    const { completedVisit, scheduledVisit, otherInspector: inspector } = world
    const { branch, template } = await completedVisit(["fail"])
    const { url } = await scheduledVisit(undefined, { branch, template, inspector })
    expect(await inspector.api.get(url)).toMatchObject({ previous: null })
    expect(await inspector.api.get(`/branches/${branch.id}`)).toMatchObject({ latest_score: null })
    expect(await inspector.api.get(`/branches/${branch.id}/trend`)).toMatchObject({ items: [] })
  })
}
