import { afterAll, beforeAll, expect, test } from "vitest"
import { startBackend } from "../support/backend"

const ALLOWED = "https://app.example.com"

let backend
beforeAll(
  async () => (backend = await startBackend({ settings: { ALLOWED_ORIGINS: `${ALLOWED}/` } })),
)
afterAll(() => backend.close())

test.each([
  [ALLOWED, ALLOWED],
  [`${ALLOWED}.example.org`, null],
  ["null", null],
])("the origin %s is answered with %s, on refusals too", async (origin, allowed) => {
  for (const method of ["OPTIONS", "PATCH"]) {
    const headers = { origin, "access-control-request-method": "PATCH" }
    const reply = await fetch(`${backend.url}/me`, { method, headers })
    expect(reply.headers.get("access-control-allow-origin")).toBe(allowed)
  }
})

test.each([
  ["/nowhere", "application/json", "{}", "not_found"],
  ["/users/%E0%A4%A/invite", "application/json", "{}", "invalid_input"],
  ["/auth/sign-in", "application/json", '{"email":', "invalid_input"],
  ["/auth/sign-in", "application/json", "", "invalid_input"],
  ["/auth/sign-out", "text/plain", '{"refresh_token":"x"}', "invalid_input"],
])("POST %s of %s %j is refused in the API's own form", async (path, type, body, code) => {
  const reply = await fetch(backend.url + path, {
    method: "POST",
    headers: { "content-type": type },
    body,
  })
  expect(await reply.json()).toMatchObject({ code, message: expect.any(String) })
})

test.each([
  ["not valid JSON", "application/json", '{"refresh_token":"x",}'],
  ["Content-Type", "text/plain", '{"refresh_token":"x"}'],
  ["not UTF-8", "application/json", Buffer.from('{"refresh_token":"é"}', "latin1")],
])("a body that cannot be read is refused with the reason: %s", async (reason, type, body) => {
  const headers = { "content-type": type }
  const reply = await fetch(`${backend.url}/auth/sign-out`, { method: "POST", headers, body })
  expect(reply.status).toBe(400)
  expect((await reply.json()).details.reason).toContain(reason)
})

test("the OpenAPI description gives a route's fields, limits, replies and need of a token", async () => {
  const { paths, components } = await (await fetch(`${backend.url}/openapi.json`)).json()
  const { requestBody, responses, security } = paths["/users/invite"].post
  const schemaOf = ({ content }) => content["application/json"].schema

  expect(schemaOf(requestBody).properties.display_name).toMatchObject({
    minLength: 1,
    maxLength: 120,
  })
  expect(schemaOf(responses[201]).required).toContain("invitation_pending")
  expect(schemaOf(responses.default).$ref).toBe("#/components/schemas/Problem")
  expect(components.schemas.Problem.properties.code.enum).toContain("duplicate_email")
  expect(security).toEqual([{ accessToken: [] }])
  expect(paths["/auth/sign-in"].post.security).toEqual([])
})
