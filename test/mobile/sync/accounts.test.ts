import { profileSchema } from "@jawla/domain"
import { expect, test } from "vitest"
import { picture } from "../support/camera"
import { type Field, isCall, setUpField } from "../support/field"
import { DAY, MINUTE, settle, wait } from "../support/time"

const isRefresh = isCall("POST", /auth\/refresh/)

async function workOffline({ runner, goOffline }: Field) {
  goOffline()
  await runner.start()
  runner.answer(0, { value: "pass" })
  await runner.addPhotos(0, picture("sink"))
  await runner.submit()
}

test("a colleague on the same tablet sees and sends none of the unsent work, which waits for its owner", async () => {
  const field = await setUpField()
  const { phone, link, runner, org, inspector, server, onServer, goOnline } = field
  const colleague = await org.addMember("inspector")
  await workOffline(field)
  expect(phone.workspace.queue.counts().waiting).toBe(1)
  await phone.account.signOut()
  await goOnline()

  await phone.signIn(colleague)
  link.calls.length = 0
  await wait(6 * MINUTE)
  expect(phone.workspace.queue.counts().waiting).toBe(0)
  expect([runner.shown(), runner.answerAt(0).value, runner.photosAt(0)]).toEqual([
    undefined,
    null,
    [],
  ])
  expect(link.calls.filter(({ method }) => method !== "GET")).toEqual([])

  await phone.account.signOut()
  await phone.signIn(inspector)
  await settle()
  expect(onServer.visit()).toMatchObject({ status: "completed", score: 100 })
  expect([...server.store.photos.values()]).toMatchObject([{ created_by: inspector.id }])
})

test("a refresh that lands after its user has signed out changes nothing for the next user", async () => {
  const { phone, link, runner, org, server, onServer } = await setUpField()
  const colleague = await org.addMember("inspector")
  let release = () => {}
  link.beforeReply = (call) => isRefresh(call) && new Promise((done) => (release = done))
  server.expireTokens()
  await runner.start()
  await settle()
  await phone.account.signOut()
  await phone.signIn(colleague)

  release()
  await wait(MINUTE)
  expect(onServer.visit().status).toBe("scheduled")
  await phone.restart()
  expect(phone.session.profile.id).toBe(colleague.id)
})

test("a token that expired offline is renewed, even if the first reply to that is lost", async () => {
  const field = await setUpField()
  const { link, runner, server, goOnline } = field
  await workOffline(field)
  server.expireTokens()
  link.failNext("lost_reply", isRefresh)
  await goOnline()
  await wait(MINUTE)

  expect(link.calls.filter(isRefresh)).toHaveLength(2)
  expect(runner.syncState()).toBe("synced")
})

test("ten requests that get 401 at once share one refresh", async () => {
  const { phone, link, server, inspector } = await setUpField()
  server.expireTokens()
  const requests = Array.from({ length: 10 }, () => phone.workspace.api.get("/me", profileSchema))

  expect(await Promise.all(requests)).toMatchObject(Array(10).fill({ id: inspector.id }))
  expect(link.calls.filter(isRefresh)).toHaveLength(1)
})

test("a server fault during a refresh is not a sign-out", async () => {
  const { phone, link, runner, server } = await setUpField()
  server.expireTokens()
  link.fault = (call) => (isRefresh(call) ? 503 : null)
  await runner.start()
  await wait(MINUTE)

  expect(phone.session.status).toBe("signed_in")
  expect(runner.queueRow().failure).toEqual({ code: "server_error", remedy: "retry" })
})

test("a deactivated user is locked out at once, and loses nothing when reactivated", async () => {
  const field = await setUpField()
  const { phone, org, inspector, onServer, goOnline } = field
  const setActive = (active: boolean) =>
    org.operations.api.patch(`/users/${inspector.id}`, { active })
  await workOffline(field)
  await setActive(false)
  await goOnline()
  expect(phone.session).toEqual({ status: "signed_out", ended: true })
  await phone.restart()
  expect(phone.session.status).toBe("signed_out")

  await setActive(true)
  await phone.signIn(inspector)
  await settle()
  expect(onServer.visit()).toMatchObject({ status: "completed", score: 100 })
  expect(await onServer.picturesAt(0)).toEqual(["sink"])
})

test("months later the app starts offline, signed in, and can start a visit that it never opened", async () => {
  const { phone, runner, template, branch, inspector, goOffline } = await setUpField()
  goOffline()
  phone.clockError = 90 * DAY
  await phone.restart()

  await runner.start()
  expect(runner.shown().status).toBe("in_progress")
  expect(await phone.workspace.templates.load(template.id)).toEqual(template)
  expect(phone.workspace.directory.branches()).toMatchObject([{ id: branch.id }])
  expect(phone.workspace.directory.people().map(({ id }) => id)).toContain(inspector.id)
})

test("a locked keychain is not a sign-out", async () => {
  const { phone, runner } = await setUpField()
  phone.keychain.locked = true
  await phone.restart()
  await runner.start()
  await wait(MINUTE)
  expect(runner.syncState()).toBe("pending")

  phone.keychain.locked = false
  await wait(MINUTE)
  expect(runner.syncState()).toBe("synced")
})

test("tokens that outlive an uninstall sign nobody in", async () => {
  const { phone } = await setUpField()
  phone.kill()
  phone.storage.wipe()
  phone.files.documents.clear()
  await phone.restart()

  expect(phone.session).toEqual({ status: "signed_out", ended: false })
})

test("signing out ends the sign-in on the server too", async () => {
  const { phone, server } = await setUpField()
  const { refreshToken } = phone.keychain.tokens
  await phone.account.signOut()
  await settle()

  expect(phone.keychain.tokens).toBeNull()
  expect(server.store.sessions.has(refreshToken)).toBe(false)
})

test.each([
  [null, "wrong_credentials"],
  ["offline", "offline"],
  ["wifi_login", "offline"],
  [502, "server_error"],
] as const)("a sign-in that fails (%s) names the cause", async (fault, code) => {
  const { phone, link, inspector } = await setUpField()
  await phone.account.signOut()
  link.fault = fault

  await expect(phone.signIn({ ...inspector, password: "a wrong one" })).rejects.toMatchObject({
    code,
  })
  expect(phone.session.status).toBe("signed_out")
})
