import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { startBackend } from "../support/backend"
import { createOrganization } from "../support/organization"
import { addRecords, addStaff } from "./support/chain"
import { callOf, readRoutes, sendCall } from "./support/route-calls"
import { PUBLIC_ROUTES, ROUTE_TABLE } from "./support/route-table"

/** Within an organization, everybody may know who works there, and at which branches. */
const isCommonKnowledge = (name, { route }) =>
  ["inspector", "manager", "invitee"].includes(name) ||
  (name === "branch" && /^GET .(users|offline)$/.test(route))

let backend, owners, neighbours, rivals, deactivated

async function addTeam(organization) {
  const staff = await addStaff(organization)
  return { ...staff, ids: await addRecords(organization, staff) }
}

beforeAll(async () => {
  backend = await startBackend()
  const organization = await createOrganization(backend)
  owners = await addTeam(organization)
  neighbours = await addTeam(organization)
  rivals = await addTeam(await createOrganization(backend))
  deactivated = await organization.addMember("operations")
  await owners.operations.api.patch(`/users/${deactivated.id}`, { active: false })
})
afterAll(() => backend.close())

const everyRow = () =>
  backend.database.query(
    `select tablename, query_to_xml(format('select * from %I t order by t', tablename), false, true, '')
     from pg_tables where schemaname = 'public' order by tablename`,
  )

/** Outsiders make the call on their own records, with the owners' ids slipped in: each, then all. */
async function expectShutOut(row, outsiders, roles, secrets) {
  const secretIds = Object.fromEntries(secrets.map((name) => [name, owners.ids[name]]))
  const swaps = [
    ...secrets.map((name) => ({ [name]: owners.ids[name] })),
    ...(row.creates ? [{ fresh: owners.ids[row.creates] }] : []),
    secretIds,
  ]
  const secretsIn = (value) =>
    secrets.filter((name) => JSON.stringify(value).includes(owners.ids[name]))
  const isList = /^GET \/(?!comments)[^/]+$/.test(row.route)

  for (const swap of swaps) {
    const call = callOf(row, { ...outsiders.ids, ...swap })
    if (secretsIn(call).length === 0 && !(isList && swap === secretIds)) continue
    for (const role of roles) {
      const { status, body } = await sendCall(backend, outsiders[role], row.route, call)
      const attempt = `${role} naming ${secretsIn(call)}`
      expect(status, attempt).toBeOneOf(isList ? [200] : swap.fresh ? [400, 404] : [404])
      expect(secretsIn(body), attempt).toEqual([])
    }
  }
}

test("every route of the server has a row", async () => {
  const tabled = new Set([...PUBLIC_ROUTES, ...ROUTE_TABLE.map(({ route }) => route)])
  expect(tabled).toEqual(new Set(Object.keys(await readRoutes(backend))))
})

describe.each(ROUTE_TABLE)("$route (row %#)", (row) => {
  const statusFor = async (member) =>
    (await sendCall(backend, member, row.route, callOf(row, owners.ids))).status

  test("is closed to outsiders, who change nothing", async () => {
    const before = await everyRow()
    const names = Object.keys(owners.ids)

    expect(await statusFor(undefined)).toBe(401)
    expect(await statusFor(deactivated)).toBe(401)
    for (const role of ["operations", "inspector", "manager"].filter(
      (name) => !row.by.includes(name),
    )) {
      expect(await statusFor(owners[role])).toBeOneOf([403, 404])
    }
    await expectShutOut(row, rivals, row.by, names)
    await expectShutOut(
      row,
      neighbours,
      row.by.filter((role) => role !== "operations"),
      names.filter((name) => !isCommonKnowledge(name, row)),
    )
    expect(await everyRow()).toEqual(before)
  })

  test(`is open to its ${row.by.join(", ")}`, async () => {
    for (const role of row.by) expect(await statusFor(owners[role])).toBeLessThan(300)
  })
})
