import { randomUUID } from "node:crypto"
import { criteriaOf } from "@jawla/domain"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { idsOf, listedIds, outcome } from "../contract/replies"
import { createWorld, minutesAgo } from "../contract/world"
import { startBackend } from "../support/backend"
import { templateBody } from "../support/bodies"
import { drawPhoto, photoForm } from "../support/photos"

let backend, world, operations, inspector, otherInspector, otherManager
beforeAll(async () => {
  backend = await startBackend()
  world = await createWorld(backend)
  ;({ operations, inspector, otherInspector, otherManager } = world)
})
afterAll(() => backend.close())

const statusesOf = (member, urls) =>
  Promise.all(urls.map(async (url) => (await member.api.attempt("GET", url)).status))

test("an item opens its branch and its finding to the assignee, and only while it is theirs", async () => {
  const visit = await world.startedVisit([[{}, {}]])
  const answers = [visit.answer(0, { value: "fail" }), visit.answer(1, { value: "pass" })]
  await inspector.api.put(`${visit.url}/answers`, { answers })
  const [finding, unrelated] = await Promise.all(
    answers.map(async ({ id }) =>
      inspector.api.post(
        "/photos",
        photoForm({ owner_type: "answer", owner_id: id }, await drawPhoto()),
      ),
    ),
  )
  await inspector.api.post(`${visit.url}/submit`, { completed_at: minutesAgo(1) })
  const link = {
    visit_id: visit.id,
    criterion_id: visit.criteria[0].id,
    assignee_id: otherManager.id,
  }
  const item = await inspector.api.post("/action-items", world.itemBody(visit.branch, link))

  const branchUrl = `/branches/${visit.branch.id}`
  const opened = [
    branchUrl,
    `/photos/${finding.id}?size=thumb`,
    `/comments?parent_type=action_item&parent_id=${item.id}`,
  ]
  const closed = [visit.url, `/photos/${unrelated.id}`, `/templates/${visit.template.id}`]
  expect(await statusesOf(otherManager, opened)).toEqual([200, 200, 200])
  expect(await statusesOf(otherManager, closed)).toEqual([404, 404, 404])
  expect((await otherManager.api.get(branchUrl)).latest_score).toBeNull()
  expect((await otherManager.api.get(`${branchUrl}/trend`)).items).toEqual([])
  const onAnother = world.itemBody(visit.branch, { ...link, criterion_id: visit.criteria[1].id })
  expect(await outcome(otherManager.api.attempt("POST", "/action-items", onAnother))).toBe(
    "404 not_found",
  )

  await inspector.api.patch(`/action-items/${item.id}`, { assignee_id: inspector.id })
  expect(await statusesOf(otherManager, opened)).toEqual([404, 404, 404])
})

test("an inspector's branch shows its requests, but not a colleague's visits or items", async () => {
  const { branch, url } = await world.completedVisit(["pass"])
  const item = await operations.api.post("/action-items", world.itemBody(branch))
  const request = await operations.api.post("/requests", world.requestBody(branch))
  await operations.api.patch(`/users/${otherInspector.id}`, { branch_ids: [branch.id] })
  const urls = [`/requests/${request.id}`, url, `/action-items/${item.id}`]
  expect(await statusesOf(otherInspector, urls)).toEqual([200, 404, 404])
})

test("branches rank by the latest score that the reader may see, whenever it arrived", async () => {
  const [a, b] = await Promise.all(
    ["A", "B"].map((name_en) => world.managedBranch({ name_en, city: "Ranked" })),
  )
  await world.completedVisit(["pass"], { branch: a, completed_at: minutesAgo(20) })
  await world.completedVisit(["fail"], { branch: a, completed_at: minutesAgo(90) })
  await world.completedVisit(["pass", "fail"], { branch: b, completed_at: minutesAgo(20) })
  await world.completedVisit(["na"], { branch: b })
  await operations.api.patch(`/users/${otherInspector.id}`, { branch_ids: [a.id, b.id] })

  const ranking = (member) => listedIds(member, "/branches?q=ranked&sort=lowest_score")
  expect(await ranking(operations)).toEqual([b.id, a.id])
  expect(await ranking(inspector)).toEqual([b.id, a.id])
  expect(await ranking(otherInspector)).toEqual([a.id, b.id])
})

test("the previous visit is the one before on the same template, judged by its own threshold", async () => {
  const rating = { answer_type: "rating", max_rating: 10 }
  const first = await world.startedVisit([[rating, rating]])
  const answers = [
    first.answer(0, { rating: 7, observation: "Dusty" }),
    first.answer(1, { rating: 8 }),
  ]
  await inspector.api.post(`${first.url}/submit`, { completed_at: minutesAgo(90), answers })
  const { branch } = first
  await world.completedVisit(["fail"], { branch, completed_at: minutesAgo(60) })
  const draft = await operations.api.post(`/templates/${first.template.id}/versions`, {
    id: randomUUID(),
  })
  await operations.api.put(`/templates/${draft.id}`, { ...draft, pass_threshold: 95 })
  const template = await operations.api.post(`/templates/${draft.id}/publish`)
  const next = await world.completedVisit(["na", "na"], { branch, template })

  expect((await inspector.api.get(next.url)).previous).toMatchObject({
    visit_id: first.id,
    failures: [{ criterion_key: next.criteria[0].key, observation: "Dusty" }],
  })
  expect((await inspector.api.get(first.url)).previous).toBeNull()
})

test("the offline pack names the people at the caller's branches, and drops what they lose", async () => {
  const visitor = await world.org.addMember("inspector")
  const { id, branch } = await world.scheduledVisit(undefined, { inspector: visitor })
  const pack = await visitor.api.get("/offline")
  expect([idsOf(pack.visits), idsOf(pack.branches)]).toEqual([[id], [branch.id]])
  expect(new Set(idsOf(pack.people))).toEqual(
    new Set([visitor.id, world.manager.id, operations.id]),
  )

  await operations.api.patch(`/users/${visitor.id}`, { role: "branch_manager" })
  expect(await visitor.api.get("/offline")).toMatchObject({ visits: [], branches: [] })
})

describe("a reused id", () => {
  test("of a colleague's record is not taken for a repeat", async () => {
    const request = world.requestBody(await world.managedBranch())
    const comment = {
      id: randomUUID(),
      parent_type: "request",
      parent_id: request.id,
      body: "Soon",
    }
    for (const [url, body] of [
      ["/requests", request],
      ["/comments", comment],
    ]) {
      await world.manager.api.post(url, body)
      expect(await outcome(operations.api.attempt("POST", url, body))).toBe("404 not_found")
    }
  })

  test("of another record's status change moves nothing", async () => {
    const branch = await world.managedBranch()
    const raise = async () =>
      `/requests/${(await operations.api.post("/requests", world.requestBody(branch))).id}`
    const [first, second] = [await raise(), await raise()]
    const change = { status: "in_progress", change_id: randomUUID() }
    await operations.api.patch(first, change)
    expect(await outcome(operations.api.attempt("PATCH", second, change))).toBe("404 not_found")
    expect((await operations.api.get(second)).status).toBe("open")
  })

  test("of a template is not taken for its next version", async () => {
    const [template, other] = [await world.org.addTemplate(), await world.org.addTemplate()]
    for (const { id } of [template, other]) {
      const reply = operations.api.attempt("POST", `/templates/${template.id}/versions`, { id })
      expect(await outcome(reply)).toBe("404 not_found")
    }
  })

  test("of a criterion leaves its template whole, and makes no other", async () => {
    const template = await world.org.addTemplate()
    const copy = templateBody([[{ id: criteriaOf(template)[0].id }]])
    expect(await outcome(world.outsider.api.attempt("POST", "/templates", copy))).toBe(
      "400 invalid_input",
    )
    expect(await listedIds(world.outsider, "/templates")).toEqual([])
    expect(await operations.api.get(`/templates/${template.id}`)).toEqual(template)
  })
})

test("the database itself refuses a record that reaches into another organization", async () => {
  const { id } = await world.scheduledVisit()
  const handOver = backend.database.query("update visits set inspector_id = $1 where id = $2", [
    world.outsider.id,
    id,
  ])
  await expect(handOver).rejects.toThrow("foreign key")
})
