import { expect, test } from "vitest"
import { picture } from "../support/camera"
import { type Field, isCall, setUpField } from "../support/field"
import { DAY, MINUTE, SECOND, settle, wait } from "../support/time"

async function inspect({ runner }: Pick<Field, "runner">) {
  await runner.start()
  runner.answer(0, { value: "fail", observation: "Seal is torn" })
  await runner.addPhotos(0, picture("seal"))
  await runner.submit()
}

test("a start made offline beats a later cancellation", async () => {
  const field = await setUpField()
  field.goOffline()
  await inspect(field)
  await field.changeVisit({ status: "cancelled" })
  await field.goOnline()

  expect(field.onServer.visit()).toMatchObject({ status: "completed", cancelled_at: null })
})

test.each([
  ["cancelled", "visit_cancelled"],
  ["given to someone else", "not_found"],
])(
  "work on a visit that was %s stays, and goes through once that is undone",
  async (_name, code) => {
    const field = await setUpField()
    const { phone, link, runner, org, inspector, onServer, changeVisit } = field
    const cancelled = code === "visit_cancelled"
    const colleague = await org.addMember("inspector")
    field.goOffline()
    await changeVisit(cancelled ? { status: "cancelled" } : { inspector_id: colleague.id })
    await inspect(field)
    const item = await runner.raiseItem(0)
    const { completed_at } = runner.shown()
    await field.goOnline()

    link.calls.length = 0
    await wait(11 * MINUTE)
    await phone.restart()
    await runner.refetch().catch(() => {})
    expect(
      link.calls.filter(({ path, method }) => method !== "GET" && !path.includes("auth")),
    ).toEqual([])
    expect(runner.queueRow().failure).toEqual({ code, remedy: "ask_operations" })
    expect(runner.answerAt(0).observation).toBe("Seal is torn")
    expect(runner.photosAt(0)).toHaveLength(1)

    await changeVisit(cancelled ? { status: "scheduled" } : { inspector_id: inspector.id })
    await wait(5 * MINUTE)
    expect([runner.syncState(), item.syncState()]).toEqual(["synced", "synced"])
    expect(onServer.visit()).toMatchObject({ status: "completed", completed_at })
    expect(await onServer.picturesAt(0)).toEqual(["seal"])
  },
)

test("with the clock a year ahead, the later edit wins and no completion lies in the future", async () => {
  const { phone, runner, onServer, now } = await setUpField()
  phone.clockError = 365 * DAY
  await runner.start()
  runner.answer(0, { value: "fail" })
  await wait(2 * SECOND)
  phone.clockError = 0
  runner.answer(0, { value: "pass" })
  phone.clockError = 365 * DAY
  await runner.submit()
  await settle()

  expect(onServer.visit().score).toBe(100)
  expect(Date.parse(onServer.visit().completed_at)).toBeLessThan(now())
})

test("with the clock a year ahead, a request that was held up does not beat the edit after it", async () => {
  const { phone, link, runner, server, onServer } = await setUpField()
  await runner.start()
  await settle()
  phone.clockError = 365 * DAY
  link.failNext("timeout", isCall("PUT", /answers/))
  runner.answer(0, { value: "fail" })
  await wait(SECOND)
  runner.answer(0, { value: "pass" })
  await wait(5 * SECOND)

  const heldUp = link.calls.find(isCall("PUT", /answers/))
  expect(await server.handle(heldUp)).toMatchObject({ status: 200 })
  expect(onServer.answerAt(0).value).toBe("pass")
})

test("a clock known to be a year ahead still dates an offline submit rightly", async () => {
  const field = await setUpField()
  const { phone, onServer, now } = field
  phone.clockError = 365 * DAY
  await phone.workspace.sync.fetchAhead()
  await settle()
  field.goOffline()
  await phone.restart()
  await wait(MINUTE)
  await inspect(field)
  const submittedAt = now()
  await wait(10 * MINUTE)
  await field.goOnline()

  expect(Math.abs(Date.parse(onServer.visit().completed_at) - submittedAt)).toBeLessThan(SECOND)
})

test("with the clock set back between two edits, the later edit wins, after a restart too", async () => {
  const { phone, runner, onServer, goOffline, goOnline } = await setUpField()
  await runner.start()
  await wait(MINUTE)
  runner.answer(0, { value: "fail" })
  await wait(2 * SECOND)

  goOffline()
  phone.clockError = -DAY
  await phone.restart()
  runner.answer(0, { value: "pass" })
  await goOnline()
  expect(onServer.answerAt(0).value).toBe("pass")
})

test("phone and tablet leave one answer per criterion, the latest, whichever syncs first", async () => {
  const { runner, server, onServer, addPhone, goOffline, goOnline } = await setUpField()
  const tablet = await addPhone()
  goOffline()
  await runner.start()
  await tablet.runner.start()
  runner.answer(0, { value: "fail" })
  tablet.runner.answer(0, { value: "pass" })
  tablet.runner.answer(1, { value: "pass" })
  runner.answer(1, { value: "na" })
  tablet.runner.answer(2, { value: "fail" })
  await runner.addPhotos(2, picture("on a criterion that is unanswered here"))
  await wait(2 * SECOND)
  await goOnline()
  await tablet.runner.refetch()

  expect(server.store.answers.size).toBe(3)
  for (const side of [onServer, runner, tablet.runner]) {
    expect([0, 1, 2].map((index) => side.answerAt(index).value)).toEqual(["pass", "na", "fail"])
  }
})

test("a photo removed on the tablet stays removed when the phone repeats its upload", async () => {
  const { link, runner, onServer, addPhone, goOffline, goOnline } = await setUpField()
  await runner.start()
  link.fault = ({ path }) => (path === "/photos" ? "lost_reply" : null)
  await runner.addPhotos(0, picture("blurred"))
  await settle()
  goOffline()

  const tablet = await addPhone()
  await tablet.runner.removePhoto(tablet.runner.photosAt(0)[0].id)
  await settle()
  await goOnline()
  expect(await onServer.picturesAt(0)).toEqual([])
  expect([runner.photosAt(0), runner.syncState()]).toEqual([[], "synced"])
})

test("work that comes after the tablet completed the visit stays readable, and becomes an item", async () => {
  const field = await setUpField()
  const { phone, runner, onServer, addPhone } = field
  const tablet = await addPhone()
  field.goOffline()
  await tablet.runner.start()
  tablet.runner.answer(1, { value: "pass" })
  await tablet.runner.submit()
  await runner.start()
  runner.answer(1, { value: "pass" })
  await runner.addPhotos(2, picture("floor"))
  await inspect(field)
  await field.goOnline()
  await wait(11 * MINUTE)
  await phone.restart()

  expect(runner.shown()).toMatchObject({ status: "completed", score: 100 })
  expect(runner.answerAt(0).value).toBeNull()
  expect(runner.queueRow().failure).toEqual({ code: "visit_completed", remedy: "raise_item" })
  expect(runner.lateWork()).toMatchObject([
    { value: null, photos: [{ upload_state: "failed" }] },
    { value: "fail", observation: "Seal is torn", photos: [{}] },
  ])

  const seal = await runner.raiseItem(0, { description: "Seal is torn" }, { fromLateWork: true })
  const floor = await runner.raiseItem(2, {}, { fromLateWork: true })
  await wait(MINUTE)
  expect(await onServer.picturesOf(seal.id)).toEqual(["seal"])
  expect(await onServer.picturesOf(floor.id)).toEqual(["floor"])
  expect(phone.workspace.queue.counts().waiting).toBe(0)
})

test("a second submit that adds nothing to a completed visit is simply done", async () => {
  const { runner, addPhone, goOffline, goOnline } = await setUpField()
  const tablet = await addPhone()
  goOffline()
  for (const screen of [tablet.runner, runner]) {
    await screen.start()
    screen.answer(0, { value: "pass" })
    await screen.submit()
  }
  await goOnline()

  expect(runner.syncState()).toBe("synced")
})
