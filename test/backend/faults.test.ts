import { randomUUID } from "node:crypto"
import { rename, rm, writeFile } from "node:fs/promises"
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest"
import { createApi } from "../support/api"
import { createSurroundings } from "../support/backend"
import { spawnBackend } from "../support/backend-process"
import { randomPassword } from "../support/bodies"
import { createOrganization } from "../support/organization"
import { drawPhoto, photoForm } from "../support/photos"
import { overHttp } from "../support/target"
import { addRecords, addStaff } from "./support/chain"
import { beginUpload } from "./support/half-upload"
import { startRelay } from "./support/relay"

let surroundings, relay, server, target, organization, staff, api, ids, jpeg

async function launch() {
  server = await spawnBackend({ ...surroundings.env, DATABASE_URL: relay.url })
  target = Object.assign(target ?? {}, overHttp(server.url, surroundings.inbox.nextCode))
}

beforeAll(async () => {
  surroundings = await createSurroundings()
  relay = await startRelay(surroundings.database.url)
  await launch()
  organization = await createOrganization(target)
  staff = await addStaff(organization)
  api = staff.inspector.api
  ids = await addRecords(organization, staff)
  jpeg = await drawPhoto()
})
afterEach(() => relay.revive())
afterAll(async () => {
  await server.stop("SIGKILL")
  relay.close()
  await surroundings.close()
})

const form = (id) => photoForm({ id, owner_type: "answer", owner_id: ids.answer }, jpeg)
const halfUpload = (id) => beginUpload(server.url, staff.inspector.tokens.access_token, form(id))
const unavailable = (what) => ({ status: 503, body: { code: `${what}_unavailable` } })

async function expectAbsentUntilSentAgain(id) {
  expect(await surroundings.database.query("select from photos where id = $1", [id])).toEqual([])
  await api.post("/photos", form(id))
  expect(await api.get(`/photos/${id}`)).toEqual(jpeg)
}

describe("when PostgreSQL dies", () => {
  test("the server says so, signs nobody out, and recovers by itself", async () => {
    const calls = () =>
      Promise.all([
        api.attempt("GET", "/health"),
        api.attempt("GET", "/visits"),
        api.attempt("POST", "/auth/refresh", staff.inspector.tokens),
        api.attempt("POST", "/auth/sign-in", staff.inspector),
      ])
    relay.kill()
    for (const reply of await calls()) expect(reply).toMatchObject(unavailable("database"))
    relay.revive()
    for (const reply of await calls()) expect(reply.status).toBe(200)
  })

  test("at the start of more transactions than there are connections, none stays taken", async () => {
    const edit = () => api.attempt("PATCH", `/action-items/${ids.item}`, { priority: "low" })
    for (let death = 0; death < 25; death++) {
      relay.killAt("begin")
      expect(await edit()).toMatchObject(unavailable("database"))
      relay.revive()
    }
    expect((await edit()).status).toBe(200)
  })

  test("in mid-upload, no photo is recorded without its file", async () => {
    const id = randomUUID()
    relay.killAt(id)
    expect(await api.attempt("POST", "/photos", form(id))).toMatchObject(unavailable("database"))
    relay.revive()
    await expectAbsentUntilSentAgain(id)
  })

  test("in mid-submit, no visit is left half-written", async () => {
    const { visit, answer, criterion } = await addRecords(organization, staff)
    const now = new Date().toISOString()
    const answers = [{ id: answer, criterion_id: criterion, value: "pass", updated_at: now }]
    const submit = () =>
      api.attempt("POST", `/visits/${visit}/submit`, { completed_at: now, answers })
    const before = await api.get(`/visits/${visit}`)

    relay.killAt("commit")
    expect(await submit()).toMatchObject(unavailable("database"))
    relay.revive()
    expect(await api.get(`/visits/${visit}`)).toEqual(before)
    expect((await submit()).body).toMatchObject({ status: "completed", score: 100 })
  })
})

test("an unusable photo folder is reported, and used again once it is back", async () => {
  const { photoDir } = surroundings
  const id = randomUUID()
  // A file in its place, since permissions do not stop a test that runs as root.
  await rename(photoDir, `${photoDir}-away`)
  await writeFile(photoDir, "")
  const replies = [
    await api.attempt("POST", "/photos", form(id)),
    await api.attempt("GET", `/photos/${ids.answerPhoto}`),
  ]
  await rm(photoDir)
  await rename(`${photoDir}-away`, photoDir)

  for (const reply of replies) expect(reply).toMatchObject(unavailable("storage"))
  await expectAbsentUntilSentAgain(id)
})

test("the log is JSON, and even of failures holds no token, password, code or typed text", async () => {
  const { email, password, tokens } = staff.inspector
  const observation = randomUUID()
  await api.post("/auth/request-code", { email })
  const reset = { email, code: await target.codeFor(email), password: randomPassword() }
  const sessions = await surroundings.database.query("select token from auth_sessions")
  const answer = { visit_id: ids.visit, criterion_id: ids.criterion, updated_at: new Date() }

  await api.get(`/users?q=${observation}`)
  for (const [fatalText, ...request] of [
    [observation, "PUT", `/answers/${ids.answer}`, { ...answer, observation }],
    ["auth_verifications", "POST", "/auth/set-password", reset],
    ["auth_sessions", "POST", "/auth/sign-in", { email, password }],
    ["auth_sessions", "POST", "/auth/refresh", tokens],
    ["auth_sessions", "POST", "/auth/sign-out", tokens],
  ]) {
    relay.killAt(fatalText)
    expect(await api.attempt(...request)).toMatchObject(unavailable("database"))
    relay.revive()
  }

  await vi.waitFor(() => expect(server.output()).toMatch(/"\/auth\/sign-out","status":503.*\n/))
  const log = server.output()
  for (const line of log.trim().split("\n")) expect(JSON.parse(line)).toHaveProperty("level")
  const secrets = [password, reset.password, reset.code, tokens.access_token, tokens.refresh_token]
  for (const secret of [...secrets, observation, ...sessions.map(({ token }) => token)]) {
    expect(log).not.toContain(secret)
  }
})

test("a server killed in mid-upload keeps every confirmed photo, and no part of the other", async () => {
  const [confirmed, broken] = [randomUUID(), randomUUID()]
  const upload = await halfUpload(broken)
  await api.post("/photos", form(confirmed))
  await server.stop("SIGKILL")
  expect(await upload.status).toBe("no reply")

  await launch()
  expect(await api.get(`/photos/${confirmed}`)).toEqual(jpeg)
  await expectAbsentUntilSentAgain(broken)
})

test("SIGTERM takes no new request, finishes the one under way, and exits", async () => {
  ;(await halfUpload(randomUUID())).abandon()
  const upload = await halfUpload(randomUUID())
  const exitCode = server.stop("SIGTERM")
  await vi.waitFor(
    () => expect(createApi(target).get("/health")).rejects.toThrow("ECONNREFUSED"),
    10_000,
  )

  upload.finish()
  expect(await upload.status).toBe(201)
  expect(await exitCode).toBe(0)
})
