import { expect, test, vi } from "vitest"
import { picture } from "../support/camera"
import { optionalCriteria, setUpField } from "../support/field"
import { followUpScreen, runnerScreen } from "../support/screens"
import { DAY, MINUTE, SECOND, settle, wait } from "../support/time"

test("88 visits of 150 criteria and 40 photos, synced daily, keep storage flat", async () => {
  const field = await setUpField(optionalCriteria(150))
  const { phone, link, org, server, branch, template, inspector } = field
  const footprints = new Set<string>()

  for (let day = 0; day < 22; day++) {
    const visits = []
    for (let count = 0; count < 4; count++)
      visits.push(await org.addVisit({ branch, template, inspector }))
    await phone.workspace.sync.newRound()
    field.goOffline()
    for (const visit of visits) {
      const runner = runnerScreen(phone, visit, template)
      await runner.start()
      for (let index = 0; index < 150; index++) runner.answer(index, { value: "pass" })
      for (let index = 0; index < 40; index++) await runner.addPhotos(index, picture(index))
      await runner.submit()
    }
    await wait(SECOND)
    await field.goOnline()
    footprints.add(`${phone.storage.bytes} bytes, ${phone.files.documents.size} files`)
    link.calls.length = 0
    vi.setSystemTime(Date.now() + DAY)
  }

  expect(server.store.visits.where((visit) => visit.score === 100)).toHaveLength(88)
  expect(server.store.photos.size).toBe(88 * 40)
  expect([...footprints]).toHaveLength(1)
  expect(phone.storage.bytes).toBeLessThan(5000)
})

test("a full store is reported, keeps what was typed, and saves it once there is room", async () => {
  const { phone, runner, branch, goOffline } = await setUpField()
  goOffline()
  await runner.start()
  phone.storage.capacity = phone.storage.bytes

  runner.answer(0, { value: "fail" })
  expect(runner.saveState()).toBe("saving")
  await settle()
  expect([runner.saveState(), runner.answerAt(0).value]).toEqual(["failed", "fail"])
  expect(await runner.addPhotos(0, picture("sink"))).toMatchObject({
    added: 0,
    problem: "storage_failed",
  })
  await expect(runner.submit()).rejects.toMatchObject({ code: "storage_failed" })
  const request = followUpScreen(phone, "request")
  await expect(request.create({ branch })).rejects.toMatchObject({ code: "storage_failed" })
  expect(request.shown()).toBeUndefined()

  phone.storage.capacity = Infinity
  await wait(MINUTE)
  expect(runner.saveState()).toBe("saved")
  await phone.restart()
  expect([runner.answerAt(0).value, request.shown()]).toEqual(["fail", undefined])
})

test("a full store still sends what it holds, and so empties", async () => {
  const { phone, runner, onServer, goOffline, goOnline } = await setUpField()
  goOffline()
  await runner.start()
  await runner.addPhotos(0, picture("sink"))
  await runner.submit()
  phone.storage.capacity = 0

  await goOnline()
  expect(onServer.visit().status).toBe("completed")
  expect([runner.saveState(), phone.files.photoPaths()]).toEqual(["saved", []])
})

test("when AsyncStorage comes up empty, the unsent visit and its photos come back, and sync", async () => {
  const { phone, runner, branch, onServer, server, goOffline, goOnline } = await setUpField()
  goOffline()
  await runner.start()
  runner.answer(0, { value: "fail", observation: "Seal is torn" })
  await runner.addPhotos(0, picture("near"), picture("far"))
  await runner.raiseItem(0)
  await wait(SECOND)

  phone.kill()
  phone.storage.wipe()
  await phone.restart()
  expect(runner.shown()).toMatchObject({ status: "in_progress", branch: { code: branch.code } })
  expect([runner.answerAt(0).observation, runner.photosAt(0).length]).toEqual(["Seal is torn", 2])

  await runner.submit()
  await goOnline()
  expect(onServer.visit()).toMatchObject({ status: "completed", score: 0 })
  expect(await onServer.picturesAt(0)).toEqual(["far", "near"])
  expect(server.store.actionItems.size).toBe(1)
})

test("an empty store with no backup deletes no photo", async () => {
  const { phone, runner, goOffline, goOnline } = await setUpField()
  goOffline()
  await runner.start()
  await runner.addPhotos(0, picture("sink"))
  phone.kill()
  phone.storage.wipe()

  await phone.restart()
  await goOnline()
  await wait(11 * MINUTE)
  expect(phone.files.photoPaths()).toHaveLength(1)
})

test("a damaged record is reported and put back from the backup", async () => {
  const { phone, runner, goOffline } = await setUpField()
  goOffline()
  await runner.start()
  runner.answer(0, { value: "fail" })
  await wait(SECOND)
  const { entries } = phone.storage
  entries.set(
    [...entries.keys()].find((key) => key.includes("/answer.")),
    '{"v":1,"da',
  )

  await phone.restart()
  expect(runner.answerAt(0).value).toBe("fail")
  expect(phone.crashes.reports).toMatchObject([{ code: "stored_record_unreadable" }])
})

test("a store that cannot be read is not an empty queue", async () => {
  const { phone, runner, goOffline } = await setUpField()
  goOffline()
  await runner.start()
  phone.storage.unreadable = true
  await phone.restart()
  expect(phone.session.status).toBe("unreadable")

  phone.storage.unreadable = false
  await phone.account.open()
  expect(runner.syncState()).toBe("pending")
})

test("the next fetch drops a visit that is no longer the user's, and its template", async () => {
  const { phone, runner, org, changeVisit } = await setUpField()
  await changeVisit({ inspector_id: (await org.addMember("inspector")).id })
  await phone.workspace.sync.fetchAhead()
  await settle()

  expect(runner.shown()).toBeUndefined()
  const held = [...phone.storage.entries.keys(), ...phone.files.documents.keys()]
  expect(held.filter((name) => /record\.|templates/.test(name))).toEqual([])
})

test("with 1,000 criteria and 500 queued, a tap writes one small record and wakes one criterion", async () => {
  const { phone, runner, goOffline } = await setUpField(optionalCriteria(1000))
  goOffline()
  await runner.start()
  for (let index = 0; index < 500; index++) runner.answer(index, { value: "pass" })
  await wait(2 * SECOND)
  const woken: string[] = []
  for (const topic of ["records", "sync_states", `criteria:${runner.id}`] as const) {
    phone.workspace.signals.on(topic, (criterionId) => woken.push(criterionId || topic))
  }
  const { writes, bytes } = phone.storage

  runner.answer(700, { value: "fail" })
  await wait(SECOND)
  expect(phone.storage.writes - writes).toBe(1)
  expect(phone.storage.bytes - bytes).toBeLessThan(500)
  expect(woken).toEqual([runner.owner(700).criterion_id])
})
