import { expect, test } from "vitest"
import { picture } from "../support/camera"
import { optionalCriteria, setUpField } from "../support/field"
import { MINUTE, SECOND, settle, wait } from "../support/time"

test("a submit with a gap is stopped on the device", async () => {
  const { runner } = await setUpField([
    { required: true },
    { required: false, photo_required: true },
  ])
  await runner.start()

  await expect(runner.submit()).rejects.toMatchObject({
    code: "visit_has_gaps",
    details: { gaps: [{ needs_answer: true }, { needs_photo: true }] },
  })
  expect(runner.shown().status).toBe("in_progress")
})

test("a refused submit reopens the visit, which then waits for a new one", async () => {
  const { runner, onServer, addPhone, goOffline, goOnline } = await setUpField([{}, {}])
  await runner.start()
  runner.answer(0, { value: "pass" })
  await wait(2 * SECOND)
  const tablet = await addPhone()
  goOffline()
  tablet.runner.answer(0, { value: null })
  runner.answer(1, { value: "pass" })
  await runner.submit()
  expect(runner.shown()).toMatchObject({ status: "completed", score: 100 })
  await wait(2 * SECOND)

  await goOnline()
  expect(runner.shown()).toMatchObject({ status: "in_progress", score: null })
  expect(runner.queueRow().failure).toEqual({ code: "visit_has_gaps", remedy: "correct" })
  expect([runner.answerAt(0).value, onServer.answerAt(1).value]).toEqual([null, "pass"])

  runner.answer(0, { value: "fail" })
  await wait(6 * MINUTE)
  expect([runner.syncState(), onServer.visit().status]).toEqual(["synced", "in_progress"])
  await runner.submit()
  await settle()
  expect(onServer.visit()).toMatchObject({ status: "completed", score: 50 })
})

test("one refused answer holds back only its photos and the submit, and can be corrected", async () => {
  const { runner, server, onServer, goOffline, goOnline } = await setUpField(optionalCriteria(9))
  goOffline()
  await runner.start()
  for (let index = 0; index < 9; index++) runner.answer(index, { value: "pass" })
  runner.answer(4, { observation: "x".repeat(2001) })
  await runner.addPhotos(4, picture("held"))
  await runner.addPhotos(5, picture("free"))
  await runner.submit()
  await goOnline()

  expect(server.store.answers.size).toBe(8)
  expect(await onServer.picturesAt(5)).toEqual(["free"])
  expect(runner.queueRow()).toMatchObject({
    unsent: { answers: 1, photos: 1, submit: true },
    failure: { code: "invalid_input", remedy: "correct" },
  })

  runner.answer(4, { observation: "Shorter" })
  await runner.submit()
  await settle()
  expect(await onServer.picturesAt(4)).toEqual(["held"])
  expect(onServer.visit().status).toBe("completed")
})

test("a server that lacks a confirmed start or photo is sent it again", async () => {
  const { runner, server, onServer } = await setUpField()
  await runner.start()
  await runner.addPhotos(0, picture("sink"))
  await settle()
  server.store.photos.clear()
  server.store.visits.update(runner.id, { status: "scheduled" })

  await runner.submit()
  await wait(10 * SECOND)
  expect(await onServer.picturesAt(0)).toEqual(["sink"])
  expect(onServer.visit().status).toBe("completed")
})

test("discarding says what goes, takes only that, and nothing brings it back", async () => {
  const { phone, runner, onServer, goOffline, goOnline } = await setUpField()
  await runner.start()
  runner.answer(0, { value: "pass" })
  await runner.addPhotos(0, picture("sent"))
  await wait(2 * SECOND)
  goOffline()
  runner.answer(0, { value: "fail" })
  await runner.addPhotos(0, picture("unsent"))
  await runner.submit()
  await wait(2 * SECOND)
  expect(runner.queueRow().unsent).toMatchObject({ answers: 1, photos: 1, submit: true })

  await runner.discard()
  expect([runner.shown().status, runner.answerAt(0).value]).toEqual(["in_progress", "pass"])
  expect(phone.files.photoPaths()).toHaveLength(1)

  phone.kill()
  phone.storage.wipe()
  await phone.restart()
  await goOnline()
  expect([onServer.answerAt(0).value, await onServer.picturesAt(0)]).toEqual(["pass", ["sent"]])
})
