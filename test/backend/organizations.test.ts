import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest"
import { startBackend } from "../support/backend"
import { createApi } from "../support/api"
import { organizationBody, randomEmail } from "../support/bodies"
import { createOrganization } from "../support/organization"

async function signUp(backend, email = randomEmail()) {
  await createApi(backend).post("/auth/sign-up", { email, locale: "en" })
  return organizationBody({ email, code: await backend.codeFor(email) })
}

test("an empty server takes one organization, even when several ask at once", async () => {
  const backend = await startBackend({ settings: { ALLOW_NEW_ORGANIZATIONS: undefined } })
  onTestFinished(backend.close)
  const visitor = createApi(backend)
  expect(await visitor.get("/auth/sign-up")).toEqual({ open: true })

  const forms = await Promise.all([1, 2, 3, 4].map(() => signUp(backend)))
  const replies = await Promise.all(
    forms.map((form) => visitor.attempt("POST", "/organizations", form)),
  )

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403])
  expect(await backend.database.query("select id from organizations")).toHaveLength(1)
  expect(await visitor.get("/auth/sign-up")).toEqual({ open: false })
  const late = await visitor.attempt("POST", "/auth/sign-up", {
    email: randomEmail(),
    locale: "en",
  })
  expect(late.body.code).toBe("sign_up_closed")
  expect(backend.inbox.unread).toEqual([])
})

describe("a server that allows new organizations", () => {
  let backend, visitor
  beforeAll(async () => {
    backend = await startBackend()
    visitor = createApi(backend)
  })
  afterAll(() => backend.close())

  test("signs the founder in as operations, with the right code only", async () => {
    const form = await signUp(backend)
    const { code } = await signUp(backend)
    expect((await visitor.attempt("POST", "/organizations", { ...form, code })).body.code).toBe(
      "wrong_code",
    )

    const { profile } = await visitor.post("/organizations", form)
    expect(profile).toMatchObject({
      role: "operations",
      invitation_pending: false,
      organization: { name: form.name, time_zone: "Asia/Riyadh" },
    })
    expect((await visitor.attempt("POST", "/auth/sign-in", form)).status).toBe(200)
    expect((await visitor.attempt("POST", "/organizations", form)).body.code).toBe("wrong_code")
  })

  test("names a bad field without spending the code", async () => {
    const form = await signUp(backend)
    const refusal = await visitor.attempt("POST", "/organizations", {
      ...form,
      time_zone: "Asia/Olaya",
      name: " ",
    })
    expect(refusal.body.details.fields).toEqual({ time_zone: "invalid", name: "required" })
    expect((await visitor.attempt("POST", "/organizations", form)).status).toBe(200)
  })

  test("tells only its owner that an address has an account, and leaves that account alone", async () => {
    const { operations: founder } = await createOrganization(backend)
    const form = await signUp(backend, founder.email)

    expect((await visitor.attempt("POST", "/auth/set-password", form)).body.code).toBe("wrong_code")
    expect((await visitor.attempt("POST", "/organizations", form)).body.code).toBe(
      "duplicate_email",
    )
    expect((await visitor.attempt("POST", "/auth/sign-in", form)).status).toBe(401)
    expect((await founder.api.attempt("GET", "/me")).body.org_id).toBe(founder.profile.org_id)
  })
})
