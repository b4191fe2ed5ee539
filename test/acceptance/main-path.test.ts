import sharp from "sharp"
import {
  addPhotos,
  answer,
  cardOf,
  expectDrawn,
  observe,
  openReport,
  scoreOf,
  startVisit,
  submitVisit,
  thumbnail,
} from "./flows/inspection"
import { NOT_AN_IMAGE, testPhoto } from "./support/photos"
import { planVisit } from "./support/planned-visit"
import { expect, test } from "./support/test"

const OBSERVATION = "حرارة الفريزر -18°C في فرع B-01 (FIFO)"

/** A test photo's black edge shows which way up it is. */
async function describePhoto(bytes: Buffer) {
  const { format, width, height, exif } = await sharp(bytes).metadata()
  const isBlackAt = async (left: number, top: number) => {
    const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()
    return Math.max(...pixel) < 10
  }
  const black = (await isBlackAt(width / 2, 5))
    ? "top"
    : (await isBlackAt(width - 5, height / 2)) && "right"
  return { format, width, height, exif, black }
}

for (const [locale, size] of [
  ["ar", "tablet"],
  ["en", "phone"],
] as const) {
  test(`a visit done with no signal reaches the manager, ${locale} ${size}`, async ({
    org,
    launch,
  }) => {
    const { inspector, manager, branch, template, criteria, readPhotos } = await planVisit(org, [
      [{ weight: 2, photo_required: true }],
      [{ weight: 3 }, { weight: 3, answer_type: "rating", max_rating: 10 }],
    ])
    const app = await launch({ locale, size })
    const { t } = app
    const score = app.format.score(63.8)
    const fetchedAhead = app.page.waitForEvent("requestfinished", (request) =>
      request.url().endsWith(template.id),
    )
    await app.signIn(inspector)
    await fetchedAhead
    await app.goOffline()

    await startVisit(app, branch)
    await answer(app, criteria[0], "fail")
    await observe(app, criteria[0], OBSERVATION)
    await addPhotos(app, criteria[0], [NOT_AN_IMAGE])
    await expect(app.text(t("errors.not_an_image"))).toBeVisible()
    const twelveMegapixels = await testPhoto({ width: 4000, height: 3000, orientation: 6 })
    await addPhotos(app, criteria[0], [twelveMegapixels], "takePhoto")
    await addPhotos(app, criteria[0], [
      await testPhoto({ format: "png" }),
      await testPhoto({ format: "webp" }),
    ])
    await app.tap(t("common.next"))
    await answer(app, criteria[1], "pass")
    await answer(app, criteria[2], 7)
    await submitVisit(app)
    await expect(scoreOf(app).text(score)).toBeVisible()
    await expect(app.text(t("sync.states.pending"))).toBeVisible()

    await app.goOnline()
    await expect(app.text(t("sync.states.synced"))).toBeVisible()

    const managers = await launch({ as: manager, locale, size })
    await openReport(managers, branch)
    await expect(scoreOf(managers).text(score)).toBeVisible()
    await expect(managers.within(cardOf(managers, criteria[0])).text(OBSERVATION)).toBeVisible()
    for (const number of [1, 2, 3]) await expectDrawn(thumbnail(managers, number, 3))
    expect(await Promise.all((await readPhotos()).map(describePhoto))).toEqual([
      { format: "jpeg", width: 1200, height: 1600, black: "right" },
      { format: "jpeg", width: 640, height: 480, black: "top" },
      { format: "jpeg", width: 640, height: 480, black: "top" },
    ])
  })
}
