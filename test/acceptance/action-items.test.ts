import { randomUUID } from "node:crypto"
import { addDays } from "@jawla/domain"
import { addPhotos, answer, cardOf, startVisit, thumbnail } from "./flows/inspection"
import { containing } from "./support/controls"
import { testPhotos } from "./support/photos"
import { planVisit } from "./support/planned-visit"
import { expect, test } from "./support/test"

test("an item raised offline from a criterion is prefilled, and the runner keeps its place", async ({
  org,
  launch,
}) => {
  const text_en = "Chilled food is kept covered ".repeat(5).trim()
  const { manager, branch, inspector, visit, criteria } = await planVisit(org, [
    [{}, {}, {}, {}, {}, { text_en }, {}],
  ])
  const criterion = criteria[5]
  const app = await launch({ as: inspector })
  const { t } = app
  await startVisit(app, branch)
  await answer(app, criterion, "fail")
  await app.goOffline()
  await addPhotos(app, criterion, await testPhotos(1), "takePhoto")

  await app.within(cardOf(app, criterion)).tap(t("assessment.raiseItem"))
  const title = `${"Chilled food is kept covered ".repeat(4).trim()}…`
  await expect(app.field(t("followUps.fields.title"))).toHaveValue(title)
  await expect(thumbnail(app, 1, 1)).toBeVisible()
  await app.find("radio", t("followUps.priorities.high")).click()
  await app.save(t("common.save"))
  await expect(cardOf(app, criterion)).toBeInViewport()

  await app.goOnline()
  await expect
    .poll(async () => (await manager.api.get("/action-items")).items)
    .toMatchObject([
      {
        title,
        visit_id: visit.id,
        criterion_id: criterion.id,
        assignee_id: manager.id,
        due_date: addDays(await org.today(), 2),
      },
    ])
})

test("operations are offered the manager of whichever branch they pick", async ({
  org,
  launch,
}) => {
  const addBranch = async (name_en: string, display_name: string) => {
    const manager = await org.addMember("branch_manager", { display_name })
    await org.addBranch({ name_en, manager_id: manager.id })
    return manager
  }
  await addBranch("Hittin", "Fahad")
  await addBranch("Rawdah", "Maria")
  const leaver = await addBranch("Malaz", "Tariq")
  await org.operations.api.patch(`/users/${leaver.id}`, { active: false })
  const app = await launch({ as: org.operations })
  const [branch, assignee] = [app.t("followUps.fields.branch"), app.t("followUps.fields.assignee")]
  await app.openLink("/action-item-form")

  await app.pick(branch, "Hittin")
  await expect(app.picker(assignee)).toContainText("Fahad")
  await app.pick(branch, "Malaz")
  await app.pick(branch, "Rawdah")
  await expect(app.picker(assignee)).toContainText("Maria")
  await app.pick(branch, "Malaz")
  await expect(app.picker(assignee)).toContainText(app.t("common.choose"))
  await app.pick(assignee, "Maria")
  await app.pick(branch, "Hittin")
  await expect(app.picker(assignee)).toContainText("Maria")
})

test("a branch's action items", async ({ org, launch }) => {
  const { manager, inspector, branch } = await planVisit(org)
  const { api } = org.operations
  const today = await org.today()
  const addItem = (title: string, dueIn: number, assignee = manager) =>
    api.post("/action-items", {
      id: randomUUID(),
      branch_id: branch.id,
      title,
      priority: "medium",
      assignee_id: assignee.id,
      due_date: addDays(today, dueIn),
    })
  const late = await addItem("Item late", -2)
  await addItem("Item of another", 2, inspector)
  await addItem("Item next month", 20)
  const path = `/action-items/${late.id}`
  const assignee = await launch({ as: manager })
  const { t } = assignee
  const rows = assignee.button(/^Item /)

  await test.step("are listed as Home counts them", async () => {
    await assignee.row(t("home.counts.my_open_items")).click()
    await expect(rows).toHaveText([/^Item late.*Overdue/s, /^Item next month/])
  })

  await test.step("are started, discussed and finished by the assignee, who can do no more", async () => {
    await assignee.row(late.title).click()
    await assignee.button(t("followUps.moves.in_progress")).dblclick({ delay: 50 })
    await assignee.fill(t("followUps.timeline.comment"), "  Seal ordered <b>today</b> ")
    await assignee.tap(t("followUps.timeline.send"))
    await expect(assignee.field(t("followUps.timeline.comment"))).toHaveValue("")
    await assignee.fill(t("followUps.timeline.comment"), "Fitted, and left unsent")
    await assignee.tap(t("followUps.moves.done"))
    await expect.poll(() => api.get(path)).toMatchObject({ status: "done" })
    await expect(assignee.button(t("followUps.moves.verified"))).toBeHidden()
    await expect(assignee.button(t("common.edit"))).toBeHidden()
    await assignee.tap(t("common.back"))
    await expect(rows).toHaveText([/^Item next month/])
  })

  await test.step("follow the tabs and the filters", async () => {
    await assignee.tap(containing(t("followUps.filters.outstanding")))
    await assignee.find("tab", t("actionItems.scopes.branch")).click()
    await expect(rows).toHaveCount(3)
    await assignee.tap(t("common.filters"))
    await assignee.dialog.find("radio", t("actionItems.dueFilters.week")).click()
    await assignee.dialog.tap(t("common.done"))
    await expect(rows).toHaveText([/^Item of another/])
  })

  const creator = await launch({ as: org.operations, size: "landscape" })

  await test.step("are reopened by their creator, who sees all that happened", async () => {
    await creator.row(t("home.counts.items_to_verify")).click()
    await creator.row(late.title).click()
    await creator.tap(t("followUps.moves.reopened"))
    await expect(creator.text(t("actionItems.empty.to_verify.title"))).toBeVisible()
    await expect(creator.find("listitem")).toContainText([
      "Huda Salem",
      containing("Layla Hassan", t("followUps.statuses.in_progress")),
      "Seal ordered <b>today</b>",
      "Fitted, and left unsent",
      containing("Layla Hassan", t("followUps.statuses.done")),
      containing("Huda Salem", t("followUps.statuses.reopened")),
    ])
  })

  await test.step("are edited within the limits, sparing another's change meanwhile", async () => {
    await creator.tap(t("common.edit"))
    await creator.fill(t("followUps.fields.title"), "x".repeat(121))
    await creator.tap(t("common.save"))
    await expect(creator.text(t("validation.too_long", { count: 120 }))).toBeVisible()
    await api.patch(path, { priority: "high" })
    await creator.fill(t("followUps.fields.title"), " Replace the seal ")
    await creator.save(t("common.save"))
    await expect(creator.find("heading", "Replace the seal")).toBeVisible()
    await expect
      .poll(() => api.get(path))
      .toMatchObject({ title: "Replace the seal", priority: "high" })
  })
})
