import { signedInSchema } from "@jawla/domain"
import { expect } from "vitest"
import { send } from "../../support/api"
import { organizationBody, randomEmail, randomPassword } from "../../support/bodies"
import { outcome } from "../replies"
import type { ContractTest } from "../world"

export function accounts(test: ContractTest) {
  test("health and the state of sign-up need no token, and records do", async (world) => {
    const { anyone, target } = world
    expect(await outcome(anyone.attempt("GET", "/health"))).toBe("200")
    expect(await anyone.get("/auth/sign-up")).toEqual({ open: true })
    expect(await outcome(anyone.attempt("GET", "/visits"))).toBe("401 unauthenticated")
    const madeUp = send(target, { method: "GET", url: "/me", token: "made-up" })
    expect(await outcome(madeUp)).toBe("401 unauthenticated")
  })

  test("an organization is created only with the mailed code", async ({ anyone, target }) => {
    const form = organizationBody()
    expect(await outcome(anyone.attempt("POST", "/auth/sign-up", form))).toBe("202")
    const code = String(await target.codeFor(form.email))
    const wrong = { ...form, code: code.replace(/./, (digit) => (digit === "1" ? "2" : "1")) }
    expect(await outcome(anyone.attempt("POST", "/organizations", wrong))).toBe("401 wrong_code")

    const { profile } = signedInSchema.parse(await anyone.post("/organizations", { ...form, code }))
    expect(profile).toMatchObject({
      email: form.email,
      role: "operations",
      organization: { name: form.name, time_zone: form.time_zone },
    })
  })

  test("sign-in ignores the address's case and spaces", async ({ anyone, inspector }) => {
    const { email, password, profile } = inspector
    const reply = await anyone.post("/auth/sign-in", {
      email: ` ${email.toUpperCase()} `,
      password,
    })
    expect(signedInSchema.parse(reply).profile).toEqual(profile)
  })

  test("a wrong password and an unknown address are refused alike", async (world) => {
    const { anyone, inspector } = world
    for (const email of [inspector.email, randomEmail()]) {
      const reply = anyone.attempt("POST", "/auth/sign-in", { email, password: randomPassword() })
      expect(await outcome(reply)).toBe("401 wrong_credentials")
    }
  })

  test("a refresh can be repeated, until sign-out ends both tokens", async (world) => {
    const { anyone, target, manager } = world
    const { email, password } = manager
    const { refresh_token } = await anyone.post("/auth/sign-in", { email, password })
    await anyone.post("/auth/refresh", { refresh_token })
    const { access_token } = await anyone.post("/auth/refresh", { refresh_token })
    const readProfile = () =>
      outcome(send(target, { method: "GET", url: "/me", token: access_token }))
    const post = (url: string) => outcome(anyone.attempt("POST", url, { refresh_token }))
    expect(await readProfile()).toBe("200")

    expect(await post("/auth/sign-out")).toBe("204")
    expect(await post("/auth/sign-out")).toBe("204")
    expect(await readProfile()).toBe("401 unauthenticated")
    expect(await post("/auth/refresh")).toBe("401 unauthenticated")
  })

  test("a reset code works once, and ends earlier sign-ins", async ({ anyone, target, org }) => {
    const { email, api } = await org.addMember("inspector")
    for (const body of [{ email }, { email: randomEmail() }]) {
      expect(await outcome(anyone.attempt("POST", "/auth/request-code", body))).toBe("202")
    }
    const form = { email, code: await target.codeFor(email), password: randomPassword() }
    await anyone.post("/auth/set-password", form)

    expect(await outcome(anyone.attempt("POST", "/auth/set-password", form))).toBe("401 wrong_code")
    expect(await outcome(anyone.attempt("POST", "/auth/sign-in", form))).toBe("200")
    expect(await outcome(api.attempt("GET", "/me"))).toBe("401 unauthenticated")
  })

  test("a malformed body is refused with its fields named", async ({ anyone }) => {
    const form = { email: "nobody", code: "12", password: "short" }
    const { status, body } = await anyone.attempt("POST", "/auth/set-password", form)
    expect([status, body.code]).toEqual([400, "invalid_input"])
    expect(body.details.fields).toEqual({
      email: "not_an_email",
      code: "not_a_code:8",
      password: "too_short:10",
    })
  })
}
