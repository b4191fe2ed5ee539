import {
  addPhotos,
  answer,
  cardOf,
  observe,
  optionOf,
  startVisit,
  submitVisit,
} from "../flows/inspection"
import { expectAllSynced, syncPill } from "../flows/sync"
import { driveApp } from "../support/app"
import { testPhotos } from "../support/photos"
import { planVisit } from "../support/planned-visit"
import { expect, test } from "../support/test"

test("on a shared tablet, unsent work waits for its owner, unseen and unsent by the next user", async ({
  org,
  launch,
}) => {
  const { inspector, manager, branch, criteria, readVisit } = await planVisit(org)
  const app = await launch({ as: inspector, size: "tablet" })
  const { t } = app
  const signOut = t("settings.signOut.action")
  await startVisit(app, branch)
  await app.goOffline()
  await answer(app, criteria[0], "fail")
  await addPhotos(app, criteria[0], await testPhotos(1))
  await submitVisit(app)
  await app.openArea("Settings")
  await app.tap(signOut)
  await expect(app.dialog.text(t("settings.signOut.unsent", { count: 1 }))).toBeVisible()
  await app.dialog.tap(signOut)
  await expect(app.field(t("account.password"))).toBeVisible()

  await app.goOnline()
  await app.signIn(manager)
  await expect(app.row("Olaya")).toBeVisible()
  await expect(app.row("Olaya")).not.toContainText(t("sync.states.pending"))
  await expectAllSynced(app)
  await app.tap(signOut)
  await app.dialog.tap(signOut)
  await expect(app.field(t("account.password"))).toBeVisible()
  expect(await readVisit()).toMatchObject({ completed_at: null, answers: [] })

  await app.signIn(inspector)
  await expectAllSynced(app)
  expect(await readVisit()).toMatchObject({
    status: "completed",
    answers: [{ value: "fail", photos: [{ created_by: inspector.id }] }],
  })
})

test("switching language in mid-visit, with its reload, keeps the place and loses nothing", async ({
  org,
  launch,
}) => {
  const { inspector, branch, criteria, readVisit } = await planVisit(org, [[{}], [{}]])
  const english = await launch({ as: inspector })
  await startVisit(english, branch)
  await answer(english, criteria[0], "pass")
  await english.goOffline()
  await english.tap("Next")
  await answer(english, criteria[1], "fail")
  await observe(english, criteria[1], "Half a sente")
  await syncPill(english).click()
  await english.chooseLanguage("ar")

  const app = driveApp(english, "ar", english.size)
  await expect(app.find("heading", app.t("navigation.Settings"))).toBeVisible()
  // A browser changes direction as it runs. A phone reloads the app.
  await app.restart()
  await app.tap(app.t("common.back"))
  await expect(optionOf(app, criteria[1], "fail")).toBeChecked()
  await expect(cardOf(app, criteria[1])).toContainText("Half a sente")

  await app.goOnline()
  await submitVisit(app)
  await expect.poll(readVisit).toMatchObject({ score: 50 })
})
