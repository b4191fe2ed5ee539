import { randomUUID } from "node:crypto"
import { answerId, criteriaOf } from "@jawla/domain"
import { containing } from "./support/controls"
import { testPhotos } from "./support/photos"
import { expect, test as base } from "./support/test"

const plain = (count) => Array.from({ length: count }, () => ({}))

function runnerOf(app) {
  const group = (number) =>
    app
      .find("group", containing(` ${number}`))
      .filter({ has: app.find("radiogroup", new RegExp(`\\D${number}\\D*$`)) })
  const criterion = (number) => app.within(group(number))
  return {
    group,
    criterion,
    option: (number, name) => criterion(number).find("radio", name),
    async scrollTo(number) {
      await app.find("radiogroup").last().hover()
      await expect(async () => {
        await app.page.mouse.wheel(0, 200)
        await expect(group(number)).toBeInViewport({ ratio: 1, timeout: 150 })
      }).toPass({ intervals: [0] })
    },
  }
}

const test = base.extend({
  /** Starts a visit on a template of this outline, from the visit's own screen. */
  start: async ({ org, launch }, provide) => {
    const branch = await org.addBranch()
    const inspector = await org.addMember("inspector")
    await provide(async (outline, { size, before } = {}) => {
      const first = await org.addTemplate(outline)
      const template = (await before?.({ branch, template: first, inspector })) ?? first
      const visit = await org.addVisit({ branch, template, inspector })
      const app = await launch({ as: inspector, size })
      await app.openLink(`/visits/${visit.id}`)
      await app.tap(app.t("visits.start"))
      return { app, t: app.t, visit, template, inspector, ...runnerOf(app) }
    })
  },
})

function submission(visit, template, verdicts) {
  const now = new Date().toISOString()
  const answers = criteriaOf(template).map(({ id }, index) => ({
    id: answerId(visit.id, id),
    criterion_id: id,
    updated_at: now,
    ...verdicts[index],
  }))
  return { completed_at: now, answers }
}

test("an answer is one tap, can be changed or cleared, and moves the live score", async ({
  start,
}) => {
  const { app, t, option, criterion } = await start([
    [{ weight: 3 }, { answer_type: "rating", max_rating: 10 }],
  ])
  const score = app.find("group", t("assessment.liveScore"))
  const offer = (number) => criterion(number).text(t("assessment.needsFixing"))

  await option("1.1", "Pass").click()
  await expect(score).toContainText("100.0")
  await option("1.2", "0").click()
  await expect(score).toContainText("75.0")
  await expect(offer("1.2")).toBeVisible()

  await option("1.2", "8").click()
  await option("1.1", "Fail").click()
  await expect(score).toContainText("20.0")
  await expect(offer("1.1")).toBeVisible()
  await expect(offer("1.2")).toBeHidden()

  await option("1.1", "Fail").click()
  await option("1.2", "N/A").click()
  await expect(option("1.1", "Fail")).not.toBeChecked()
  await expect(score).toContainText("—")
  await expect(app.find("progressbar", t("assessment.progress"))).toHaveAttribute(
    "aria-valuenow",
    "1",
  )
})

test("a hardware keyboard answers a long section in order", async ({ start }) => {
  const { app, t, option } = await start([plain(14)], { size: "tablet" })
  const { keyboard } = app.page

  await option("1.1", "Pass").focus()
  for (let number = 1; number < 14; number++) {
    await expect(option(`1.${number}`, "Pass")).toBeFocused()
    await keyboard.press("Space")
    for (let stop = 0; stop < 4; stop++) await keyboard.press("Tab", { delay: 30 })
  }
  await keyboard.press("ArrowRight", { delay: 100 })

  await expect(option("1.14", "Fail")).toBeChecked()
  await expect(app.find("group", t("assessment.liveScore"))).toContainText("92.9")
})

test("a blocked Submit leads from gap to gap, and then to the summary", async ({ start }) => {
  const optional = Array.from({ length: 40 }, () => ({ required: false }))
  const { app, t, option, criterion } = await start([
    [...optional, {}],
    [{ required: false }, { photo_required: true }],
  ])
  const guide = app.find("alert")

  await app.tap(t("assessment.index.open"))
  await app.dialog.tap(t("assessment.submit"))
  await expect(criterion("1.41").text(t("assessment.gaps.answer"))).toBeInViewport()
  await expect(guide).toHaveText(t("assessment.gaps.left", { count: 2 }))

  await option("1.41", "Pass").click()
  await app.tap(t("assessment.gaps.next"))
  await expect(criterion("2.2").text(t("assessment.gaps.both"))).toBeInViewport()
  await option("2.2", "N/A").click()
  await expect(criterion("2.2").text(t("assessment.gaps.photo"))).toBeVisible()
  await expect(guide).toHaveText(t("assessment.gaps.left", { count: 1 }))

  await criterion("2.2").tap(t("assessment.addPhoto"))
  await app.supplyFiles(app.dialog.button(t("photos.fromGallery")), await testPhotos(1))
  await expect(guide).toHaveText(t("assessment.gaps.none"))
  await app.tap(t("assessment.submit"))
  await expect(app.find("group", t("report.score"))).toContainText("100.0")
})

test("Unanswered only passes over finished work, but takes nothing from under the thumb", async ({
  start,
}) => {
  const { app, t, option, group } = await start([plain(2), plain(1), plain(1)], { size: "tablet" })

  await app.row("Section 2").click()
  await option("2.1", "Pass").click()
  await app.row("Section 1").click()
  await option("1.1", "Pass").click()
  await expect(app.row("Section 1", "1 incomplete", "1 of 2")).toBeVisible()

  await app.find("switch", t("assessment.unansweredOnly")).click()
  await expect(group("1.1")).toBeHidden()
  await option("1.2", "Fail").click()
  await expect(app.row("Section 1", "1 failed", "2 of 2")).toBeVisible()
  await expect(group("1.2")).toBeVisible()

  await app.tap(t("common.next"))
  await expect(group("3.1")).toBeVisible()
})

test("the place and the typing outlast rotation, another screen, Continue and a restart", async ({
  start,
}) => {
  const { app, t, group, criterion, scrollTo } = await start([plain(2), plain(30)], {
    size: "tablet",
  })
  const observation = app.field(t("assessment.observation"))
  const expectInPlace = () => expect(group("2.17")).toBeInViewport({ ratio: 0.9 })

  await app.tap(t("common.next"))
  await scrollTo("2.17")
  await criterion("2.17").tap(t("assessment.addObservation"))
  await app.page.keyboard.type("Seal is ")
  await app.page.setViewportSize({ width: 1180, height: 820 })
  await expect(
    app.within(app.find("complementary")).field(t("assessment.observation")),
  ).toBeFocused()
  await app.page.keyboard.type("torn")
  await expect(observation).toHaveValue("Seal is torn")
  await expectInPlace()

  await app.page.setViewportSize({ width: 390, height: 844 })
  await expectInPlace()
  await criterion("2.17").tap(t("assessment.raiseItem"))
  await expect(group("2.17")).toBeHidden()
  await app.tap(t("common.back"))
  await expectInPlace()

  await app.restart()
  await expectInPlace()
  await app.tap(t("common.previous"))
  await app.tap(t("common.back"))
  await app.tap(t("visits.continue"))
  await expectInPlace()
  await expect(group("2.17")).toContainText("Seal is torn")
})

test("a write that fails is shown until it has been saved", async ({ start }) => {
  const { app, t, option } = await start([plain(1)])
  await expect(option("1.1", "Pass")).toBeVisible()
  await app.goOffline()
  const repair = await app.page.evaluateHandle(() => {
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError")
    }
    return () => (Storage.prototype.setItem = setItem)
  })

  await option("1.1", "Pass").click()
  await expect(app.find("alert")).toContainText(t("assessment.saveFailed"))
  await expect(app.text(t("assessment.saveStates.saved"))).toBeHidden()

  await repair.evaluate((run) => void run())
  await app.tap(t("common.retry"))
  await expect(app.text(t("assessment.saveStates.saved"))).toBeVisible()
  await app.restart()
  await expect(option("1.1", "Pass")).toBeChecked()
})

test("a criterion shows its last failure and open item, offline and across template versions", async ({
  org,
  start,
}) => {
  async function before({ branch, template, inspector }) {
    const earlier = await org.addVisit({ branch, template, inspector })
    const verdicts = [{ value: "pass" }, { value: "fail", observation: "Drain is blocked" }]
    await inspector.api.patch(`/visits/${earlier.id}`, { status: "in_progress" })
    await inspector.api.post(
      `/visits/${earlier.id}/submit`,
      submission(earlier, template, verdicts),
    )
    await inspector.api.post("/action-items", {
      id: randomUUID(),
      title: "Clear the drain",
      branch_id: branch.id,
      visit_id: earlier.id,
      criterion_id: criteriaOf(template)[1].id,
      assignee_id: org.operations.id,
      due_date: await org.today(),
      priority: "high",
    })
    const draft = await org.operations.api.post(`/templates/${template.id}/versions`, {
      id: randomUUID(),
    })
    return org.operations.api.post(`/templates/${draft.id}/publish`)
  }
  const { app, t, option, group, criterion } = await start([plain(2)], { before })
  await option("1.1", "Fail").click()
  await app.goOffline()
  await option("1.2", "Fail").click()

  await expect(group("1.2")).toContainText("Drain is blocked")
  await expect(
    criterion("1.2").row(t("assessment.history.stillOpen"), "Clear the drain"),
  ).toBeVisible()
  await expect(group("1.2")).not.toContainText(t("assessment.needsFixing"))
  await expect(group("1.1")).toContainText(t("assessment.needsFixing"))

  await app.tap(t("assessment.submit"))
  const repeated = app.find("group").filter({ hasText: t("report.repeat") })
  await expect(repeated).toHaveAccessibleName("Criterion 1.2")
})

test("a refused submit reopens the visit, and the runner says why", async ({ org, start }) => {
  const { app, t, visit, option } = await start([plain(1)])
  await option("1.1", "Pass").click()
  await app.goOffline()
  await app.tap(t("assessment.submit"))
  await app.tap(t("report.submit"))
  await expect(app.text(t("sync.states.pending"))).toBeVisible()

  const colleague = await org.addMember("inspector")
  await org.operations.api.patch(`/visits/${visit.id}`, { inspector_id: colleague.id })
  await app.goOnline()
  await app.tap(t("visits.continue"))

  await expect(option("1.1", "Pass")).toBeChecked()
  await expect(app.find("alert")).toContainText(t("sync.remedies.ask_operations"))
})

test("work that comes after another device's submit stays readable, and can be raised", async ({
  start,
}) => {
  const { app, t, visit, template, inspector, option, criterion } = await start([plain(1)])
  await expect(option("1.1", "Pass")).toBeVisible()
  await app.goOffline()
  await inspector.api.patch(`/visits/${visit.id}`, { status: "in_progress" })
  await inspector.api.post(
    `/visits/${visit.id}/submit`,
    submission(visit, template, [{ value: "pass" }]),
  )

  await option("1.1", "Fail").click()
  await criterion("1.1").tap(t("assessment.addObservation"))
  await app.page.keyboard.type("Mould behind the shelf")
  await app.goOnline()

  await expect(app.find("heading", t("report.lateWork.title"))).toBeVisible()
  await expect(app.find("group", t("report.score"))).toContainText("100.0")
  await app.tap(t("assessment.raiseItem"))
  await expect(app.field(t("followUps.fields.description"))).toHaveValue(/Mould behind the shelf/)
})
