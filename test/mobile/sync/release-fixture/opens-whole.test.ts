import { expect, onTestFinished, test } from "vitest"
import firstRelease from "../../../fixtures/device-store-1.json"
import { startBackend } from "../../../support/backend"
import { createPhone } from "../../support/phone"
import { followUpScreen, runnerScreen } from "../../support/screens"
import { ITEM_ID, REQUEST_ID, setScene } from "./scene"
import { restoreSnapshot } from "./snapshot"

test.each([
  ["store", firstRelease],
  ["backup alone", { ...firstRelease, storage: {} }],
])("the first release's %s opens whole, and its unsent work syncs", async (_name, snapshot) => {
  const backend = await startBackend()
  onTestFinished(backend.close)
  const { api, inspector, template, visit } = await setScene(backend)
  const phone = createPhone({ apiUrl: backend.url })
  onTestFinished(phone.kill)
  const runner = runnerScreen(phone, visit, template)
  const item = followUpScreen(phone, "action_item", ITEM_ID)
  const request = followUpScreen(phone, "request", REQUEST_ID)
  const observation = "حرارة الفريزر -8°C"
  const story = [{ to_status: "in_progress" }, { body: "The technician is on his way" }]

  await restoreSnapshot(phone, snapshot)
  // This server never issued the fixture's tokens. While they are locked away, nothing is sent.
  phone.keychain.locked = true
  await phone.account.open()
  expect(phone.workspace.queue.counts()).toEqual({ waiting: 3, failed: 0 })
  expect(runner.shown()).toMatchObject({ status: "completed", score: 60 })
  expect([runner.answerAt(1).observation, runner.photosAt(1).length]).toEqual([observation, 1])
  expect(item.timeline()).toMatchObject(story)
  expect([request.shown().title, request.photos().length]).toEqual(["Repaint the back door", 1])
  expect(await phone.workspace.templates.load(template.id)).toMatchObject({ criterion_count: 3 })
  expect(phone.workspace.directory.branches()).toHaveLength(1)

  phone.keychain.locked = false
  await phone.signIn(inspector)
  await Promise.all([runner, item, request].map((screen) => screen.untilSynced()))
  expect(await api.get(`/visits/${visit.id}`)).toMatchObject({ status: "completed", score: 60 })
  expect(await api.get(`/action-items/${ITEM_ID}`)).toMatchObject({
    status: "in_progress",
    created_by: inspector.id,
    finding: { observation, photos: [{}] },
  })
  expect(
    (await api.get(`/comments?parent_type=action_item&parent_id=${ITEM_ID}`)).items,
  ).toMatchObject(story)
  expect(await api.get(`/requests/${REQUEST_ID}`)).toMatchObject({
    title: "Repaint the back door",
    photos: [{}],
  })
  expect(phone.crashes.reports).toEqual([])
})
