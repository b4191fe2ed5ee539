import { randomUUID } from "node:crypto"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { createWorld, minutesAgo } from "../contract/world"
import { startBackend } from "../support/backend"

let backend, world, api
beforeAll(async () => {
  backend = await startBackend()
  world = await createWorld(backend)
  api = world.operations.api
})
afterAll(() => backend.close())

describe.each([null, ""])("%j", (blank) => {
  test("leaves out an optional field, at any depth", async () => {
    const blanks = { name_ar: blank, city: blank, manager_id: blank, active: blank }
    const id = randomUUID()
    const branch = await api.post("/branches", { id, code: id, name_en: "Olaya", ...blanks })
    expect(branch).toMatchObject({ name_ar: "", city: "", manager_id: null, active: true })

    const visit = await world.startedVisit([[{}]], { branch })
    const submitted = await world.inspector.api.post(`${visit.url}/submit`, {
      completed_at: minutesAgo(1),
      answers: [visit.answer(0, { value: "pass", rating: blank, observation: blank })],
      photo_ids: blank,
    })
    expect(submitted.score).toBe(100)
  })

  test("is refused for a required field, when it is made and when it is changed", async () => {
    const body = world.itemBody(await world.managedBranch())
    const made = await api.attempt("POST", "/action-items", { ...body, title: blank })
    expect(made.body.details.fields).toEqual({ title: "required" })

    await api.post("/action-items", body)
    const changed = await api.attempt("PATCH", `/action-items/${body.id}`, { title: blank })
    expect(changed.body.details.fields).toEqual({ title: "required" })
  })
})

test("an empty filter filters nothing", async () => {
  const { id } = await world.scheduledVisit()
  const { items } = await api.get("/visits?status=&branch_id=&from=&to=&limit=&cursor=")
  expect(items).toContainEqual(expect.objectContaining({ id }))
})
