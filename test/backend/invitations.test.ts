import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest"
import { startBackend } from "../support/backend"
import { createApi } from "../support/api"
import { invitationBody, randomEmail, randomPassword } from "../support/bodies"
import { createOrganization } from "../support/organization"

let backend, inbox, visitor, operations
beforeAll(async () => {
  backend = await startBackend({ settings: { LOG_LEVEL: "silent" } })
  inbox = backend.inbox
  visitor = createApi(backend)
  operations = (await createOrganization(backend)).operations
})
afterAll(() => backend.close())

const invite = (form, by = operations) => by.api.attempt("POST", "/users/invite", form)

test("a repeated invitation makes one user and one mail", async () => {
  const form = invitationBody()
  const replies = await Promise.all([invite(form), invite(form), invite(form)])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201])
  expect(replies[0].body).toMatchObject({ ...form, invitation_pending: true })
  await inbox.nextMail(form.email)
  expect(inbox.unread).toEqual([])
})

test("an address is unique on the server, whatever its case or spaces", async () => {
  const { operations: rival } = await createOrganization(backend)
  const email = randomEmail()
  const replies = await Promise.all([
    invite(invitationBody({ email })),
    invite(invitationBody({ email: ` ${email.toUpperCase()} ` }), rival),
  ])
  expect(replies.map(({ body }) => body.code).sort()).toEqual(["duplicate_email", undefined])
})

test("an invitation can be sent again until it is accepted", async () => {
  const { id, email } = (await invite(invitationBody())).body
  await inbox.nextMail(email)
  await operations.api.post(`/users/${id}/invite`)

  const form = { email, code: await inbox.nextCode(email), password: randomPassword() }
  const { profile } = await visitor.post("/auth/set-password", form)
  expect(profile).toMatchObject({ id, invitation_pending: false })
  expect((await operations.api.attempt("POST", `/users/${id}/invite`)).status).toBe(409)
})

test("while mail is down every sender is told, and can send again afterwards", async () => {
  const form = invitationBody()
  const send = () =>
    Promise.all([
      invite(form),
      visitor.attempt("POST", "/auth/sign-up", { email: randomEmail(), locale: "ar" }),
      visitor.attempt("POST", "/auth/request-code", { email: operations.email }),
      visitor.attempt("POST", "/auth/request-code", { email: randomEmail() }),
    ])
  inbox.switches.down = true
  onTestFinished(() => (inbox.switches.down = false))
  for (let attempt = 0; attempt < 6; attempt++) {
    for (const reply of await send()) expect(reply.body.code).toBe("mail_unavailable")
  }
  expect((await operations.api.attempt("GET", `/users/${form.id}`)).status).toBe(404)

  inbox.switches.down = false
  expect((await send()).map(({ status }) => status)).toEqual([201, 202, 202, 202])
  expect(await inbox.nextCode(form.email)).toHaveLength(8)
})

describe("the mail", () => {
  test("is in the reader's language, not the sender's", async () => {
    const { email } = (await invite(invitationBody({ locale: "ar", role: "branch_manager" }))).body
    const mail = await inbox.nextMail(email)
    expect(mail.subject).toBe("دعوة للانضمام إلى \u2068Palm Kitchens\u2069 في جولة")
    expect(mail.text).toContain("مدير فرع")
    expect(mail.html).toContain('dir="rtl"')

    await visitor.post("/auth/request-code", { email })
    expect((await inbox.nextMail(email)).text).toMatch(/^[^a-z]+\n\d{8}\n[^a-z]+$/i)
  })

  test("keeps users' text as text", async () => {
    const { operations: sender } = await createOrganization(backend, {
      name: "Fish & Co\r\nBcc: other@example.com",
      display_name: "<b>Huda</b>\n\n12345678\n\n",
    })
    const { email } = (await invite(invitationBody(), sender)).body
    const mail = await inbox.nextMail(email)
    expect(mail.recipients).toEqual([email])
    expect(mail.headers.has("bcc")).toBe(false)
    expect(mail.subject).toBe("Join Fish & Co Bcc: other@example.com on Jawla")
    expect(mail.html).not.toContain("<b>")
    expect(mail.text).toContain("<b>Huda</b>")
    expect(mail.text.match(/^\d{8}$/gm)).toHaveLength(1)
  })
})
