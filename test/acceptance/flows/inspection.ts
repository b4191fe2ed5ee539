import type { AnswerValue, Bilingual } from "@jawla/domain"
import { expect, type Locator } from "@playwright/test"
import type { App } from "../support/app"
import { containing } from "../support/controls"
import type { TestFile } from "../support/photos"

type Criterion = Bilingual<"text">

/** A criterion's part of the runner or of the report. */
export const cardOf = (app: App, criterion: Criterion) =>
  app.find("group", app.format.localized(criterion, "text"))

export const optionOf = (app: App, criterion: Criterion, value: AnswerValue | number) =>
  app
    .within(cardOf(app, criterion))
    .find(
      "radio",
      typeof value === "number" ? app.format.number(value) : app.t(`assessment.answers.${value}`),
    )

export const scoreOf = (app: App) => app.within(app.find("group", app.t("report.score")))

export const thumbnail = (app: App, number: number, total: number) =>
  app.button(containing(app.t("photos.position", { number, total })))

/** From Home. */
export async function startVisit(app: App, branch: Bilingual<"name">) {
  await app.row(app.format.localized(branch, "name")).click()
  await app.tap(app.t("visits.start"))
}

export function answer(app: App, criterion: Criterion, value: AnswerValue | number) {
  return optionOf(app, criterion, value).click()
}

export async function observe(app: App, criterion: Criterion, observation: string) {
  await app.within(cardOf(app, criterion)).tap(app.t("assessment.addObservation"))
  await app.fill(app.t("assessment.observation"), observation)
}

export async function addPhotos(
  app: App,
  criterion: Criterion,
  files: TestFile[],
  from: "fromGallery" | "takePhoto" = "fromGallery",
) {
  await app.within(cardOf(app, criterion)).tap(app.t("assessment.addPhoto"))
  await app.supplyFiles(app.dialog.button(app.t(`photos.${from}`)), files)
}

export async function submitVisit(app: App) {
  await app.tap(app.t("assessment.submit"))
  await app.save(app.t("report.submit"))
}

export async function openReport(app: App, branch: Bilingual<"name">) {
  await app.openArea("Visits")
  await app.find("tab", app.t("visits.tabs.completed")).click()
  await app.row(app.format.localized(branch, "name")).click()
}

export async function expectDrawn(photo: Locator) {
  await photo.scrollIntoViewIfNeeded()
  const width = () =>
    photo
      .locator("img")
      .last()
      .evaluate((image: HTMLImageElement) => image.naturalWidth)
  await expect.poll(width).toBeGreaterThan(0)
}
