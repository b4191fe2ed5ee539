import { randomUUID } from "node:crypto"
import { answerId, criteriaOf } from "@jawla/domain"
import {
  addPhotos,
  answer,
  cardOf,
  observe,
  optionOf,
  scoreOf,
  submitVisit,
} from "./flows/inspection"
import { testPhotos } from "./support/photos"
import { planVisit } from "./support/planned-visit"
import { expect, test } from "./support/test"

const many = (count, criterion = {}) => Array.from({ length: count }, () => criterion)
const liveScore = (app) => app.find("group", app.t("assessment.liveScore"))

async function start(app, visit) {
  await app.openLink(`/visits/${visit.id}`)
  await app.tap(app.t("visits.start"))
  await expect(liveScore(app)).toBeVisible()
}

async function submitElsewhere({ api }, visit, criteria, verdicts) {
  const now = new Date().toISOString()
  const answers = criteria.map(({ id }, index) => ({
    id: answerId(visit.id, id),
    criterion_id: id,
    updated_at: now,
    ...verdicts[index],
  }))
  await api.patch(`/visits/${visit.id}`, { status: "in_progress", started_at: now })
  await api.post(`/visits/${visit.id}/submit`, { completed_at: now, answers })
}

test("on a phone: answers, a failed write, and a blocked Submit", async ({ org, launch }) => {
  const rating = { answer_type: "rating", max_rating: 10 }
  const outline = [
    [{ weight: 3 }, rating, ...many(40, { required: false }), {}],
    [{ photo_required: true }],
  ]
  const { inspector, visit, criteria } = await planVisit(org, outline)
  const [first, rated] = criteria
  const [distant, pictured] = criteria.slice(-2)
  const app = await launch({ as: inspector })
  const { t } = app
  await start(app, visit)

  await test.step("an answer is one tap, and can be changed or cleared", async () => {
    await answer(app, first, "pass")
    await answer(app, rated, 0)
    await expect(liveScore(app)).toContainText("75.0")
    await expect(cardOf(app, rated)).toContainText(t("assessment.needsFixing"))
    await answer(app, rated, 8)
    await answer(app, first, "fail")
    await expect(liveScore(app)).toContainText("20.0")
    await expect(cardOf(app, rated)).not.toContainText(t("assessment.needsFixing"))
    await answer(app, first, "fail")
    await expect(optionOf(app, first, "fail")).not.toBeChecked()
    await expect(liveScore(app)).toContainText("80.0")
  })

  await test.step("a failed write is shown until it has been saved", async () => {
    const repair = await app.page.evaluateHandle(() => {
      const { setItem } = Storage.prototype
      Storage.prototype.setItem = () => {
        throw new DOMException("Full", "QuotaExceededError")
      }
      return () => addEventListener("click", () => (Storage.prototype.setItem = setItem), true)
    })
    await answer(app, first, "pass")
    await expect(app.text(t("assessment.saveFailed"))).toBeVisible()
    await expect(app.text(t("assessment.saveStates.saved"))).toBeHidden()
    await repair.evaluate((atNextClick) => atNextClick())
    await app.tap(t("common.retry"))
    await expect(app.text(t("assessment.saveStates.saved"))).toBeVisible()
  })

  await test.step("Submit leads from gap to gap, and then to the summary", async () => {
    await app.tap(t("assessment.index.open"))
    await app.dialog.tap(t("assessment.submit"))
    await expect(cardOf(app, distant)).toBeInViewport({ ratio: 0.9 })
    await expect(cardOf(app, distant)).toContainText(t("assessment.gaps.answer"))
    await expect(app.find("alert")).toHaveText(t("assessment.gaps.left", { count: 2 }))
    await answer(app, distant, "pass")
    await app.tap(t("assessment.gaps.next"))
    await expect(cardOf(app, pictured)).toContainText(t("assessment.gaps.both"))
    await answer(app, pictured, "na")
    await expect(cardOf(app, pictured)).toContainText(t("assessment.gaps.photo"))
    await addPhotos(app, pictured, await testPhotos(1))
    await expect(app.find("alert")).toHaveText(t("assessment.gaps.none"))
    await app.tap(t("assessment.submit"))
    await expect(scoreOf(app).text("96.0")).toBeVisible()
  })
})

test("on a tablet: a hardware keyboard, and a place that is kept", async ({ org, launch }) => {
  const { inspector, visit, criteria } = await planVisit(org, [[{}], many(30)])
  const app = await launch({ as: inspector, size: "tablet" })
  const { t, page } = app
  const reached = criteria[12]
  const expectInPlace = () => expect(cardOf(app, reached)).toBeInViewport({ ratio: 0.9 })
  await start(app, visit)
  await app.tap(t("common.next"))

  await test.step("Tab, Space and the arrows answer the criteria in order", async () => {
    await optionOf(app, criteria[1], "pass").focus()
    for (const criterion of criteria.slice(1, 12)) {
      await expect(optionOf(app, criterion, "pass")).toBeFocused()
      for (const key of ["Space", "Tab", "Tab", "Tab", "Tab"]) await page.keyboard.press(key)
    }
    await page.keyboard.down("ArrowRight")
    await expect(optionOf(app, reached, "fail")).toBeChecked()
    await page.keyboard.up("ArrowRight")
    await expect(liveScore(app)).toContainText("91.7")
  })

  await test.step("typing goes on through a rotation", async () => {
    await observe(app, reached, "Seal is ")
    await page.setViewportSize({ width: 1180, height: 820 })
    await expect(app.within(app.find("complementary")).find("textbox")).toBeFocused()
    await page.keyboard.type("torn")
    await expect(cardOf(app, reached)).toContainText("Seal is torn")
    await expectInPlace()
    await app.tap(t("common.done"))
    await page.setViewportSize({ width: 390, height: 844 })
    await expect(app.find("complementary")).toBeHidden()
    await expectInPlace()
  })

  await test.step("a restart, another screen and Continue all come back to it", async () => {
    await app.restart()
    await expectInPlace()
    await app.within(cardOf(app, reached)).tap(t("assessment.raiseItem"))
    await expect(liveScore(app)).toBeHidden()
    await app.tap(t("common.back"))
    await expectInPlace()
    await app.tap(t("common.previous"))
    await app.tap(t("common.back"))
    await app.tap(t("visits.continue"))
    await expectInPlace()
  })
})

test("earlier findings, a refused submit, and work that comes too late", async ({
  org,
  launch,
}) => {
  const earlier = await planVisit(org, [many(2)])
  const { inspector, branch } = earlier
  const { api } = org.operations
  const verdicts = [{ value: "pass" }, { value: "fail", observation: "Drain is blocked" }]
  await submitElsewhere(inspector, earlier.visit, earlier.criteria, verdicts)
  await inspector.api.post("/action-items", {
    id: randomUUID(),
    title: "Clear the drain",
    branch_id: branch.id,
    visit_id: earlier.visit.id,
    criterion_id: earlier.criteria[1].id,
    assignee_id: earlier.manager.id,
    due_date: await org.today(),
    priority: "high",
  })
  const draft = await api.post(`/templates/${earlier.template.id}/versions`, { id: randomUUID() })
  const template = await api.post(`/templates/${draft.id}/publish`)
  const visit = await org.addVisit({ branch, template, inspector })
  const [shelf, drain] = criteriaOf(template)
  const app = await launch({ as: inspector })
  const { t } = app
  await start(app, visit)
  await app.goOffline()

  await test.step("the last failure and its open item show across template versions", async () => {
    await answer(app, drain, "fail")
    await answer(app, shelf, "fail")
    await expect(cardOf(app, drain)).toContainText("Drain is blocked")
    await expect(app.row(t("assessment.history.stillOpen"), "Clear the drain")).toBeVisible()
    await expect(cardOf(app, shelf)).toContainText(t("assessment.needsFixing"))
    await expect(cardOf(app, drain)).not.toContainText(t("assessment.needsFixing"))
    await observe(app, shelf, "Mould behind the shelf")
    await submitVisit(app)
    await expect(cardOf(app, drain).filter({ hasText: t("report.repeat") })).toBeVisible()
    await expect(app.text(t("report.repeat"))).toHaveCount(1)
  })

  await test.step("a refused submit reopens the visit, and the runner says why", async () => {
    const colleague = await org.addMember("inspector")
    await api.patch(`/visits/${visit.id}`, { inspector_id: colleague.id })
    await app.goOnline()
    await app.tap(t("visits.continue"))
    await expect(optionOf(app, shelf, "fail")).toBeChecked()
    await expect(app.find("alert")).toContainText(t("sync.remedies.ask_operations"))
    await expect(app.find("alert")).toBeInViewport()
  })

  await test.step("after another device's submit, the work can still be raised", async () => {
    await api.patch(`/visits/${visit.id}`, { inspector_id: inspector.id })
    const older = { value: "pass", updated_at: new Date(Date.now() - 3_600_000).toISOString() }
    await submitElsewhere(inspector, visit, [shelf, drain], [older, older])
    await app.restart()
    await expect(app.find("heading", t("report.lateWork.title"))).toBeVisible()
    await expect(scoreOf(app).text("100.0")).toBeVisible()
    await app.within(cardOf(app, shelf)).tap(t("assessment.raiseItem"))
    await expect(app.field(t("followUps.fields.description"))).toHaveValue(/Mould behind the shelf/)
  })
})
