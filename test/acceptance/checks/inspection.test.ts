import type { Locator } from "@playwright/test"
import { switchLanguage } from "../flows/accounts"
import {
  addPhotos,
  answer,
  cardOf,
  optionOf,
  scoreOf,
  startVisit,
  submitVisit,
  thumbnail,
} from "../flows/inspection"
import { testPhotos } from "../support/photos"
import { planVisit } from "../support/planned-visit"
import { expect, test } from "../support/test"

const sideOf = (control: Locator) =>
  control.evaluate((box) => (box.getBoundingClientRect().x < innerWidth / 2 ? "left" : "right"))

test("check 3: weights 2, 3 and 5 answered pass, fail and N/A score 40.0", async ({
  org,
  launch,
}) => {
  const { inspector, branch, criteria, readVisit } = await planVisit(org, [
    [{ weight: 2 }, { weight: 3 }, { weight: 5 }],
  ])
  const app = await launch({ as: inspector })
  await startVisit(app, branch)
  await answer(app, criteria[0], "pass")
  await answer(app, criteria[1], "fail")
  await answer(app, criteria[2], "na")
  await submitVisit(app)

  await expect(scoreOf(app).text("40.0")).toBeVisible()
  await expect.poll(readVisit).toMatchObject({ status: "completed", score: 40 })
})

test("check 4: an unanswered required criterion blocks Submit, and the runner jumps to it", async ({
  org,
  launch,
}) => {
  const optional = Array.from({ length: 8 }, () => ({ required: false }))
  const { inspector, branch, criteria } = await planVisit(org, [[...optional, {}], [{}]])
  const [skipped, last] = criteria.slice(-2)
  const app = await launch({ as: inspector })
  const { t } = app
  await startVisit(app, branch)
  await app.tap(t("common.next"))
  await answer(app, last, "pass")
  await app.tap(t("assessment.submit"))

  await expect(optionOf(app, skipped, "pass")).toBeInViewport()
  await expect(cardOf(app, skipped)).toContainText(t("assessment.gaps.answer"))
  await expect(app.button(t("report.submit"))).toBeHidden()
})

test("check 5: a visit submitted in airplane mode is pending, then syncs with its photos", async ({
  org,
  launch,
}) => {
  const { inspector, branch, criteria, readVisit } = await planVisit(org)
  const app = await launch({ as: inspector })
  const { t } = app
  await startVisit(app, branch)
  await app.goOffline()
  await answer(app, criteria[0], "fail")
  await addPhotos(app, criteria[0], await testPhotos(2))
  await submitVisit(app)
  await expect(app.text(t("sync.states.pending"))).toBeVisible()
  await expect(app.row(t("photos.states.local"))).toHaveCount(2)
  expect(await readVisit()).toMatchObject({ completed_at: null, answers: [] })

  await app.goOnline()
  await expect(app.text(t("sync.states.synced"))).toBeVisible()
  await expect(app.row(t("photos.states.uploaded"))).toHaveCount(2)
  expect(await readVisit()).toMatchObject({ status: "completed", answers: [{ photos: [{}, {}] }] })
})

test("check 9: Arabic mirrors the layout and shows a criterion's Arabic text", async ({
  org,
  launch,
}) => {
  const { inspector, branch, criteria } = await planVisit(org, [
    [{ text_en: "Floors are dry", text_ar: "الأرضيات جافة" }],
  ])
  const english = await launch({ as: inspector })
  await startVisit(english, branch)
  expect(await sideOf(optionOf(english, criteria[0], "pass"))).toBe("left")
  expect(await sideOf(english.button("Back"))).toBe("left")

  const arabic = await switchLanguage(english, "ar")
  await arabic.openArea("Home")
  await arabic.row("العليا").click()
  await arabic.tap(arabic.t("visits.continue"))
  await expect(arabic.text("الأرضيات جافة")).toBeVisible()
  await expect(arabic.text("Floors are dry")).toBeHidden()
  expect(await sideOf(optionOf(arabic, criteria[0], "pass"))).toBe("right")
  expect(await sideOf(arabic.button(arabic.t("common.back")))).toBe("right")
})

test("check 10: a denied camera is explained, and the gallery works", async ({ org, launch }) => {
  const { inspector, branch, readVisit } = await planVisit(org)
  const app = await launch({ as: inspector })
  const { t } = app
  await app.denyCamera()
  await startVisit(app, branch)
  await app.tap(t("assessment.addPhoto"))
  await expect(app.dialog.text(t("photos.cameraDenied"))).toBeVisible()

  await app.supplyFiles(app.dialog.button(t("photos.fromGallery")), await testPhotos(1))
  await expect(thumbnail(app, 1, 1)).toBeVisible()
  await expect.poll(readVisit).toMatchObject({ answers: [{ photos: [{}] }] })
})
