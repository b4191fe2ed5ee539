import { walk } from "./frame/walk"

walk("branches", "operations", async ({ app, t, sample, stop }) => {
  await app.openArea("Branches")
  await app.find("radio", t("branches.sorts.lowest_score")).click()
  await stop("list")
  await app.row(sample.branches.olaya.code).click()
  await stop("detail")
  await app.tap(t("branches.deactivate.action"))
  await stop("deactivate")
  await app.dialog.tap(t("branches.deactivate.confirm"))
  await app.button(t("branches.reactivate.action")).scrollIntoViewIfNeeded()
  await stop("inactive")
  await app.tap(t("branches.edit"))
  await stop("edit")
})
