import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest"
import { startBackend } from "../support/backend"
import { createApi, send } from "../support/api"
import { randomEmail, randomPassword } from "../support/bodies"
import { createOrganization } from "../support/organization"

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE

let backend, visitor, organization, operations
beforeAll(async () => {
  backend = await startBackend()
  visitor = createApi(backend)
  organization = await createOrganization(backend)
  operations = organization.operations
})
afterEach(() => vi.useRealTimers())
afterAll(() => backend.close())

const newUser = () => organization.addMember("inspector")
const signIn = ({ email, password }) =>
  visitor.attempt("POST", "/auth/sign-in", { email, password })
const refresh = ({ refresh_token }) => visitor.attempt("POST", "/auth/refresh", { refresh_token })
const statusWith = async (token) =>
  (await send(backend, { method: "GET", url: "/me", token })).status
const setPassword = (email, code, password = randomPassword()) =>
  visitor.attempt("POST", "/auth/set-password", { email, code, password })
const wait = (milliseconds) => vi.setSystemTime(Date.now() + milliseconds)
const otherThan = (code) => `${(Number(code[0]) + 1) % 10}${code.slice(1)}`

async function requestCode(email) {
  await visitor.post("/auth/request-code", { email })
  return backend.inbox.nextCode(email)
}

describe("signing in", () => {
  test("takes an address in any case, with stray spaces and marks", async () => {
    const email = ` \u200f${operations.email.toUpperCase()} `
    expect((await signIn({ ...operations, email })).body.profile.id).toBe(operations.id)
  })

  test("answers a wrong password and an unknown address alike", async () => {
    const wrong = await signIn({ ...operations, password: randomPassword() })
    const unknown = await signIn({ ...operations, email: randomEmail() })
    expect(wrong).toMatchObject({ status: 401, body: { code: "wrong_credentials" } })
    expect(unknown).toMatchObject({ status: 401, body: wrong.body })
  })

  test("a sign-out ends that device's sign-in at once, and no other", async () => {
    const tablet = (await signIn(operations)).body
    const signOut = () =>
      visitor.attempt("POST", "/auth/sign-out", { refresh_token: tablet.refresh_token })
    expect((await signOut()).status).toBe(204)
    expect((await signOut()).status).toBe(204)
    expect(await statusWith(tablet.access_token)).toBe(401)
    expect((await refresh(tablet)).status).toBe(401)
    expect(await statusWith(operations.tokens.access_token)).toBe(200)
  })
})

describe("tokens", () => {
  test("an expired access token is replaced by a refresh, which can be repeated", async () => {
    wait(16 * MINUTE)
    expect(await statusWith(operations.tokens.access_token)).toBe(401)
    expect((await refresh(operations.tokens)).status).toBe(200)
    expect(await statusWith((await refresh(operations.tokens)).body.access_token)).toBe(200)
  })

  test("a sign-in lasts 60 days from its last use", async () => {
    const phone = (await signIn(operations)).body
    for (const [days, status] of [
      [59, 200],
      [59, 200],
      [61, 401],
    ]) {
      wait(days * DAY)
      expect((await refresh(phone)).status).toBe(status)
    }
  })

  test("neither kind passes for the other, and nothing in the database passes for either", async () => {
    const [{ id, token }] = await backend.database.query("select id, token from auth_sessions")
    for (const stored of [id, token, operations.tokens.refresh_token]) {
      expect(await statusWith(stored)).toBe(401)
    }
    for (const refresh_token of [id, token, operations.tokens.access_token]) {
      expect((await refresh({ refresh_token })).status).toBe(401)
    }
  })
})

describe("setting a password", () => {
  test("ends the old password and every sign-in, also those under way", async () => {
    const user = await newUser()
    const code = await requestCode(user.email)
    const password = randomPassword()
    const [early, reset] = await Promise.all([
      signIn(user),
      setPassword(user.email, code, password),
    ])

    expect(await statusWith(reset.body.access_token)).toBe(200)
    expect(await statusWith(early.body.access_token)).toBe(401)
    expect(await statusWith(user.tokens.access_token)).toBe(401)
    expect((await refresh(user.tokens)).status).toBe(401)
    expect((await signIn(user)).status).toBe(401)
    expect((await signIn({ ...user, password })).status).toBe(200)
  })

  test("takes 10 to 128 characters of any kind", async () => {
    const { email } = await newUser()
    const code = await requestCode(email)
    const faultOf = async (password) =>
      (await setPassword(email, code, password)).body.details.fields
    expect(await faultOf("🌴".repeat(9))).toEqual({ password: "too_short:10" })
    expect(await faultOf("ج".repeat(129))).toEqual({ password: "too_long:128" })
    expect((await setPassword(email, code, "🌴".repeat(128))).status).toBe(200)
  })
})

describe("a code", () => {
  test("is stored hashed, may be typed in Arabic digits, and works once", async () => {
    const { email } = await newUser()
    const code = await requestCode(email)
    const stored = await backend.database.query("select value from auth_verifications")
    expect(JSON.stringify(stored)).not.toContain(code)

    const typed = code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit])
    const replies = await Promise.all([setPassword(email, typed), setPassword(email, typed)])
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401])
  })

  test.each([
    [4, 200],
    [5, 401],
  ])("after %i wrong tries at once gets %i", async (length, status) => {
    const { email } = await newUser()
    const code = await requestCode(email)
    await Promise.all(Array.from({ length }, () => setPassword(email, otherThan(code))))
    expect((await setPassword(email, code)).status).toBe(status)
  })

  test("dies after an hour, or when a new one is asked for", async () => {
    const { email } = await newUser()
    const [replaced, expired] = [await requestCode(email), await requestCode(email)]
    expect((await setPassword(email, replaced)).body.code).toBe("wrong_code")
    wait(61 * MINUTE)
    expect((await setPassword(email, expired)).body.code).toBe("wrong_code")
    expect((await setPassword(email, await requestCode(email))).status).toBe(200)
  })

  test("is promised to an unknown address as to a known one, but not mailed", async () => {
    const email = randomEmail()
    const unknown = await visitor.attempt("POST", "/auth/request-code", { email })
    const known = await visitor.attempt("POST", "/auth/request-code", { email: operations.email })
    expect([unknown.status, unknown.body]).toEqual([202, known.body])
    const code = await backend.inbox.nextCode(operations.email)
    expect(backend.inbox.unread).toEqual([])
    expect((await setPassword(email, code)).body.code).toBe("wrong_code")
  })
})
