import { OPEN_ITEM_STATUSES } from "@jawla/domain"
import { expect, test } from "vitest"
import { branchChoices, peopleChoices } from "@/services/sync/views/choices"
import { homeOf } from "@/services/sync/views/home"
import { actionItemRule, visitRule } from "@/services/sync/views/list-rules"
import { listOf } from "@/services/sync/views/lists"
import { type Field, setUpField } from "../support/field"
import { followUpScreen } from "../support/screens"
import { settle } from "../support/time"

/** Fetches a list once, and from then on draws it as its screen would without a refetch. */
async function openList({ phone, inspector }: Field, address: string, rule) {
  const asOf = phone.workspace.copies.now()
  const { items, next_cursor } = await inspector.api.get(address)
  return () => listOf(phone.workspace, rule, [{ items, asOf, hasMore: next_cursor !== null }])
}

test("a visit moves between tabs offline, and does not move back before the refetch", async () => {
  const field = await setUpField()
  const { runner, inspector } = field
  const tabs = await Promise.all(
    (["scheduled", "in_progress", "completed"] as const).map((status) =>
      openList(
        field,
        `/visits?status=${status}`,
        visitRule({ status: [status] }, inspector.profile),
      ),
    ),
  )
  const states = () => tabs.map((rows) => rows().map((visit) => visit.sync_state))
  expect(states()).toEqual([["synced"], [], []])

  field.goOffline()
  await runner.start()
  expect(states()).toEqual([[], ["pending"], []])
  runner.answer(0, { value: "pass" })
  await runner.submit()
  expect(tabs[2]()).toMatchObject([{ score: 100, sync_state: "pending" }])

  await field.goOnline()
  expect(states()).toEqual([[], [], ["synced"]])
})

test("an unsent item shows in the lists that it matches, and a synced one waits for its page", async () => {
  const field = await setUpField()
  const { phone, branch, inspector } = field
  const raise = (due_date: string) =>
    followUpScreen(phone, "action_item").create({ branch, due_date })
  for (const day of ["2030-01-02", "2030-01-03", "2030-01-04"]) await raise(day)
  await settle()
  const ruleFor = (filters) => actionItemRule(filters, inspector.profile, "2027-03-01")
  const open = await openList(
    field,
    "/action-items?limit=2",
    ruleFor({ status: OPEN_ITEM_STATUSES }),
  )
  const overdue = await openList(field, "/action-items?overdue=true", ruleFor({ overdue: true }))
  await phone.workspace.sync.fetchAhead()

  field.goOffline()
  await raise("2030-01-01")
  expect(open().map((item) => item.due_date)).toEqual(["2030-01-01", "2030-01-02", "2030-01-03"])
  expect(overdue()).toEqual([])
})

test("Home's counts follow unsent work, and hold still between its acknowledgement and the refetch", async () => {
  const { phone, runner, inspector, goOffline, goOnline } = await setUpField()
  const fetched = { asOf: phone.workspace.copies.now(), ...(await inspector.api.get("/home")) }
  const counts = (home?) => homeOf(phone.workspace, inspector.profile, fetched.today, home).counts
  expect([counts(fetched), counts()]).toEqual([fetched.counts, fetched.counts])

  goOffline()
  await runner.start()
  await runner.raiseItem(0)
  await runner.submit()
  const expected = { ...fetched.counts, today_visits: 0, my_open_items: 1 }
  expect([counts(fetched), counts()]).toEqual([expected, expected])

  await goOnline()
  expect([counts(fetched), (await inspector.api.get("/home")).counts]).toEqual([expected, expected])
})

test("pickers search the fetched-ahead branches and people as they are really typed", async () => {
  const { phone, branch, inspector } = await setUpField()
  const { directory } = phone.workspace

  expect(branchChoices(directory, { q: " العُليـا", locale: "ar" })).toMatchObject([
    { id: branch.id },
  ])
  expect(branchChoices(directory, { q: "Jeddah", locale: "en" })).toEqual([])
  expect(peopleChoices(directory, { role: "inspector", locale: "en" })).toMatchObject([
    { id: inspector.id },
  ])
})
