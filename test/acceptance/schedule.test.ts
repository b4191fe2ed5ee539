import { addDays } from "@jawla/domain"
import { planVisit } from "./support/planned-visit"
import { expect, test } from "./support/test"

test("operations manage a visit", async ({ org, launch }) => {
  const { branch, visit, readVisit } = await planVisit(org, [[{ required: false }]])
  const zaid = await org.addMember("inspector", { display_name: "Zaid", branch_ids: [branch.id] })
  const app = await launch({ as: org.operations })
  const { t } = app

  await test.step("it is moved, reassigned, cancelled, found and restored", async () => {
    await app.openArea("Visits")
    await app.row("Olaya").click()

    await app.tap(t("visits.edit"))
    await app.picker(t("visits.fields.inspector")).click()
    await expect(app.dialog.find("radio")).toHaveText([/Zaid.*At this branch/, /Omar/])
    await app.dialog.find("radio").first().click()
    await app.picker(t("visits.fields.plannedDate")).click()
    await app.dialog.tap(t("common.tomorrow"))
    await org.operations.api.patch(`/visits/${visit.id}`, { notes: "A colleague's note" })
    await app.tap(t("common.save"))

    await app.tap(t("visits.cancel.action"))
    await app.dialog.tap(t("visits.cancel.action"))
    await app.tap(t("common.back"))
    await expect(app.text(t("visits.empty.upcoming"))).toBeVisible()
    await app.tap(t("common.filters"))
    await app.dialog.find("switch", t("visits.filters.cancelled")).click()
    await app.dialog.tap(t("common.done"))
    await app.row("Olaya", "Tomorrow", "Zaid").click()
    await app.tap(t("visits.restore.action"))

    await expect(app.button(t("visits.cancel.action"))).toBeVisible()
    expect(await readVisit()).toMatchObject({
      status: "scheduled",
      inspector_id: zaid.id,
      planned_date: addDays(visit.planned_date, 1),
      notes: "A colleague's note",
    })
  })

  await test.step("once it is completed, only its notes can be changed", async () => {
    await zaid.api.patch(`/visits/${visit.id}`, { status: "in_progress" })
    await zaid.api.post(`/visits/${visit.id}/submit`, { completed_at: new Date() })
    await app.tap(t("visits.cancel.action"))
    await app.dialog.tap(t("visits.cancel.action"))
    await expect(app.text(t("errors.status_changed"))).toBeVisible()

    await app.tap(t("visits.editNotes"))
    await app.fill(t("visits.fields.notes"), "Seen by the area manager")
    await expect(app.picker(t("visits.fields.inspector"))).toBeHidden()
    await expect(app.picker(t("visits.fields.plannedDate"))).toBeHidden()
    await app.tap(t("common.save"))

    await expect(app.button(t("common.save"))).toBeHidden()
    await expect(app.text("Seen by the area manager")).toBeVisible()
  })

  await test.step("the next one is in view once scheduled, from whichever tab", async () => {
    await app.tap(t("common.back"))
    await app.find("tab", t("visits.tabs.completed")).click()
    await app.tap(t("visits.schedule.action"))
    await app.pick(t("visits.fields.branch"), "Olaya")
    await app.pick(t("visits.fields.template"), "Food safety")
    await app.pick(t("visits.fields.inspector"), "Zaid")
    await app.picker(t("visits.fields.plannedDate")).click()
    await app.dialog.tap(t("common.tomorrow"))
    await app.save(t("visits.schedule.submit"))

    await expect(app.row("Olaya", "Tomorrow", t("visits.statuses.scheduled"))).toBeVisible()
  })
})

test("a branch manager can neither plan nor start a visit", async ({ org, launch }) => {
  const { manager } = await planVisit(org)
  const app = await launch({ as: manager, size: "tablet" })
  const { t } = app
  await app.openArea("Visits")
  await app.row("Olaya").click()

  await expect(app.text(t("visits.checklist"))).toBeVisible()
  for (const control of ["start", "edit", "cancel.action", "schedule.action"]) {
    await expect(app.button(t(`visits.${control}`))).toBeHidden()
  }
  await app.openLink("/visit-form")
  await expect(app.text(t("errors.forbidden"))).toBeVisible()
})
