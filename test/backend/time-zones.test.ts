import { randomUUID } from "node:crypto"
import { afterAll, beforeAll, expect, test } from "vitest"
import { startOfDay } from "../../apps/backend/src/db/days"
import { idsOf, listedIds } from "../contract/replies"
import { startBackend } from "../support/backend"
import { createOrganization } from "../support/organization"

// Either side of the midnight at which 10 March ends in Riyadh.
const BEFORE_MIDNIGHT = "2030-03-10T20:59:59.999Z"
const MIDNIGHT = "2030-03-10T21:00:00.000Z"

let backend, org, plan
let now = BEFORE_MIDNIGHT
beforeAll(async () => {
  backend = await startBackend({ clock: () => now })
  org = await createOrganization(backend, { time_zone: "Asia/Riyadh" })
  plan = {
    inspector: await org.addMember("inspector"),
    branch: await org.addBranch(),
    template: await org.addTemplate([[{ required: false }]]),
    planned_date: "2030-03-10",
  }
})
afterAll(() => backend.close())

test("the day turns at the organization's midnight", async () => {
  const { inspector, branch } = plan
  now = BEFORE_MIDNIGHT
  const visit = await org.addVisit(plan)
  const item = await inspector.api.post("/action-items", {
    id: randomUUID(),
    branch_id: branch.id,
    title: "Descale the boiler",
    priority: "low",
    assignee_id: inspector.id,
    due_date: "2030-03-10",
  })
  expect(idsOf((await inspector.api.get("/home")).today_visits)).toEqual([visit.id])
  expect(await listedIds(inspector, "/action-items?overdue=true")).toEqual([])

  now = MIDNIGHT
  expect(await inspector.api.get("/home")).toMatchObject({
    today: "2030-03-11",
    today_visits: [],
    overdue_visits: [{ id: visit.id }],
  })
  expect(await listedIds(inspector, "/action-items?overdue=true")).toEqual([item.id])
  await expect(org.addVisit(plan)).rejects.toThrow("date_in_past")
  // A repeat is not a new plan, so its date may have passed.
  expect(await org.operations.api.post("/visits", visit)).toEqual(visit)
})

test("days of completion are the organization's days", async () => {
  const { inspector } = plan
  now = MIDNIGHT
  const ids = []
  for (const completed_at of [BEFORE_MIDNIGHT, "2030-03-11T00:00:00+03:00"]) {
    const { id } = await org.addVisit({ ...plan, planned_date: "2030-03-11" })
    await inspector.api.patch(`/visits/${id}`, { status: "in_progress" })
    await inspector.api.post(`/visits/${id}/submit`, { completed_at })
    ids.push(id)
  }
  const completedOn = (day) =>
    listedIds(inspector, `/visits?completed_from=${day}&completed_to=${day}`)
  expect(await completedOn("2030-03-10")).toEqual([ids[0]])
  expect(await completedOn("2030-03-11")).toEqual([ids[1]])
  expect((await inspector.api.get(`/visits/${ids[1]}`)).completed_at).toBe(MIDNIGHT)
})

test.each([
  ["Asia/Katmandu", "2024-06-01", "2024-05-31T18:15:00.000Z"],
  ["Pacific/Kiritimati", "2024-06-01", "2024-05-31T10:00:00.000Z"],
  ["Pacific/Pago_Pago", "2024-06-01", "2024-06-01T11:00:00.000Z"],
  // Summer time skipped this midnight, and ended by lengthening the evening before the next.
  ["Africa/Cairo", "2024-04-26", "2024-04-25T22:00:00.000Z"],
  ["Africa/Cairo", "2024-11-01", "2024-10-31T22:00:00.000Z"],
])("in %s, %s starts at %s", (zone, day, start) => {
  expect(startOfDay(zone, day)).toBe(start)
})
