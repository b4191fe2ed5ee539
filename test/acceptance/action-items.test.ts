import { randomUUID } from "node:crypto"
import { addDays, criteriaOf } from "@jawla/domain"
import type { Organization } from "../support/organization"
import { containing } from "./support/controls"
import { testPhotos } from "./support/photos"
import { expect, test } from "./support/test"

async function staffedBranch(org: Organization) {
  const manager = await org.addMember("branch_manager", { display_name: "Layla Hassan" })
  const branch = await org.addBranch({ manager_id: manager.id })
  const inspector = await org.addMember("inspector", { branch_ids: [branch.id] })
  const today = await org.today()
  const addItem = (title: string, dueIn: number, assignee = manager) =>
    org.operations.api.post("/action-items", {
      id: randomUUID(),
      branch_id: branch.id,
      title,
      priority: "medium",
      assignee_id: assignee.id,
      due_date: addDays(today, dueIn),
    })
  return { manager, branch, inspector, today, addItem }
}

test("an item raised offline from a criterion is prefilled, and the runner keeps its place", async ({
  org,
  launch,
}) => {
  const { manager, branch, inspector, today } = await staffedBranch(org)
  const text_en = "Chilled food is kept covered ".repeat(5).trim()
  const template = await org.addTemplate([[{}, {}, {}, {}, {}, { text_en }, {}]])
  const visit = await org.addVisit({ branch, template, inspector })
  await inspector.api.patch(`/visits/${visit.id}`, { status: "in_progress" })
  const app = await launch({ as: inspector })
  const { t } = app
  await app.openLink(`/visits/${visit.id}/run`)
  const group = app.find("group", text_en)
  const criterion = app.within(group)
  await criterion.find("radio", t("assessment.answers.fail")).click()
  await app.goOffline()
  await criterion.tap(t("assessment.addPhoto"))
  await app.supplyFiles(app.dialog.button(t("photos.takePhoto")), await testPhotos(1))

  await criterion.tap(t("assessment.raiseItem"))
  const title = `${"Chilled food is kept covered ".repeat(4).trim()}…`
  await expect(app.field(t("followUps.fields.title"))).toHaveValue(title)
  await expect(app.row(t("photos.position", { number: 1, total: 1 }))).toBeVisible()
  await app.find("radio", t("followUps.priorities.high")).click()
  await app.tap(t("common.save"))
  await expect(group).toBeInViewport()

  await app.goOnline()
  await expect
    .poll(async () => (await manager.api.get("/action-items")).items)
    .toMatchObject([
      {
        title,
        visit_id: visit.id,
        criterion_id: criteriaOf(template)[5]?.id,
        assignee_id: manager.id,
        due_date: addDays(today, 2),
      },
    ])
})

test("an item goes from its assignee to its creator and back, each with their own controls", async ({
  org,
  launch,
}) => {
  const { manager, addItem } = await staffedBranch(org)
  const item = await addItem("Replace the door seal", 3)
  const assignee = await launch({ as: manager })
  const { t } = assignee
  await assignee.openLink(`/action-items/${item.id}`)

  await assignee.button(t("followUps.moves.in_progress")).dblclick()
  await assignee.fill(t("followUps.timeline.comment"), "  Seal ordered <b>today</b> ")
  await assignee.tap(t("followUps.timeline.send"))
  await expect(assignee.field(t("followUps.timeline.comment"))).toHaveValue("")
  await assignee.tap(t("followUps.moves.done"))
  await expect
    .poll(() => manager.api.get(`/action-items/${item.id}`))
    .toMatchObject({ status: "done" })
  await expect(assignee.button(t("followUps.moves.verified"))).toBeHidden()
  await expect(assignee.button(t("common.edit"))).toBeHidden()

  const creator = await launch({ as: org.operations, size: "landscape" })
  await creator.row(t("home.counts.items_to_verify")).click()
  await creator.row(item.title).click()
  await creator.tap(t("followUps.moves.reopened"))
  await expect(creator.text(t("actionItems.empty.to_verify.title"))).toBeVisible()
  await expect(creator.find("listitem")).toContainText([
    "Huda Salem",
    containing("Layla Hassan", t("followUps.statuses.in_progress")),
    "Seal ordered <b>today</b>",
    containing("Layla Hassan", t("followUps.statuses.done")),
    containing("Huda Salem", t("followUps.statuses.reopened")),
  ])
})

test("the list follows Home's count, its tabs and its filters", async ({ org, launch }) => {
  const { manager, inspector, addItem } = await staffedBranch(org)
  await addItem("Item late", -2)
  const finished = await addItem("Item finished", -1)
  await addItem("Item of another", 2, inspector)
  await addItem("Item later", 20)
  for (const status of ["in_progress", "done"]) {
    await manager.api.patch(`/action-items/${finished.id}`, { status })
  }
  const app = await launch({ as: manager })
  const { t } = app
  const rows = app.button(/^Item /)
  async function filterBy(choice: string) {
    await app.tap(containing(t("common.filters")))
    await app.dialog.find("radio", choice).click()
    await app.dialog.tap(t("common.done"))
  }

  await app.row(t("home.counts.my_open_items")).click()
  await expect(rows).toHaveText([/^Item late.*Overdue/s, /^Item later/])
  await app.tap(containing(t("followUps.filters.outstanding")))
  await app.find("tab", t("actionItems.scopes.branch")).click()
  await expect(rows).toHaveCount(4)
  await filterBy(t("actionItems.dueFilters.overdue"))
  await expect(rows).toHaveText([/^Item late/])
  await filterBy(t("actionItems.dueFilters.week"))
  await expect(rows).toHaveText([/^Item of another/])
})

test("an edit checks its fields, and leaves alone what someone else changed meanwhile", async ({
  org,
  launch,
}) => {
  const { addItem } = await staffedBranch(org)
  const { api } = org.operations
  const path = `/action-items/${(await addItem("Mop the store", 3)).id}`
  const app = await launch({ as: org.operations })
  const { t } = app
  await app.openLink(path)
  await app.tap(t("common.edit"))

  await app.fill(t("followUps.fields.title"), "x".repeat(121))
  await app.tap(t("common.save"))
  await expect(app.text(t("validation.too_long", { count: 120 }))).toBeVisible()
  await api.patch(path, { priority: "high" })
  await app.fill(t("followUps.fields.title"), " Mop the dry store ")
  await app.tap(t("common.save"))

  await expect(app.find("heading", "Mop the dry store")).toBeVisible()
  await expect
    .poll(() => api.get(path))
    .toMatchObject({ title: "Mop the dry store", priority: "high" })
})
