import { expect, test } from "vitest"
import { picture } from "../support/camera"
import { isCall, setUpField } from "../support/field"
import { MINUTE, SECOND, settle, wait } from "../support/time"

const pictures = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => picture(`${prefix}${index}`))

test("ten photos added quickly to two criteria are ten files, each with the right owner", async () => {
  const { phone, runner, onServer } = await setUpField()
  await runner.start()
  await Promise.all(pictures("", 10).map((image, index) => runner.addPhotos(index % 2, image)))
  await settle()

  expect(phone.files.photoPaths()).toHaveLength(10)
  expect(await onServer.picturesAt(0)).toEqual(["0", "2", "4", "6", "8"])
  expect(await onServer.picturesAt(1)).toEqual(["1", "3", "5", "7", "9"])
})

test("the limit of ten counts the photos that are still being compressed", async () => {
  const { runner } = await setUpField()
  await runner.start()
  const picks = [runner.addPhotos(0, ...pictures("a", 7)), runner.addPhotos(0, ...pictures("b", 7))]

  expect(await Promise.all(picks)).toMatchObject([
    { added: 7, problem: null },
    { added: 3, problem: "too_many_photos" },
  ])
  expect(await runner.addPhotos(0)).toMatchObject({ added: 0, problem: "too_many_photos" })
})

test("an eleventh photo from a second device fails, and goes once another is removed", async () => {
  const { runner, onServer, addPhone } = await setUpField()
  await runner.start()
  const tablet = await addPhone()
  await tablet.runner.addPhotos(0, ...pictures("a", 10))
  await settle()
  await runner.addPhotos(0, picture("eleventh"))
  await settle()
  await runner.refetch()
  expect(runner.photosAt(0).at(-1)).toMatchObject({
    upload_state: "failed",
    failure: "too_many_photos",
  })

  await runner.removePhoto(runner.photosAt(0)[0].id)
  await settle()
  expect(await onServer.picturesAt(0)).toContain("eleventh")
})

test("a file that is not an image is named as such, and the others are added", async () => {
  const { runner } = await setUpField()
  await runner.start()
  const result = await runner.addPhotos(0, Buffer.from("%PDF-1.7"), picture("sink"))

  expect(result).toEqual({ outcome: "added", added: 1, problem: "not_an_image" })
})

test("a photo removed while it is on its way is removed from the server too", async () => {
  const { phone, link, runner, onServer } = await setUpField()
  await runner.start()
  link.beforeReply = (call) => isCall("POST", /photos/)(call) && runner.removePhoto(call.body.id)
  await runner.addPhotos(0, picture("blurred"))
  await wait(2 * SECOND)

  expect([await onServer.picturesAt(0), runner.photosAt(0), phone.files.photoPaths()]).toEqual([
    [],
    [],
    [],
  ])
  expect(runner.syncState()).toBe("synced")
})

test("after the documents folder moves, all photos upload, and a missing one can be retaken", async () => {
  const { phone, runner, onServer, goOffline, goOnline } = await setUpField()
  goOffline()
  await runner.start()
  await runner.addPhotos(0, picture("first"), picture("lost"), picture("third"))
  await runner.submit()
  const [first, lost] = runner.photosAt(0)

  phone.files.root = "file:///after-the-update/Documents"
  phone.files.cache.clear()
  phone.files.documents.delete(phone.files.photoPaths().find((path) => path.includes(lost.id)))
  await phone.restart()
  await goOnline()
  expect((await phone.workspace.imageSource(first.id, "thumb")).uri).toContain("after-the-update")
  expect(await onServer.picturesAt(0)).toEqual(["first", "third"])
  expect(runner.photosAt(0)[1]).toMatchObject({
    upload_state: "failed",
    failure: "photo_file_missing",
  })
  expect(runner.shown().status).toBe("in_progress")

  await runner.removePhoto(lost.id)
  await runner.addPhotos(0, picture("retaken"))
  await runner.submit()
  await settle()
  expect(await onServer.picturesAt(0)).toEqual(["first", "retaken", "third"])
  expect([onServer.visit().status, runner.syncState()]).toEqual(["completed", "synced"])
})

test("a photo is drawn from its file until the submit is confirmed, then from the server", async () => {
  const { phone, runner, inspector } = await setUpField()
  const { imageSource } = phone.workspace
  await runner.start()
  await runner.addPhotos(0, picture("sink"))
  await wait(11 * MINUTE)
  const [{ id }] = runner.photosAt(0)
  expect((await imageSource(id, "thumb")).uri).toMatch(/^file:/)

  await runner.submit()
  await settle()
  const source = await imageSource(id, "thumb")
  expect(source).toEqual({
    uri: `/photos/${id}?size=thumb`,
    headers: { Authorization: `Bearer ${phone.keychain.tokens.accessToken}` },
    cacheKey: `${inspector.id}/${id}/thumb`,
  })
  expect((await imageSource(id, "thumb", source)).headers).not.toEqual(source.headers)
})
