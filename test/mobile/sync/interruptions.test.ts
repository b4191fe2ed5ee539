import { expect, test } from "vitest"
import { picture } from "../support/camera"
import { type Field, setUpField } from "../support/field"
import { MINUTE, SECOND, settle, wait } from "../support/time"

/** Does a visit, and adds each thing to `saved` once the screen would show it as saved. */
async function doVisit({ phone, runner }: Field, saved: Set<string>) {
  await runner.start()
  saved.add("start")
  runner.answer(0, { value: "fail", observation: "Seal is torn" })
  await phone.workspace.flush()
  saved.add("answer")
  await runner.addPhotos(2, picture("seal"))
  saved.add("photo")
  await runner.submit()
  saved.add("submit")
}

test("killed at any point of a visit, the app reopens where it was and all that was saved arrives", async () => {
  const stagesMet = new Set<number>()
  for (let steps = 0, killed = true; killed; steps++) {
    const field = await setUpField()
    const { phone, runner, onServer, goOffline, goOnline } = field
    const saved = new Set<string>()
    phone.running.stepsLeft = steps
    void doVisit(field, saved)
    await wait(2 * SECOND)
    killed = !phone.running.alive
    stagesMet.add(saved.size)

    goOffline()
    await phone.restart()
    if (onServer.visit().status !== "completed") {
      if (saved.has("start")) expect(runner.shown().status).not.toBe("scheduled")
      if (saved.has("answer")) expect(runner.answerAt(0).observation).toBe("Seal is torn")
      if (saved.has("photo")) expect([runner.place(), runner.photosAt(2).length]).toEqual([2, 1])
      if (saved.has("submit")) expect(runner.shown().status).toBe("completed")
    }

    await goOnline()
    expect(runner.syncState()).toBe("synced")
    if (saved.has("answer")) expect(onServer.answerAt(0).observation).toBe("Seal is torn")
    if (saved.has("photo")) expect(await onServer.picturesAt(2)).toEqual(["seal"])
    if (saved.has("submit"))
      expect(onServer.visit()).toMatchObject({ status: "completed", score: 0 })
  }
  expect([...stagesMet]).toEqual([0, 1, 2, 3, 4])
})

test("two kills in a row while the session is being saved do not sign the user out", async () => {
  const { phone } = await setUpField()
  for (let first = 0; first < 16; first++) {
    for (let second = 0; second < 16; second++) {
      for (const steps of [first, second]) {
        await phone.restart()
        phone.running.stepsLeft = steps
        await settle()
      }
      await phone.restart()
      await settle()
      expect(phone.session.status).toBe("signed_in")
    }
  }
})

test("when Android ends the app behind the camera, the photo reaches its criterion", async () => {
  const { phone, runner, onServer } = await setUpField()
  await runner.start()
  phone.camera.whileOpen = () => {
    phone.kill()
    phone.camera.undelivered = [phone.camera.shoot(picture("drain"))]
  }
  void runner.addPhotos(3)
  await settle()

  await phone.restart()
  expect(phone.workspace.picker.interruption()).toEqual({ owner: runner.owner(3), recovered: true })
  expect(runner.place()).toBe(3)
  await settle()
  expect(await onServer.picturesAt(3)).toEqual(["drain"])
})

test("when Android ends the app behind the camera and keeps no photo, a retake is offered once", async () => {
  const { phone, runner } = await setUpField()
  await runner.start()
  phone.camera.whileOpen = phone.kill
  void runner.addPhotos(3)
  await settle()

  await phone.restart()
  expect(phone.workspace.picker.interruption()).toEqual({
    owner: runner.owner(3),
    recovered: false,
  })
  await settle()
  await phone.restart()
  expect(phone.workspace.picker.interruption()).toBeNull()
})

test("a language switch in mid-visit reloads to the same place, with nothing lost", async () => {
  const { phone, runner, goOffline } = await setUpField()
  goOffline()
  await runner.start()
  const stillCompressing = [phone.camera.shoot(picture("shelf"))]
  runner.answer(0, { value: "pass" })
  runner.answer(2, { observation: "حرارة الفريزر " })
  void phone.workspace.intake.add({ owner: runner.owner(2), draft: false }, stillCompressing)
  void phone.workspace.drafts.write("item-form", { title: "Half a tit" })

  await phone.workspace.flush()
  await phone.restart()

  expect(runner.place()).toBe(2)
  expect(runner.answerAt(0).value).toBe("pass")
  expect(runner.answerAt(2).observation).toBe("حرارة الفريزر ")
  expect(runner.photosAt(2)).toHaveLength(1)
  expect(await phone.workspace.drafts.read("item-form")).toEqual({ title: "Half a tit" })
})

test("a reply or a refetch that lands while the inspector is typing leaves the typing alone", async () => {
  const { phone, link, runner, onServer } = await setUpField()
  await runner.start()
  link.latencyMs = 700
  let typed = ""
  const slips: string[] = []
  phone.workspace.signals.on(`criteria:${runner.id}`, () => {
    if (runner.answerAt(0).observation !== typed) slips.push(runner.answerAt(0).observation)
  })

  for (const letter of "Door seal is torn ") {
    typed += letter
    runner.answer(0, { observation: typed })
    void runner.refetch()
    await wait(letter === " " ? 4 * SECOND : 300)
  }
  await wait(6 * MINUTE)

  expect(slips).toEqual([])
  expect(runner.answerAt(0).observation).toBe("Door seal is torn ")
  expect(onServer.answerAt(0).observation).toBe("Door seal is torn")
  expect(runner.syncState()).toBe("synced")
})

test("a fetch that was asked for before an acknowledgement cannot undo it", async () => {
  const { link, runner } = await setUpField()
  let release = () => {}
  link.beforeReply = ({ method }) => method === "GET" && new Promise((done) => (release = done))
  const slowFetch = runner.refetch()
  await settle()
  await runner.start()
  runner.answer(0, { value: "pass" })
  await runner.addPhotos(0, picture("sink"))
  await wait(2 * SECOND)
  expect(runner.syncState()).toBe("synced")

  release()
  await slowFetch
  expect(runner.shown().status).toBe("in_progress")
  expect(runner.answerAt(0).value).toBe("pass")
  expect(runner.photosAt(0)).toMatchObject([{ upload_state: "uploaded" }])
})
