import { randomUUID } from "node:crypto"
import pg from "pg"
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest"
import { outcome } from "../contract/replies"
import { createWorld, minutesAgo } from "../contract/world"
import { startBackend } from "../support/backend"
import { branchBody, templateBody } from "../support/bodies"
import { drawPhoto, photoForm } from "../support/photos"

let backend, world, operations, inspector, manager
beforeAll(async () => {
  backend = await startBackend()
  world = await createWorld(backend)
  ;({ operations, inspector, manager } = world)
})
afterAll(() => backend.close())

const WAITING =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"

/** Holds a row until every call is under way and queued behind it, then lets them all go. */
async function race(table, id, ...calls) {
  const holder = new pg.Client(backend.database.url)
  await holder.connect()
  await holder.query(`begin; select from ${table} where id = '${id}' for update`)
  const outcomes = []
  try {
    for (const [{ api }, ...call] of calls) {
      outcomes.push(outcome(api.attempt(...call)))
      await vi.waitUntil(
        async () => (await backend.database.query(WAITING)).length === outcomes.length,
        20_000,
      )
    }
  } finally {
    await holder.end()
  }
  return Promise.all(outcomes)
}

async function answeredVisit(criterion = {}) {
  const visit = await world.startedVisit([[criterion]])
  const answer = visit.answer(0, { value: "pass" })
  await inspector.api.put(`${visit.url}/answers`, { answers: [answer] })
  const jpeg = await drawPhoto()
  return {
    ...visit,
    submit: [inspector, "POST", `${visit.url}/submit`, { completed_at: minutesAgo(0) }],
    fail: [
      inspector,
      "PUT",
      `${visit.url}/answers`,
      { answers: [{ ...answer, value: "fail", updated_at: minutesAgo(1) }] },
    ],
    upload: (id = randomUUID()) => [
      inspector,
      "POST",
      "/photos",
      photoForm({ id, owner_type: "answer", owner_id: answer.id }, jpeg),
    ],
  }
}

const make = ([{ api }, ...call]) => api.attempt(...call)
const photosOf = async ({ url }) => (await inspector.api.get(url)).answers[0].photos

describe("a submit", () => {
  test("scores an answer that just beat it", async () => {
    const { id, url, fail, submit } = await answeredVisit()
    expect(await race("visits", id, fail, submit)).toEqual(["200", "200"])
    expect(await inspector.api.get(url)).toMatchObject({ score: 0, answers: [{ value: "fail" }] })
  })

  test("shuts out an answer and a photo that it just beat", async () => {
    const { id, url, fail, submit, upload } = await answeredVisit()
    const refused = "409 visit_completed"
    expect(await race("visits", id, submit, fail, upload())).toEqual(["200", refused, refused])
    expect(await inspector.api.get(url)).toMatchObject({
      score: 100,
      answers: [{ value: "pass", photos: [] }],
    })
  })

  test("misses a required photo whose removal just beat it", async () => {
    const { id, submit, upload } = await answeredVisit({ photo_required: true })
    const removal = [inspector, "DELETE", `/photos/${(await make(upload())).body.id}`]
    expect(await race("visits", id, removal, submit)).toEqual(["204", "422 visit_has_gaps"])
  })

  test("is refused once the visit has just been given to someone else", async () => {
    const { id, url, submit } = await answeredVisit()
    const handOver = [operations, "PATCH", url, { inspector_id: world.otherInspector.id }]
    const note = [operations, "PATCH", url, { notes: "Ask for the keys" }]
    expect(await race("visits", id, handOver, submit, note)).toEqual([
      "200",
      "404 not_found",
      "200",
    ])
    expect((await operations.api.get(url)).inspector_id).toBe(world.otherInspector.id)
  })
})

describe("a photo", () => {
  test("that races for the tenth place is refused if it comes second", async () => {
    const visit = await answeredVisit()
    await Promise.all(Array.from({ length: 9 }, () => make(visit.upload())))
    expect(await race("visits", visit.id, visit.upload(), visit.upload())).toEqual([
      "201",
      "422 too_many_photos",
    ])
    expect(await photosOf(visit)).toHaveLength(10)
  })

  test("that is removed while its row is being written stays removed", async () => {
    const visit = await answeredVisit()
    const id = randomUUID()
    const removal = [inspector, "DELETE", `/photos/${id}`]
    expect(await race("answers", visit.answer(0).id, visit.upload(id), removal)).toEqual([
      "201",
      "204",
    ])
    expect(await photosOf(visit)).toEqual([])
  })
})

describe("of two at once, only the first", () => {
  test("starts or cancels a visit, unless the start was made earlier", async () => {
    const [a, b] = [await world.scheduledVisit(), await world.scheduledVisit()]
    const start = ({ url }) => [
      inspector,
      "PATCH",
      url,
      { status: "in_progress", started_at: minutesAgo(5) },
    ]
    const cancel = ({ url }) => [operations, "PATCH", url, { status: "cancelled" }]
    expect(await race("visits", a.id, start(a), cancel(a))).toEqual(["200", "409 status_changed"])
    expect(await race("visits", b.id, cancel(b), start(b))).toEqual(["200", "200"])
    expect((await operations.api.get(b.url)).status).toBe("in_progress")
  })

  test("starts a template's next draft", async () => {
    const { id } = await world.org.addTemplate()
    const draft = () => [operations, "POST", `/templates/${id}/versions`, { id: randomUUID() }]
    expect(await race("templates", id, draft(), draft())).toEqual(["201", "409 draft_exists"])
  })

  test("saves over a revision", async () => {
    const draft = await operations.api.post("/templates", templateBody())
    const save = (name_en) => [operations, "PUT", `/templates/${draft.id}`, { ...draft, name_en }]
    expect(await race("templates", draft.id, save("A"), save("B"))).toEqual([
      "200",
      "409 draft_changed",
    ])
  })

  test("publishes, and nothing is saved after it", async () => {
    const { id } = await world.org.addTemplate()
    const draft = await operations.api.post(`/templates/${id}/versions`, { id: randomUUID() })
    const url = `/templates/${draft.id}`
    const publish = [operations, "POST", `${url}/publish`]
    const save = [operations, "PUT", url, { ...draft, sections: [] }]
    expect(await race("templates", id, publish, publish, save)).toEqual([
      "200",
      "200",
      "409 template_not_draft",
    ])
    expect(await operations.api.get(url)).toEqual({ ...draft, status: "published" })
  })

  test("takes a branch code", async () => {
    const create = (code) => [operations, "POST", "/branches", branchBody({ code })]
    const outcomes = await race(
      "organizations",
      operations.profile.org_id,
      create("É-7"),
      create("é-٧"),
    )
    expect(outcomes).toEqual(["201", "422 duplicate_code"])
  })

  test("moves an item on from its status", async () => {
    const { id } = await operations.api.post(
      "/action-items",
      world.itemBody(await world.managedBranch()),
    )
    const move = (by, status) => [by, "PATCH", `/action-items/${id}`, { status }]
    await make(move(manager, "in_progress"))
    await make(move(manager, "done"))
    const outcomes = await race(
      "action_items",
      id,
      move(operations, "verified"),
      move(operations, "reopened"),
    )
    expect(outcomes).toEqual(["200", "409 status_changed"])
    const { items } = await manager.api.get(`/comments?parent_type=action_item&parent_id=${id}`)
    expect(items.map((entry) => entry.to_status)).toEqual(["in_progress", "done", "verified"])
  })
})

test("a create that is sent several times at once makes one record", async () => {
  const { branch, template } = await world.scheduledVisit()
  const request = world.requestBody(branch)
  const plan = { branch_id: branch.id, template_id: template.id, inspector_id: inspector.id }
  const creates = {
    "/branches": branchBody(),
    "/templates": templateBody(),
    "/visits": { id: randomUUID(), ...plan, planned_date: world.today },
    "/action-items": world.itemBody(branch),
    "/requests": request,
    "/comments": { id: randomUUID(), parent_type: "request", parent_id: request.id, body: "Soon" },
  }
  for (const [url, body] of Object.entries(creates)) {
    const replies = await Promise.all(
      Array.from({ length: 4 }, () => operations.api.post(url, body)),
    )
    expect(replies).toEqual(Array(4).fill({ ...replies[0], id: body.id }))
  }
})
