import { randomUUID } from "node:crypto"
import sharp from "sharp"
import type { Organization } from "../support/organization"
import type { App } from "./support/app"
import { containing } from "./support/controls"
import { NOT_AN_IMAGE, type TestFile, testPhoto, testPhotos } from "./support/photos"
import { expect, test } from "./support/test"

/** Opens a new task, and gives a way to read its photos off the server. */
async function openTask(app: App, org: Organization) {
  const { api } = org.operations
  const id = randomUUID()
  const branch_id = (await org.addBranch()).id
  await api.post("/requests", { id, branch_id, type: "task", title: "Stocktake", priority: "low" })
  await app.openLink(`/requests/${id}`)
  return async () => (await api.get(`/requests/${id}`)).photos
}

async function addFromGallery(app: App, files: TestFile[]) {
  await app.tap(app.t("photos.add"))
  await app.supplyFiles(app.dialog.button(app.t("photos.fromGallery")), files)
}

test("stored photos are upright, at most 1600 px, never enlarged and without location", async ({
  org,
  launch,
}) => {
  const app = await launch({ as: org.operations })
  const storedPhotos = await openTask(app, org)
  // Its left half is black, and its orientation says that the left side is the top.
  const onItsSide = await sharp({
    create: { width: 1000, height: 500, channels: 3, background: "white" },
  })
    .extend({ left: 1000, background: "black" })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  const located = [
    await testPhoto({ width: 300, height: 200 }),
    await testPhoto({ width: 1800, height: 450, format: "png" }),
    await testPhoto({ width: 640, height: 480, format: "webp" }),
  ]
  for (const { buffer } of located) expect((await sharp(buffer).metadata()).exif).toBeDefined()

  await addFromGallery(app, [
    { name: "side.jpg", mimeType: "image/jpeg", buffer: onItsSide },
    ...located,
  ])
  await expect.poll(storedPhotos).toHaveLength(4)

  const files = []
  for (const { id } of await storedPhotos())
    files.push(await org.operations.api.get(`/photos/${id}`))
  const facts = await Promise.all(files.map((file) => sharp(file).metadata()))
  expect(facts.map(({ format, width, height }) => `${format} ${width}x${height}`)).toEqual([
    "jpeg 400x1600",
    "jpeg 300x200",
    "jpeg 1600x400",
    "jpeg 640x480",
  ])
  expect(facts.filter(({ exif, xmp }) => exif ?? xmp)).toEqual([])
  const shades = await sharp(files[0]).greyscale().raw().toBuffer()
  expect(shades.at(0)).toBeLessThan(20)
  expect(shades.at(-1)).toBeGreaterThan(235)
})

test("a file that is not an image and an eleventh photo are explained, and the rest are kept", async ({
  org,
  launch,
}) => {
  const app = await launch({ as: org.operations })
  const { t } = app
  const storedPhotos = await openTask(app, org)

  await addFromGallery(app, [NOT_AN_IMAGE])
  await expect(app.text(t("errors.not_an_image"))).toBeVisible()
  await addFromGallery(app, [NOT_AN_IMAGE, await testPhoto()])
  await expect(app.text(t("photos.someNotImages"))).toBeVisible()
  await addFromGallery(app, await testPhotos(10))
  await expect(app.text(t("photos.overLimit", { limit: 10 }))).toBeVisible()
  await expect.poll(storedPhotos).toHaveLength(10)

  await app.tap(t("photos.add"))
  await expect(app.dialog.text(t("photos.limit", { limit: 10 }))).toBeVisible()
  await expect(app.dialog.button(t("photos.takePhoto"))).toBeHidden()
})

for (const [locale, onwardKey, swipeFrom, swipeTo] of [
  ["en", "ArrowRight", 350, 30],
  ["ar", "ArrowLeft", 30, 350],
] as const) {
  test(`the viewer steps in reading order, zooms and removes after asking, in ${locale}`, async ({
    org,
    launch,
  }) => {
    const app = await launch({ as: org.operations, locale })
    const { t, page, dialog } = app
    const storedPhotos = await openTask(app, org)
    const position = (number: number, total = 4) => t("photos.position", { number, total })
    const showing = (number: number, total?: number) =>
      expect(dialog.find("heading", position(number, total))).toBeVisible()
    const drawnWidth = async () => (await dialog.find("img").boundingBox())?.width
    await addFromGallery(app, await testPhotos(4))
    await expect.poll(storedPhotos).toHaveLength(4)
    const before = await storedPhotos()

    await app.tap(containing(position(1)))
    await dialog.tap(t("photos.next"))
    await showing(2)
    await page.keyboard.press(onwardKey)
    await showing(3)
    await page.mouse.move(swipeFrom, 420)
    await page.mouse.down()
    await page.mouse.move(swipeTo, 420, { steps: 16 })
    await page.mouse.up()
    await showing(4)

    await dialog.tap(t("photos.zoomIn"))
    await expect.poll(drawnWidth).toBeGreaterThan(2 * 390)
    await page.keyboard.press("-")
    await expect.poll(drawnWidth).toBe(390)

    await dialog.tap(t("photos.remove.action"))
    await dialog.tap(t("common.cancel"))
    await showing(4)
    await dialog.tap(t("photos.remove.action"))
    await dialog.tap(t("common.remove"))
    await showing(3, 3)
    await expect.poll(storedPhotos).toEqual(before.slice(0, 3))
    await page.keyboard.press("Escape")
    await expect(app.find("dialog")).toBeHidden()
  })
}

test("a queued photo whose file is gone says so, and can be retaken", async ({ org, launch }) => {
  const app = await launch({ as: org.operations })
  const { t } = app
  const storedPhotos = await openTask(app, org)
  await expect(app.button(t("photos.add"))).toBeVisible()
  await app.goOffline()
  await addFromGallery(app, await testPhotos(1))
  await expect(app.row(t("photos.states.local"))).toBeVisible()

  await app.page.evaluate(async () => {
    const opening = indexedDB.open("jawla-documents")
    await new Promise((resolve) => opening.addEventListener("success", resolve))
    const files = opening.result.transaction("files", "readwrite").objectStore("files")
    const paths = files.getAllKeys()
    await new Promise((resolve) => paths.addEventListener("success", resolve))
    for (const path of paths.result) if (String(path).endsWith(".jpg")) files.delete(path)
  })
  await app.goOnline()

  await app.row(t("photos.states.missing")).click()
  await app.dialog.tap(t("photos.retake"))
  await app.supplyFiles(app.dialog.button(t("photos.takePhoto")), await testPhotos(1))
  const only = t("photos.position", { number: 1, total: 1 })
  await expect(app.row(only, t("photos.states.uploaded"))).toBeVisible()
  expect(await storedPhotos()).toHaveLength(1)
})

test("a form that was ended behind the camera comes back, and offers the photo again", async ({
  org,
  launch,
}) => {
  const branch = await org.addBranch()
  const manager = await org.addMember("branch_manager", { branch_ids: [branch.id] })
  const app = await launch({ as: manager })
  const { t, page } = app
  await app.openArea("Requests")
  await app.tap(t("requests.new"))
  await app.fill(t("followUps.fields.title"), "Broken tile")
  await addFromGallery(app, await testPhotos(1))
  await expect(app.button(t("photos.position", { number: 1, total: 1 }))).toBeVisible()
  await app.tap(t("photos.add"))
  await Promise.all([page.waitForEvent("filechooser"), app.dialog.tap(t("photos.takePhoto"))])

  await app.restart()
  await expect(app.dialog.text(t("photos.interrupted"))).toBeVisible()
  await app.supplyFiles(app.dialog.button(t("photos.takePhoto")), await testPhotos(1))
  await expect(app.field(t("followUps.fields.title"))).toHaveValue("Broken tile")
  await app.tap(t("common.save"))

  await app.row("Broken tile").click()
  await expect(app.row(t("photos.states.uploaded"))).toHaveCount(2)
})
