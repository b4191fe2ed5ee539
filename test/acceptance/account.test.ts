import { invitationBody, randomPassword } from "../support/bodies"
import { expect, test } from "./support/test"

test("a wrong password and an unreachable server are each explained, and nothing typed is lost", async ({
  org,
  launch,
}) => {
  const app = await launch({ locale: "ar" })
  const { t } = app
  await app.fill(t("account.email"), ` ${org.operations.email.toUpperCase()}`)
  await app.fill(t("account.password"), "not the password")
  await app.tap(t("account.signIn.title"))
  await expect(app.find("alert")).toContainText(t("errors.wrong_credentials"))

  await app.fill(t("account.password"), org.operations.password)
  await app.goOffline()
  await app.tap(t("account.signIn.title"))
  await expect(app.find("alert")).toContainText(t("errors.offline"))

  await app.goOnline()
  await app.field(t("account.password")).press("Enter")
  // Nobody chose Arabic on this device, so the profile's English takes over.
  await expect(app.find("heading", "Home")).toBeVisible()
})

test("a language chosen before sign-in keeps the form, but never its password, and goes to the profile", async ({
  org,
  launch,
  backend,
}) => {
  const { id, email } = await org.operations.api.post(
    "/users/invite",
    invitationBody({ locale: "ar" }),
  )
  const app = await launch({ locale: "ar" })
  const { t } = app
  const code = app.format.number(await backend.inbox.nextCode(email))
  const password = randomPassword()
  await app.tap(t("account.invitation.link"))
  await app.fill(t("account.code.label"), code)
  await app.fill(t("account.email"), email)
  await app.fill(t("account.newPassword"), password)

  await app.chooseLanguage("en")
  await expect(app.field("Code")).toHaveValue(code)
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(password)
  // A phone reloads here.
  await app.restart()
  await expect(app.field("Code")).toHaveValue(code)

  await app.fill("New password", password)
  await app.tap("Set password and sign in")
  await expect(app.find("heading", "Home")).toBeVisible()
  await expect.poll(() => org.operations.api.get(`/users/${id}`)).toMatchObject({ locale: "en" })

  await app.openLink("/settings")
  await app.tap("Sign out")
  await app.dialog.tap("Sign out")
  await expect(app.find("heading", "Sign in")).toBeVisible()
  await expect(app.field("E-mail")).toHaveValue("")
})

test("a forgotten password is replaced with the newest mailed code", async ({
  org,
  launch,
  backend,
}) => {
  const { email } = org.operations
  const app = await launch()
  const { t } = app
  await app.fill(t("account.email"), email)
  await app.tap(t("account.reset.link"))
  await app.tap(t("account.code.send"))
  await app.fill(t("account.code.label"), await backend.inbox.nextCode(email))
  await app.fill(t("account.newPassword"), randomPassword())
  await app.tap(t("account.code.sendAgain"))
  const newest = await backend.inbox.nextCode(email)
  await app.tap(t("account.setPassword"))
  await expect(app.find("alert")).toContainText(t("errors.wrong_code"))

  await app.fill(t("account.code.label"), newest)
  await app.tap(t("account.setPassword"))
  await expect(app.text(t("home.noVisits.title"))).toBeVisible()
})
