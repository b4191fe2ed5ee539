import { Problem } from "@jawla/domain"
import { expect, test } from "vitest"
import { picture } from "../support/camera"
import { isCall, optionalCriteria, setUpField } from "../support/field"
import { followUpScreen } from "../support/screens"
import { MINUTE, SECOND, settle, wait } from "../support/time"

const isUpload = isCall("POST", /photos/)

test.each([
  ["a start", isCall("PATCH", /visits/)],
  ["answers", isCall("PUT", /answers/)],
  ["a photo", isUpload],
  ["a photo's removal", isCall("DELETE", /photos/)],
  ["a submit", isCall("POST", /submit/)],
  ["an action item", isCall("POST", /action-items/)],
  ["a request", isCall("POST", /requests/)],
  ["a status change", isCall("PATCH", /action-items/)],
  ["an edit", isCall("PATCH", /requests/)],
  ["a comment", isCall("POST", /comments/)],
])("a lost reply to %s leaves one record and an empty queue", async (_name, isTheWrite) => {
  const { phone, link, runner, server, branch, onServer } = await setUpField()
  link.failNext("lost_reply", isTheWrite)

  await runner.start()
  runner.answer(0, { value: "fail" })
  await runner.addPhotos(0, picture("kept"), picture("removed"))
  await wait(MINUTE)
  await runner.removePhoto(runner.photosAt(0)[1].id)
  const item = await runner.raiseItem(0)
  await item.move("in_progress")
  await item.comment("Ordered a new one")
  const request = followUpScreen(phone, "request")
  await request.create({ branch })
  await request.edit({ title: "Repaint the door" })
  await runner.submit()
  await wait(MINUTE)

  expect(link.calls.filter(isTheWrite).length).toBeGreaterThan(1)
  expect(phone.workspace.queue.counts()).toEqual({ waiting: 0, failed: 0 })
  expect(onServer.visit()).toMatchObject({ status: "completed", score: 0 })
  expect(await onServer.picturesAt(0)).toEqual(["kept"])
  expect([...server.store.actionItems.values()]).toMatchObject([{ status: "in_progress" }])
  expect([...server.store.requests.values()]).toMatchObject([{ title: "Repaint the door" }])
  expect([...server.store.timeline.values()]).toMatchObject([
    { to_status: "in_progress" },
    { body: "Ordered a new one" },
  ])
})

test("a connection that drops at photo 17 of 40 resumes with the photos not yet confirmed", async () => {
  const { link, runner, onServer, goOffline, goOnline } = await setUpField()
  const namesAt = (index: number) => Array.from({ length: 10 }, (_, shot) => `${index}-${shot}`)
  goOffline()
  await runner.start()
  for (const index of [0, 1, 2, 3]) await runner.addPhotos(index, ...namesAt(index).map(picture))
  await runner.submit()

  link.fault = () => (link.calls.filter(isUpload).length >= 17 ? "offline" : null)
  await wait(MINUTE)
  expect(runner.queueRow()).toMatchObject({ state: "waiting", photos: { sent: 16, total: 40 } })
  expect(onServer.visit().status).toBe("in_progress")

  link.calls.length = 0
  await goOnline()
  expect(link.calls.filter(isUpload)).toHaveLength(24)
  expect(runner.syncState()).toBe("synced")
  for (const index of [0, 1, 2, 3]) expect(await onServer.picturesAt(index)).toEqual(namesAt(index))
})

test.each(["wifi_login", 302, 401, 403, 404, 511] as const)(
  "a Wi-Fi login page (%s) is never taken for the server, and spends no retry",
  async (fault) => {
    const { phone, link, runner, onServer } = await setUpField()
    await runner.start()
    await runner.addPhotos(0, picture("removed"))
    await settle()

    link.fault = fault
    await runner.removePhoto(runner.photosAt(0)[0].id)
    await wait(2 * MINUTE)
    expect(runner.syncState()).toBe("pending")
    runner.answer(0, { value: "pass" })
    await runner.submit()
    await wait(2 * MINUTE)
    expect(runner.syncState()).toBe("pending")
    expect(phone.crashes.reports).toEqual([])

    link.fault = null
    await wait(MINUTE)
    expect(onServer.visit()).toMatchObject({ status: "completed", score: 100 })
    expect(await onServer.picturesAt(0)).toEqual([])
  },
)

test("a request that hangs is never shown as synced, and is given up and sent again", async () => {
  const { link, runner, onServer } = await setUpField()
  link.failNext("hang", isCall("POST", /submit/))
  await runner.start()
  await runner.submit()

  await wait(25 * SECOND)
  expect(runner.queueRow()).toMatchObject({ state: "sending" })
  await wait(10 * SECOND)
  expect(runner.syncState()).toBe("synced")
  expect(onServer.visit().status).toBe("completed")
})

test("a timeout that Android reports as a network error still spends a retry", async () => {
  const { link, runner } = await setUpField()
  link.fault = () => new Promise((fail) => setTimeout(fail, 30 * SECOND, "offline"))
  await runner.start()
  await wait(4 * MINUTE)

  expect(runner.queueRow().failure).toEqual({ code: "timeout", remedy: "retry" })
})

test.each([
  ["timeout", "timeout"],
  [408, "timeout"],
  [502, "server_error"],
  [new Problem("database_unavailable"), "database_unavailable"],
] as const)(
  "after five retries with backoff (%s), work has failed and is reported",
  async (fault, code) => {
    const { phone, link, runner, inspector } = await setUpField()
    const began = Date.now()
    const triedAt: number[] = []
    link.fault = () => {
      triedAt.push((Date.now() - began) / SECOND)
      return fault
    }
    await runner.start()
    await wait(2 * MINUTE)

    expect(triedAt).toEqual([0, 1, 3, 7, 15, 31])
    expect(runner.queueRow()).toMatchObject({ state: "failed", failure: { code, remedy: "retry" } })
    expect(phone.crashes.reports).toEqual([
      { code: `sync_${code}`, user: { id: inspector.id, role: "inspector" } },
    ])
  },
)

test.each([
  ["no tap at all", () => wait(5 * MINUTE)],
  ["Retry", ({ runner }) => runner.retry()],
  ["a reconnection", ({ phone }) => [false, true].forEach(phone.netinfoSays)],
  ["a launch", ({ phone }) => phone.restart()],
  ["a return to the foreground", ({ phone }) => phone.comeToForeground()],
])("work that used up its retries on one bar of signal syncs after %s", async (_name, trigger) => {
  const field = await setUpField()
  const { link, runner, onServer } = field
  link.fault = "timeout"
  await runner.start()
  await runner.addPhotos(0, picture("sink"))
  await runner.submit()
  await wait(MINUTE)
  expect(runner.syncState()).toBe("failed")
  expect(runner.shown().status).toBe("completed")

  link.fault = null
  await trigger(field)
  await settle()
  expect(runner.syncState()).toBe("synced")
  expect(await onServer.picturesAt(0)).toEqual(["sink"])
})

test.each([
  ["the foreground", ({ phone }) => phone.comeToForeground()],
  ["the timer", () => wait(20 * SECOND)],
  ["Retry", ({ runner }) => runner.retry()],
])("while netinfo wrongly stays offline, %s still syncs", async (_name, trigger) => {
  const field = await setUpField()
  const { link, runner, goOffline } = field
  goOffline()
  await runner.start()
  await settle()
  link.fault = null
  expect(runner.syncState()).toBe("pending")

  await trigger(field)
  await settle()
  expect(runner.syncState()).toBe("synced")
})

test("a visit goes in order: start, answers as one, photos four at a time and items, submit", async () => {
  const { link, runner, goOffline, goOnline } = await setUpField(optionalCriteria(150))
  goOffline()
  await runner.start()
  await runner.addPhotos(0, ...[1, 2, 3, 4, 5, 6].map(picture))
  await runner.raiseItem(0)
  for (let index = 0; index < 150; index++) runner.answer(index, { value: "fail" })
  for (let index = 0; index < 150; index++) runner.answer(index, { value: "pass" })
  await runner.submit()
  await wait(2 * SECOND)

  const uploading: number[] = []
  link.calls.length = 0
  link.latencyMs = 500
  link.beforeReply = () =>
    uploading.push(runner.photosAt(0).filter((photo) => photo.upload_state === "uploading").length)
  await goOnline()
  await wait(5 * SECOND)

  const writes = link.calls.filter(({ method }) => method !== "GET")
  const paths = writes.map(({ path }) => path.replace(`/${runner.id}`, ""))
  expect(paths.slice(0, 2)).toEqual(["/visits", "/visits/answers"])
  expect(paths.slice(2, -1).sort()).toEqual(["/action-items", ...Array(6).fill("/photos")])
  expect(paths.at(-1)).toBe("/visits/submit")
  expect(writes[1].body.answers).toHaveLength(150)
  expect(Math.max(...uploading)).toBe(4)
})

test("done online, a visit has one request left at Submit", async () => {
  const { link, runner, onServer } = await setUpField()
  await runner.start()
  await runner.addPhotos(0, picture("sink"))
  await wait(2 * SECOND)

  link.calls.length = 0
  runner.answer(1, { value: "pass" })
  await runner.submit()
  await settle()
  expect(link.calls).toHaveLength(1)
  expect(onServer.visit()).toMatchObject({ status: "completed", score: 100 })
})

test("an upload that always breaks the connection does not hold back other work", async () => {
  const { phone, link, runner, branch } = await setUpField()
  link.fault = (call) => (isUpload(call) ? "offline" : null)
  await runner.start()
  await runner.addPhotos(0, picture("sink"))
  const request = followUpScreen(phone, "request")
  await request.create({ branch })
  await wait(MINUTE)

  expect([runner.syncState(), request.syncState()]).toEqual(["pending", "synced"])
})
