import { walk } from "./frame/walk"

walk("action items", "inspector", async ({ app, t, sample, stop }) => {
  const { open, done } = sample.items

  await app.openArea("ActionItems")
  await stop("list")
  await app.tap(t("common.filters"))
  await app.dialog.find("radio", t("actionItems.dueFilters.overdue")).click()
  await stop("filters")
  await app.dialog.tap(t("common.done"))
  await app.find("tab", t("actionItems.scopes.to_verify")).click()
  await stop("no-matches")

  await app.tap(t("common.clearFilters"))
  await app.row(done.title).first().click()
  await stop("to-verify")
  await app.button(t("followUps.timeline.send")).scrollIntoViewIfNeeded()
  await stop("timeline")
  await app.tap(t("followUps.moves.verified"))
  await stop("verify")
  await app.dialog.tap(t("common.cancel"))

  await app.openLink(`/action-items/${open.id}`)
  await stop("detail")
  await app.tap(t("common.edit"))
  await stop("edit")
  await app.tap(t("common.back"))

  await app.tap(t("actionItems.openVisit"))
  await app.button(t("assessment.raiseItem")).first().click()
  await stop("raise")
})
