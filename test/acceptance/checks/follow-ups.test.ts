import { randomUUID } from "node:crypto"
import { addDays } from "@jawla/domain"
import { finishItem, openItems, raiseItem, verifyItem } from "../flows/action-items"
import { answer, expectDrawn, startVisit, thumbnail } from "../flows/inspection"
import { expectAllSynced } from "../flows/sync"
import { testPhotos } from "../support/photos"
import { planVisit } from "../support/planned-visit"
import { expect, test } from "../support/test"

test("check 6: an item raised on a failed criterion is under its assignee's Mine", async ({
  org,
  launch,
}) => {
  const { inspector, branch, criteria } = await planVisit(org, [[{ text_en: "Floors are dry" }]])
  const app = await launch({ as: inspector })
  await startVisit(app, branch)
  await answer(app, criteria[0], "fail")
  await raiseItem(app, criteria[0], org.operations.profile.display_name)
  await expectAllSynced(app)

  const assignee = await launch({ as: org.operations })
  await openItems(assignee, "mine")
  await expect(assignee.row("Floors are dry")).toBeVisible()
  const { items } = await org.operations.api.get("/action-items")
  expect(items).toMatchObject([
    { criterion_id: criteria[0].id, due_date: addDays(await org.today(), 1) },
  ])
})

test("check 7: an item that is done and then verified leaves the overdue list", async ({
  org,
  launch,
}) => {
  const { manager, branch } = await planVisit(org)
  const { id, title } = await org.operations.api.post("/action-items", {
    id: randomUUID(),
    title: "Clear the drain",
    branch_id: branch.id,
    assignee_id: manager.id,
    due_date: addDays(await org.today(), -2),
    priority: "high",
  })
  const creator = await launch({ as: org.operations })
  const { t } = creator
  async function openOverdueList() {
    await openItems(creator, "all")
    await creator.tap(t("common.filters"))
    await creator.dialog.find("radio", t("actionItems.dueFilters.overdue")).click()
    await creator.dialog.tap(t("common.done"))
  }
  await openOverdueList()
  await expect(creator.row(title)).toContainText(t("followUps.overdue"))

  const assignee = await launch({ as: manager })
  await openItems(assignee, "mine")
  await assignee.row(title).click()
  await finishItem(assignee)
  await expectAllSynced(assignee)

  await openItems(creator, "to_verify")
  await creator.row(title).click()
  await verifyItem(creator)
  await expect(creator.text(t("followUps.statuses.verified")).first()).toBeVisible()
  await openOverdueList()
  await expect(creator.text(t("common.noMatches.title"))).toBeVisible()
  await expect
    .poll(() => manager.api.get(`/action-items/${id}`))
    .toMatchObject({ status: "verified" })
})

test("check 8: operations see a manager's maintenance request, open and with its photo", async ({
  org,
  launch,
}) => {
  const { manager } = await planVisit(org)
  const app = await launch({ as: manager })
  const { t } = app
  await app.openArea("Requests")
  await app.tap(t("requests.new"))
  await app.fill(t("followUps.fields.title"), "The freezer is warm")
  await app.find("radio", t("requests.types.maintenance")).click()
  await app.pick(t("followUps.fields.branch"), "Olaya")
  await app.tap(t("photos.add"))
  await app.supplyFiles(app.dialog.button(t("photos.takePhoto")), await testPhotos(1))
  await app.save(t("common.save"))
  await expectAllSynced(app)

  const operations = await launch({ as: org.operations })
  await operations.openArea("Requests")
  const row = operations.row("The freezer is warm", t("requests.types.maintenance"))
  await expect(row).toContainText(t("followUps.statuses.open"))
  await row.click()
  await expectDrawn(thumbnail(operations, 1, 1))
})
