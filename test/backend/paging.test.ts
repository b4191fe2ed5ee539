import { addDays } from "@jawla/domain"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { idsOf, listedIds } from "../contract/replies"
import { createWorld, minutesAgo } from "../contract/world"
import { startBackend } from "../support/backend"

let backend, world, operations
beforeAll(async () => {
  // The clock stands still, so that whatever is ordered by time is tied.
  const now = minutesAgo(0)
  backend = await startBackend({ clock: () => now })
  world = await createWorld(backend)
  operations = world.operations
})
afterAll(() => backend.close())

async function inTurn(values, make) {
  const made = []
  for (const value of values) made.push(await make(value))
  return idsOf(made)
}
const fiveOf = (make) => inTurn(Array(5), make)

describe("a cursor", () => {
  test.each([
    ["/visits", ["2027-02-30", 1]],
    ["/visits", ["0000-01-01", 1]],
    ["/visits", ["2027-01-01", 1.5]],
    ["/visits", ["2027-01-01", 1e30]],
    ["/visits", ["2027-01-01"]],
    ["/visits", ["2027-01-01", 1, 1]],
    ["/requests", ["2027-01-01", 1]],
    ["/templates", { length: 1, 0: 1 }],
    ["/branches", ["a\0", "3f2b8c1e-5d4a-4b6f-9e7d-1a2b3c4d5e6f"]],
    ["/branches", ["a", null]],
  ])("of %s that holds %j is refused", async (url, position) => {
    const cursor = Buffer.from(JSON.stringify(position)).toString("base64url")
    const { status, body } = await operations.api.attempt("GET", `${url}?cursor=${cursor}`)
    expect([status, body.details]).toEqual([400, { fields: { cursor: "invalid" } }])
  })

  test("keeps its place when rows before it come and go", async () => {
    const { branch, template } = await world.startedVisit()
    const plan = (days) =>
      world.scheduledVisit(undefined, {
        branch,
        template,
        planned_date: addDays(world.today, days),
      })
    const ids = await inTurn([1, 2, 3, 4], plan)
    const url = `/visits?branch_id=${branch.id}&status=scheduled&limit=2`
    const { next_cursor } = await operations.api.get(url)
    await inTurn([0, 0], plan)
    await operations.api.patch(`/visits/${ids[1]}`, { status: "cancelled" })

    const rest = await operations.api.get(`${url}&cursor=${next_cursor}`)
    expect([idsOf(rest.items), rest.next_cursor]).toEqual([ids.slice(2), null])
  })
})

test("rows that tie keep the order of their making, across pages", async () => {
  const branch = await world.managedBranch()
  const completed_at = minutesAgo(30)
  const visits = await fiveOf(() => world.completedVisit(["pass"], { branch, completed_at }))
  const items = await fiveOf(() => operations.api.post("/action-items", world.itemBody(branch)))
  const requests = await fiveOf(() => operations.api.post("/requests", world.requestBody(branch)))

  const list = (url) => listedIds(operations, `${url}branch_id=${branch.id}`)
  expect(await list("/visits?")).toEqual(visits)
  expect(await list("/visits?status=completed&")).toEqual(visits.toReversed())
  expect(await list("/action-items?")).toEqual(items)
  expect(await list("/requests?")).toEqual(requests.toReversed())
})

describe("branches", () => {
  const add = (city) => (fields) =>
    world.org.addBranch({ name_ar: "", name_en: "", city, ...fields })
  const search = (q, rest = "") =>
    listedIds(operations, `/branches?q=${encodeURIComponent(q)}${rest}`)

  test.each([
    ["en", ["abha", "Buraydah", "Buraydah", "école", "Zulfi"]],
    ["ar", ["ابتسام", "أحد", "الخبر", "إمارة", "بريدة"]],
  ])("follow the alphabet of %s, not code points", async (locale, names) => {
    const branches = names.toReversed().map((name) => ({ [`name_${locale}`]: name }))
    const ids = await inTurn(branches, add(`alphabet-${locale}`))
    const listed = await search(`alphabet-${locale}`, `&locale=${locale}`)
    expect(listed.map((id) => names.toReversed()[ids.indexOf(id)])).toEqual(names)
  })

  test("are searched with wildcards and quotes as plain text", async () => {
    const marks = ["%", "_", "\\", "'"]
    const ids = await inTurn(
      marks.map((mark) => ({ name_en: `Mall ${mark}` })),
      add("Taif"),
    )
    expect(await Promise.all(marks.map((mark) => search(mark)))).toEqual(ids.map((id) => [id]))
  })

  test("are found by their present text, one field at a time", async () => {
    const { id } = await add("Jazan")({ name_en: "Harbour" })
    await operations.api.patch(`/branches/${id}`, { name_en: "Marina" })
    expect(await search("marina")).toEqual([id])
    expect(await search("harbour")).toEqual([])
    expect(await search("marina\njazan")).toEqual([])
  })
})
