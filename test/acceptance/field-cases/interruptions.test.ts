import {
  addPhotos,
  answer,
  cardOf,
  expectDrawn,
  observe,
  optionOf,
  startVisit,
  submitVisit,
  thumbnail,
} from "../flows/inspection"
import { syncPill } from "../flows/sync"
import { containing } from "../support/controls"
import { photosOnDevice, testPhotos } from "../support/photos"
import { planVisit } from "../support/planned-visit"
import { expect, test } from "../support/test"

test("an app killed while answering, photographing, submitting or syncing reopens where it was", async ({
  org,
  launch,
}) => {
  const { inspector, branch, criteria, readVisit } = await planVisit(org, [[{}], [{}]])
  const app = await launch({ as: inspector })
  const { t, page } = app
  await startVisit(app, branch)
  await answer(app, criteria[0], "pass")
  await app.goOffline()
  await app.tap(t("common.next"))
  await answer(app, criteria[1], "fail")
  await observe(app, criteria[1], "The seal is torn")
  await expect(app.text(t("assessment.saveStates.saved"))).toBeVisible()
  await app.restart()
  await expect(optionOf(app, criteria[1], "fail")).toBeChecked()
  await expect(cardOf(app, criteria[1])).toContainText("The seal is torn")

  await addPhotos(app, criteria[1], await testPhotos(2))
  await expect(thumbnail(app, 2, 2)).toBeVisible()
  await app.restart()
  await expectDrawn(thumbnail(app, 2, 2))

  await submitVisit(app)
  await app.restart()
  await expect(app.text(t("sync.states.pending"))).toBeVisible()

  // The first upload gets no further than the network, and the app dies waiting for it.
  await page.route("**/photos", () => {}, { times: 1 })
  await Promise.all([page.waitForRequest("**/photos"), app.goOnline()])
  await app.restart()
  await expect(app.text(t("sync.states.synced"))).toBeVisible()
  const { score, answers } = await readVisit()
  expect(score).toBe(50)
  expect(answers.find(({ value }) => value === "fail")).toMatchObject({
    observation: "The seal is torn",
    photos: [{}, {}],
  })
})

test("a connection that drops at photo 17 of 40 resumes there, and every file matches", async ({
  org,
  launch,
}) => {
  const { inspector, branch, criteria, readVisit, readPhotos } = await planVisit(org, [
    [{}, {}, {}, {}],
  ])
  const app = await launch({ as: inspector, size: "tablet" })
  const { t, page } = app
  let carried = 0
  let dropsAfter = 16
  await page.route("**/photos", (route) => {
    if (carried === dropsAfter) return route.abort("connectionreset")
    carried++
    return route.continue()
  })
  await startVisit(app, branch)
  await app.goOffline()
  for (const criterion of criteria) {
    await answer(app, criterion, "pass")
    await addPhotos(app, criterion, await testPhotos(10))
  }
  await submitVisit(app)
  const taken = await photosOnDevice(page)
  expect(new Set(taken).size).toBe(40)

  await app.goOnline()
  await syncPill(app).click()
  await expect(app.text(containing(t("sync.queue.photos", { sent: 16, count: 40 })))).toBeVisible()
  expect(await readVisit()).toMatchObject({ status: "in_progress" })

  await app.goOffline()
  dropsAfter = Infinity
  await app.goOnline()
  await expect(app.text(t("sync.queue.empty"))).toBeVisible()
  expect(carried).toBe(40)
  const stored = (await readPhotos()).map((bytes) => bytes.toString("base64"))
  expect(stored.toSorted()).toEqual(taken.toSorted())
  expect(await readVisit()).toMatchObject({ status: "completed" })
})
