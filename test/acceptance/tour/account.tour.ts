import { walk } from "./frame/walk"

walk("account", null, async ({ app, t, stop }) => {
  await stop("sign-in")
  await app.tap(t("account.reset.link"))
  await stop("forgot-password")
  await app.tap(t("common.back"))
  await app.tap(t("account.invitation.link"))
  await app.tap(t("account.setPassword"))
  await stop("invitation-faults")
  await app.tap(t("common.back"))
  await app.tap(t("account.organization.title"))
  await app.fill(t("account.email"), "founder@palm-kitchens.example")
  await app.tap(t("account.code.send"))
  await app.field(t("account.organization.name")).waitFor()
  await stop("create-organization")
})
