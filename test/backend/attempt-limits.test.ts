import { afterAll, beforeAll, expect, test } from "vitest"
import { takeTurns } from "../../apps/backend/src/auth/turns"
import { createSurroundings, startServerIn } from "../support/backend"
import { randomEmail, randomPassword } from "../support/bodies"
import { createOrganization } from "../support/organization"
import { overHttp } from "../support/target"

const OFFICE = "203.0.113.7"
const HOME = "198.51.100.9"

// Two servers on one database: one is told that a proxy stands before it, the other is not.
let surroundings, proxied, direct, organization, operations
beforeAll(async () => {
  surroundings = await createSurroundings()
  proxied = await startServerIn({ ...surroundings.env, TRUSTED_PROXIES: "127.0.0.1" })
  direct = await startServerIn(surroundings.env)
  organization = await createOrganization(overHttp(direct.url, surroundings.inbox.nextCode))
  operations = organization.operations
})
afterAll(async () => {
  await Promise.all([proxied.close(), direct.close()])
  await surroundings.close()
})

const newUser = () => organization.addMember("inspector")
const post = (path, body, from, server = proxied) =>
  fetch(server.url + path, {
    method: "POST",
    headers: { "content-type": "application/json", "x-forwarded-for": from },
    body: JSON.stringify(body),
  })
const signIn = ({ email, password }, from, server?) =>
  post("/auth/sign-in", { email, password }, from, server)
const guess = ({ email }, from, server?) =>
  signIn({ email, password: randomPassword() }, from, server)

/** Stands for many earlier attempts, each of which would cost a password hash or a mail. */
const setCount = (key, points) =>
  surroundings.database.query("update attempts set points = $2 where key = $1", [key, points])

async function tally(length, request) {
  const counts = {}
  const replies = await Promise.all(Array.from({ length }, (_, index) => request(index)))
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1
  return counts
}

test("ten wrong passwords lock one account at one network address, until it is reset", async () => {
  const user = await newUser()
  expect(await tally(14, () => guess(user, OFFICE))).toEqual({ 401: 10, 429: 4 })

  const locked = await signIn(user, OFFICE)
  expect((await locked.json()).code).toBe("too_many_attempts")
  expect(Math.round(locked.headers.get("retry-after") / 300)).toBe(3)
  expect((await signIn(user, `${HOME}, ${OFFICE}`)).status).toBe(429)
  expect((await signIn(user, HOME)).status).toBe(200)
  expect((await signIn(operations, OFFICE)).status).toBe(200)

  expect((await post("/auth/request-code", { email: user.email }, OFFICE)).status).toBe(202)
  const code = await surroundings.inbox.nextCode(user.email)
  const form = { email: user.email, code, password: randomPassword() }
  expect((await post("/auth/set-password", form, OFFICE)).status).toBe(200)
})

test("right passwords are never counted, however many come at once", async () => {
  expect(await tally(12, () => signIn(operations, OFFICE))).toEqual({ 200: 12 })
})

test("servers share their counts, and believe no forwarded address unless told to", async () => {
  const nobody = { email: randomEmail() }
  const counts = await tally(11, (index) => guess(nobody, `192.0.2.${index}`, direct))
  expect(counts).toEqual({ 401: 10, 429: 1 })
  expect((await guess(nobody, "127.0.0.1", proxied)).status).toBe(429)
})

test("guesses from many network addresses meet the account's own cap of 60", async () => {
  const user = await newUser()
  await guess(user, OFFICE)
  await setCount(`password:account:${user.email}`, 58)
  expect(await tally(4, (index) => guess(user, `192.0.2.${index}`))).toEqual({ 401: 2, 429: 2 })
})

test("one network address gets 300 wrong passwords over all accounts; right ones are free", async () => {
  const from = "192.0.2.200"
  const spray = () => guess({ email: randomEmail() }, from)
  await spray()
  await setCount(`password:source:${from}`, 298)
  expect(await tally(3, () => signIn(operations, from))).toEqual({ 200: 3 })
  expect(await tally(4, spray)).toEqual({ 401: 2, 429: 2 })
  expect((await signIn(operations, HOME)).status).toBe(200)
})

test("one network address cannot have codes mailed to endless people", async () => {
  const from = "192.0.2.201"
  const signUp = () => post("/auth/sign-up", { email: randomEmail(), locale: "en" }, from)
  await signUp()
  await setCount(`mail:source:${from}`, 199)
  expect(await tally(3, signUp)).toEqual({ 202: 1, 429: 2 })
})

test("a full line of sign-ins refuses more at once, and holds up no other", async () => {
  const inTurn = takeTurns()
  let release
  const held = new Promise((resolve) => (release = resolve))
  const waiting = Array.from({ length: 100 }, () => inTurn(OFFICE, () => held))

  await expect(inTurn(OFFICE, async () => "in")).rejects.toMatchObject({ status: 429 })
  expect(await inTurn(HOME, async () => "in")).toBe("in")
  release()
  await Promise.all(waiting)
  expect(await inTurn(OFFICE, async () => "in")).toBe("in")
})

test("mails to one address are limited, whether or not it has an account", async () => {
  for (const [path, email] of [
    ["/auth/request-code", operations.email],
    ["/auth/request-code", randomEmail()],
    ["/auth/sign-up", randomEmail()],
  ]) {
    const counts = await tally(7, () => post(path, { email, locale: "en" }, OFFICE))
    expect(counts).toEqual({ 202: 5, 429: 2 })
  }
})

test("wrong codes are limited", async () => {
  const form = { email: randomEmail(), code: "1".repeat(8), password: randomPassword() }
  const counts = await tally(32, () => post("/auth/set-password", form, OFFICE))
  expect(counts).toEqual({ 401: 30, 429: 2 })
})
