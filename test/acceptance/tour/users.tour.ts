import { containing } from "../support/controls"
import { walk } from "./frame/walk"

walk("users", "operations", async ({ app, t, sample, stop }) => {
  await app.openArea("Users")
  await stop("list")
  await app.tap(t("common.filters"))
  await stop("filters")
  await app.dialog.tap(t("common.done"))

  await app.tap(t("users.invite.action"))
  await app.fill(t("users.fields.display_name"), "أحمد الزهراني")
  await app.fill(t("users.fields.email"), "ahmad@example.com")
  await app.tap(containing(`${t("users.fields.branches")}:`))
  await app.dialog.find("checkbox").nth(0).click()
  await app.dialog.find("checkbox").nth(2).click()
  await stop("branch-picker")
  await app.dialog.tap(t("common.done"))
  await stop("invite")
  await app.tap(t("users.invite.submit"))
  await app.fill(t("users.search"), "احمد الزهراني")
  await app.row("أحمد الزهراني").click()
  await stop("invited")

  await app.openLink(`/users/${sample.people.abdulrahman.id}`)
  await app.tap(t("users.deactivate.action"))
  await stop("deactivate")
  await app.dialog.tap(t("common.cancel"))
  await app.tap(t("users.edit"))
  await stop("edit")
})
