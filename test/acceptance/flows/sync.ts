import { expect } from "@playwright/test"
import type { App } from "../support/app"

export const syncPill = (app: App) => app.button(app.t("sync.pill", { waiting: 1 }))

export async function expectAllSynced(app: App) {
  await app.openArea("Settings")
  await expect(app.text(app.t("sync.queue.empty"))).toBeVisible()
}
