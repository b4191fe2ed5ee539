import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { actionItemOf } from "@/services/sync/views/details"
import { picture } from "../support/camera"
import { isCall, setUpField } from "../support/field"
import { followUpScreen } from "../support/screens"
import { DAY, MINUTE, settle, wait } from "../support/time"

test("an item raised offline reaches its assignee with its visit, criterion and evidence", async () => {
  const { phone, runner, org, branch, goOffline, goOnline } = await setUpField()
  const manager = await org.addMember("branch_manager", { branch_ids: [branch.id] })
  goOffline()
  await runner.start()
  runner.answer(1, { value: "fail" })
  const item = await runner.raiseItem(1, { assignee: manager.profile })
  runner.answer(1, { observation: "Seal is torn" })
  await runner.addPhotos(1, picture("seal"))
  const { visit_id, criterion_id } = runner.owner(1)
  const photos = [{ id: runner.photosAt(1)[0].id }]
  const { created_at } = actionItemOf(phone.workspace, item.id)
  const expected = {
    visit_id,
    criterion_id,
    created_at,
    finding: { observation: "Seal is torn", photos },
  }
  expect(actionItemOf(phone.workspace, item.id)).toMatchObject(expected)
  expect(runner.shown().action_items).toMatchObject([{ criterion_id, sync_state: "pending" }])

  await wait(MINUTE)
  await goOnline()
  expect(await manager.api.get(`/action-items/${item.id}`)).toMatchObject(expected)
  expect(runner.shown().action_items).toMatchObject([{ criterion_id, sync_state: "synced" }])
})

test("a form's photos wait outside the queue, survive a restart, and go with the request", async () => {
  const { phone, branch, server, onServer } = await setUpField()
  const request = followUpScreen(phone, "request")
  await request.addPhotos(picture("leak"))
  await phone.restart()
  expect([request.photos().length, phone.workspace.queue.counts().waiting]).toEqual([1, 0])

  await Promise.all([request.create({ branch }), request.create({ branch })])
  await settle()
  expect(server.store.requests.size).toBe(1)
  expect(await onServer.picturesOf(request.id)).toEqual(["leak"])
  expect(request.photos()).toMatchObject([{ upload_state: "uploaded" }])
})

test("the photos of a form that was never finished are removed after a week", async () => {
  const { phone, goOffline } = await setUpField()
  await followUpScreen(phone, "request").addPhotos(picture("leak"))
  await settle()
  goOffline()
  phone.clockError = 8 * DAY
  await phone.restart()

  expect(phone.files.photoPaths()).toEqual([])
})

test("an item's whole life offline arrives in order, its photo before it is closed", async () => {
  const { phone, branch, server, onServer, goOffline, goOnline } = await setUpField()
  goOffline()
  const item = followUpScreen(phone, "action_item")
  await item.create({ branch })
  await item.move("in_progress")
  await item.comment("Replaced")
  await item.addPhotos(picture("fixed"))
  await item.move("done")
  await item.move("verified")
  await phone.restart()
  expect(item.shown()).toMatchObject({ status: "verified", sync_state: "pending" })

  await goOnline()
  const story = (events) => events.map((event) => event.to_status ?? event.body)
  expect(story([...server.store.timeline.values()])).toEqual([
    "in_progress",
    "Replaced",
    "done",
    "verified",
  ])
  expect(story(item.timeline())).toEqual(["in_progress", "Replaced", "done", "verified"])
  expect(await onServer.picturesOf(item.id)).toEqual(["fixed"])
})

test("a late repeat of a status change does not undo a newer one", async () => {
  const { phone, link, org, branch, goOffline, goOnline } = await setUpField()
  const item = followUpScreen(phone, "action_item")
  await item.create({ branch })
  await item.move("in_progress")
  await settle()
  link.fault = (call) => (isCall("PATCH", /action-items/)(call) ? "lost_reply" : null)
  await item.move("done")
  await settle()
  goOffline()
  await org.operations.api.patch(`/action-items/${item.id}`, { status: "reopened" })

  await goOnline()
  expect(item.shown()).toMatchObject({ status: "reopened", sync_state: "synced" })
})

test("a status change that was overtaken fails with its reason, and holds back no comment", async () => {
  const { phone, org, branch, goOffline, goOnline } = await setUpField()
  const request = followUpScreen(phone, "request")
  await request.create({ branch })
  await settle()
  goOffline()
  await request.move("in_progress")
  await request.comment("On my way")
  for (const status of ["in_progress", "resolved"]) {
    await org.operations.api.patch(`/requests/${request.id}`, { status })
  }

  await goOnline()
  expect(request.shown()).toMatchObject({ status: "resolved", sync_state: "failed" })
  expect(request.queueRow().failure).toEqual({ code: "status_changed", remedy: "discard" })
  expect(request.timeline()).toMatchObject([
    { body: "On my way", sync_state: "synced" },
    { to_status: "in_progress", sync_state: "failed" },
  ])

  await request.move("closed")
  await settle()
  expect(request.shown()).toMatchObject({ status: "closed", sync_state: "synced" })
})

test("a refused item stays readable, and goes with all that followed it once corrected", async () => {
  const { phone, branch, inspector, server, goOffline, goOnline } = await setUpField()
  goOffline()
  const item = followUpScreen(phone, "action_item")
  await item.create({ branch, assignee: { id: randomUUID(), display_name: "Nobody" } })
  await item.edit({ title: "Replace the seal" })
  await item.comment("Urgent")
  await goOnline()
  expect(item.shown()).toMatchObject({ title: "Replace the seal", sync_state: "failed" })

  await item.edit({ assignee_id: inspector.id })
  expect(item.shown().assignee.display_name).toBe(inspector.profile.display_name)
  await wait(MINUTE)
  expect(server.store.actionItems.at(item.id)).toMatchObject({
    title: "Replace the seal",
    assignee_id: inspector.id,
  })
  expect([server.store.timeline.size, item.syncState()]).toEqual([1, "synced"])
})

test("an edit made offline leaves alone the fields that someone else changed", async () => {
  const { phone, org, branch, server, goOffline, goOnline } = await setUpField()
  const item = followUpScreen(phone, "action_item")
  await item.create({ branch, priority: "high" })
  await settle()
  goOffline()
  await org.operations.api.patch(`/action-items/${item.id}`, { priority: "low" })
  await item.edit({ title: "Replace the seal", priority: "high" })

  await goOnline()
  expect(server.store.actionItems.at(item.id)).toMatchObject({
    title: "Replace the seal",
    priority: "low",
  })
})
