import { randomBytes, randomUUID } from "node:crypto"
import { createClient, ok } from "./client"

/** Any server that speaks the API and lets its mailed codes be read. */
interface Target {
  url: string
  inbox: { nextCode(email: string): Promise<string> }
}

export const randomPassword = () => randomBytes(12).toString("base64url")
export const randomEmail = (name = "user") =>
  `${name}-${randomBytes(5).toString("hex")}@example.com`

function member(url: string, password: string, { profile, access_token, refresh_token }) {
  return { ...profile, password, access_token, refresh_token, ...createClient(url, access_token) }
}

/** Creates an organization through the API alone, and gives its first operations user. */
export async function foundOrganization({ url, inbox }: Target, fields = {}) {
  const visitor = createClient(url)
  const form = {
    email: randomEmail("operations"),
    password: randomPassword(),
    display_name: "Huda Salem",
    locale: "en",
    name: "Nakhla Restaurants",
    time_zone: "Asia/Riyadh",
    ...fields,
  }
  await ok(visitor.post("/auth/sign-up", { email: form.email, locale: form.locale }))
  const code = await inbox.nextCode(form.email)
  return member(url, form.password, await ok(visitor.post("/organizations", { ...form, code })))
}

/** Invites a person, who then sets a password and is signed in. */
export async function addUser({ url, inbox }: Target, operations, role: string, fields = {}) {
  const { email } = await ok(
    operations.post("/users/invite", {
      id: randomUUID(),
      email: randomEmail(role),
      display_name: "Sami Nasser",
      role,
      branch_ids: [],
      locale: "en",
      ...fields,
    }),
  )
  const form = { email, code: await inbox.nextCode(email), password: randomPassword() }
  return member(url, form.password, await ok(createClient(url).post("/auth/set-password", form)))
}

/** An organization with a signed-in user of each role, and nothing else. */
export async function createOrganization(target: Target, fields = {}) {
  const operations = await foundOrganization(target, fields)
  const [inspector, manager] = await Promise.all([
    addUser(target, operations, "inspector", { display_name: "Omar Khalid" }),
    addUser(target, operations, "branch_manager", { display_name: "Layla Hassan" }),
  ])
  return { operations, inspector, manager }
}
