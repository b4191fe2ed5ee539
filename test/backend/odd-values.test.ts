import fc from "fast-check"
import { afterAll, beforeAll, expect, test } from "vitest"
import { startBackend } from "../support/backend"
import { organizationBody } from "../support/bodies"
import { createOrganization } from "../support/organization"
import { addRecords, addStaff } from "./support/chain"
import { callOf, readRoutes, sendCall } from "./support/route-calls"
import { PUBLIC_ROUTES, ROUTE_TABLE } from "./support/route-table"

const RUNS_PER_FIELD = Number(process.env.ODD_VALUE_RUNS ?? 6)
const NIL = "00000000-0000-0000-0000-000000000000"

const texts = fc.constantFrom(
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "a\udfffb",
  "\\u0000",
  "'; --",
  '{"}',
  "%",
  "__proto__",
  "٨٥",
  "ﷺ".repeat(120),
  "🌴".repeat(1001),
  "x".repeat(2001),
)
const days = fc.constantFrom(
  "2027-02-29",
  "0000-01-01",
  "1900-01-01",
  "9998-12-31",
  "9999-12-31",
  "2027-13-01",
  "+275760-09-13",
)
const instants = fc
  .tuple(
    days,
    fc.constantFrom(
      "00:00:00.000Z",
      "23:59:60Z",
      "24:00:00Z",
      "00:00:00+23:59",
      "23:59:59.9999999-23:59",
    ),
  )
  .map((parts) => parts.join("T"))
const numbers = fc.constantFrom(0, -1, 0.5, 11, 2 ** 31, 2 ** 53 - 1, 1e308, "1e3", "NaN")
const uuids = fc.oneof(
  fc.constant(NIL),
  fc.uuid({ version: 4 }).map((id) => id.toUpperCase()),
)
const shapes = fc.constantFrom(undefined, null, true, [], [null], [[]], {}, { length: 1e9 })
const scalars = fc.oneof(texts, days, instants, numbers, uuids)
const cursors = fc
  .oneof(fc.tuple(scalars, fc.oneof(uuids, numbers)), fc.array(scalars, { maxLength: 3 }))
  .map((keys) => Buffer.from(JSON.stringify(keys)).toString("base64url"))

/** Half of a field's values are nearly right for it, so that they get past the first check. */
const NEAR_MISSES = [
  [/cursor$/, cursors],
  [/_at$/, instants],
  [/(date|from|to)$/, days],
  [/id$/, uuids],
  [/(limit|rating|weight|threshold|revision)$/, numbers],
  [/./, texts],
]
const oddValueFor = (field) =>
  fc.oneof(NEAR_MISSES.find(([name]) => name.test(field))[1], fc.oneof(scalars, shapes))

let backend, organization, staff, routes, ids
beforeAll(async () => {
  backend = await startBackend()
  organization = await createOrganization(backend)
  staff = await addStaff(organization)
  ids = await addRecords(organization, staff)
  routes = await readRoutes(backend)
})
afterAll(() => backend.close())

function pathsIn(value, prefix = "") {
  if (typeof value !== "object") return []
  return Object.keys(value)
    .filter((key) => value[key] !== undefined)
    .flatMap((key) => [prefix + key, ...pathsIn(value[key], `${prefix}${key}.`)])
}

/** Those of the valid call, and the optional ones that the route describes. */
function fieldsOf(call, { parameters = [], requestBody }) {
  const described = Object.values(requestBody?.content ?? {})[0]?.schema.properties ?? {}
  return new Set([
    ...pathsIn({ id: call.id, body: call.body }),
    ...parameters.filter((field) => field.in === "query").map(({ name }) => `query.${name}`),
    ...Object.keys(described).map((name) => `body.${name}`),
  ])
}

function withValue(holder, [key, ...rest], value) {
  const copy = Array.isArray(holder) ? [...holder] : { ...holder }
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value
  return copy
}

const publicRows = PUBLIC_ROUTES.filter((route) => route.startsWith("POST")).map((route) => ({
  route,
  by: [],
  call() {
    const form = organizationBody({ code: "1".repeat(8), refresh_token: "a.b.c" })
    const { required } = routes[route].requestBody.content["application/json"].schema
    return { body: Object.fromEntries(required.map((name) => [name, form[name]])) }
  },
}))

test.each([...publicRows, ...ROUTE_TABLE])(
  "$route (row %#) meets odd values without a 5xx",
  async (row) => {
    const fields = [...fieldsOf(callOf(row, ids), routes[row.route])]
    for (const [index, field] of (fields.length > 0 ? fields : ["query.unknown"]).entries()) {
      const property = fc.asyncProperty(oddValueFor(field), fc.nat(), async (value, turn) => {
        const call = withValue(
          callOf(row, ids),
          field.split("."),
          field === "id" ? String(value) : value,
        )
        const member = staff[row.by[turn % row.by.length]]
        const { status } = await sendCall(backend, member, row.route, call)
        expect(status).toBeLessThan(500)
      })
      const seed = 100 * ROUTE_TABLE.indexOf(row) + index
      await fc.assert(property, { seed, numRuns: RUNS_PER_FIELD, unbiased: true })
    }
  },
)
