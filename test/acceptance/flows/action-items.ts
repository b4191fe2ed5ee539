import type { Bilingual } from "@jawla/domain"
import { expect } from "@playwright/test"
import type { App } from "../support/app"
import { cardOf } from "./inspection"

/** Due tomorrow, under the title that the form suggests. */
export async function raiseItem(app: App, criterion: Bilingual<"text">, assignee: string) {
  const { t } = app
  await app.within(cardOf(app, criterion)).tap(t("assessment.raiseItem"))
  await app.pick(t("followUps.fields.assignee"), assignee)
  await app.picker(t("followUps.fields.dueDate")).click()
  await app.dialog.tap(t("common.tomorrow"))
  await app.save(t("common.save"))
}

export async function openItems(app: App, scope: "mine" | "all" | "to_verify") {
  await app.openArea("ActionItems")
  await app.find("tab", app.t(`actionItems.scopes.${scope}`)).click()
}

export async function finishItem(app: App) {
  await app.tap(app.t("followUps.moves.in_progress"))
  await app.save(app.t("followUps.moves.done"))
}

export async function verifyItem(app: App) {
  const verify = app.t("followUps.moves.verified")
  await app.tap(verify)
  await app.dialog.tap(verify)
  await expect(app.button(verify)).toHaveCount(0)
}
