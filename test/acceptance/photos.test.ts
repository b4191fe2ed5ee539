import { randomUUID } from "node:crypto"
import sharp from "sharp"
import type { Organization } from "../support/organization"
import { thumbnail } from "./flows/inspection"
import type { App } from "./support/app"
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

const expectShowing = (app: App, number: number, total: number) =>
  expect(app.dialog.find("heading", app.t("photos.position", { number, total }))).toBeVisible()

/** By a button, a key and a swipe, each in the reader's direction. */
async function stepThroughFour(app: App) {
  const { page } = app
  const [key, from, to] =
    app.locale === "ar" ? (["ArrowLeft", 30, 350] as const) : (["ArrowRight", 350, 30] as const)
  await thumbnail(app, 1, 4).click()
  await app.dialog.tap(app.t("photos.next"))
  await expectShowing(app, 2, 4)
  await page.keyboard.press(key)
  await expectShowing(app, 3, 4)
  await page.mouse.move(from, 420)
  await page.mouse.down()
  await page.mouse.move(to, 420, { steps: 16 })
  await page.mouse.up()
  await expectShowing(app, 4, 4)
}

test("photos from the gallery", async ({ org, launch }) => {
  const app = await launch({ as: org.operations })
  const { t, page, dialog } = app
  const storedPhotos = await openTask(app, org)

  await test.step("are stored upright, at most 1600 px, never enlarged and without location", async () => {
    const located = [
      await testPhoto({ width: 2000, height: 500, orientation: 6 }),
      await testPhoto({ width: 300, height: 200 }),
      await testPhoto({ width: 1800, height: 450, format: "png" }),
      await testPhoto({ width: 640, height: 480, format: "webp" }),
    ]
    for (const { buffer } of located) expect((await sharp(buffer).metadata()).exif).toBeDefined()
    await addFromGallery(app, located)
    await expect.poll(storedPhotos).toHaveLength(4)

    const files = []
    for (const { id } of await storedPhotos()) {
      files.push(await org.operations.api.get(`/photos/${id}`))
    }
    const facts = await Promise.all(files.map((file) => sharp(file).metadata()))
    expect(facts.map(({ format, width, height }) => `${format} ${width}x${height}`)).toEqual([
      "jpeg 400x1600",
      "jpeg 300x200",
      "jpeg 1600x400",
      "jpeg 640x480",
    ])
    expect(facts.filter(({ exif, xmp }) => exif ?? xmp)).toEqual([])
    // A quarter turn has put the black top edge on the right.
    const topRow = (await sharp(files[0]).greyscale().raw().toBuffer()).subarray(0, 400)
    expect(topRow.at(-1)).toBeLessThan(5)
    expect(topRow.at(0)).toBeGreaterThan(5)
  })

  await test.step("are stepped through and zoomed", async () => {
    const drawnWidth = async () => (await dialog.find("img").boundingBox())?.width
    await stepThroughFour(app)
    await dialog.tap(t("photos.zoomIn"))
    await expect.poll(drawnWidth).toBeGreaterThan(2 * 390)
    await page.keyboard.press("-")
    await expect.poll(drawnWidth).toBe(390)
    await page.keyboard.press("Escape")
  })

  await test.step("stop at ten and leave out other files, saying why", async () => {
    await addFromGallery(app, [NOT_AN_IMAGE])
    await expect(app.text(t("errors.not_an_image"))).toBeVisible()
    await addFromGallery(app, [NOT_AN_IMAGE, await testPhoto()])
    await expect(app.text(t("photos.someNotImages"))).toBeVisible()
    await addFromGallery(app, await testPhotos(6))
    await expect(app.text(t("photos.overLimit", { limit: 10 }))).toBeVisible()
    await expect.poll(storedPhotos).toHaveLength(10)

    await app.tap(t("photos.add"))
    await expect(dialog.text(t("photos.limit", { limit: 10 }))).toBeVisible()
    await expect(dialog.button(t("photos.takePhoto"))).toBeHidden()
  })
})

test("the viewer, in Arabic", async ({ org, launch }) => {
  const app = await launch({ as: org.operations, locale: "ar" })
  const { t, page, dialog } = app
  const storedPhotos = await openTask(app, org)
  await addFromGallery(app, await testPhotos(4))
  await expect.poll(storedPhotos).toHaveLength(4)
  const before = await storedPhotos()

  await test.step("steps from right to left", () => stepThroughFour(app))

  await test.step("removes the photo that it asked about", async () => {
    await dialog.tap(t("photos.remove.action"))
    await dialog.tap(t("common.cancel"))
    await expectShowing(app, 4, 4)
    await dialog.tap(t("photos.remove.action"))
    await dialog.button(t("common.cancel")).press("ArrowRight")
    await dialog.tap(t("common.remove"))
    await expectShowing(app, 3, 3)
    await expect.poll(storedPhotos).toEqual(before.slice(0, 3))
    await dialog.tap(t("common.close"))
  })

  await test.step("retakes a queued photo whose file is gone", async () => {
    await app.goOffline()
    await addFromGallery(app, await testPhotos(1))
    await expect(app.row(t("photos.states.local"))).toBeVisible()
    await page.evaluate(async () => {
      const opening = indexedDB.open("jawla-documents")
      await new Promise((resolve) => opening.addEventListener("success", resolve))
      const files = opening.result.transaction("files", "readwrite").objectStore("files")
      const paths = files.getAllKeys()
      await new Promise((resolve) => paths.addEventListener("success", resolve))
      for (const path of paths.result) if (String(path).endsWith(".jpg")) files.delete(path)
    })
    await app.goOnline()

    await app.row(t("photos.states.missing")).click()
    await dialog.tap(t("photos.retake"))
    await app.supplyFiles(dialog.button(t("photos.takePhoto")), await testPhotos(1))
    await expect(app.row(t("photos.states.uploaded"))).toHaveCount(4)
    await expect(app.row(t("photos.states.missing"))).toBeHidden()
    expect(await storedPhotos()).toHaveLength(4)
  })
})
