import { containing } from "../support/controls"
import { walk } from "./frame/walk"

walk("visits", "operations", async ({ app, t, sample, stop }) => {
  await app.openArea("Visits")
  await stop("list")
  await app.tap(t("common.filters"))
  await app.pick(t("branches.one"), app.format.localized(sample.branches.olaya, "name"))
  await stop("filters")
  await app.dialog.tap(t("common.done"))
  await app.find("tab", t("visits.tabs.completed")).click()
  await stop("completed-of-branch")

  await app.openLink(`/visits?selected=${sample.visits.today.id}`)
  await stop("scheduled")
  await app.tap(t("visits.cancel.action"))
  await stop("cancel")
  await app.dialog.tap(t("visits.cancel.action"))
  await app.button(t("visits.restore.action")).waitFor()
  await stop("cancelled")

  await app.openLink(`/visit-form?id=${sample.visits.overdue.id}`)
  await stop("edit")
  await app.openArea("Visits")
  await app.tap(t("visits.schedule.action"))
  await app.pick(t("visits.fields.branch"), app.format.localized(sample.branches.airport, "name"))
  await app.tap(containing(`${t("visits.fields.template")}:`))
  await stop("template-picker")
  await app.dialog.find("radio").first().click()
  await app.tap(containing(`${t("visits.fields.inspector")}:`))
  await stop("person-picker")
  await app.dialog.tap(t("common.close"))
  await app.tap(t("visits.schedule.submit"))
  await stop("schedule")
})

walk("own visits", "inspector", async ({ app, sample, stop }) => {
  await app.openLink(`/visits?tab=in_progress&selected=${sample.visits.inProgress.id}`)
  await stop("in-progress")
  await app.openLink(`/branches?selected=${sample.branches.airport.id}`)
  await stop("own-scores")
})
