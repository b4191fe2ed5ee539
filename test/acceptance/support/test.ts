import type { Locale } from "@jawla/domain"
import { test as base, expect } from "@playwright/test"
import { startBackend } from "../../support/backend"
import { createOrganization, type Organization } from "../../support/organization"
import { type App, driveApp, type Login } from "./app"
import { type Device, openDevice, type Size } from "./device"

interface Fixtures {
  /** The real backend, empty, on a database and a mail server of this test's own. */
  backend: Awaited<ReturnType<typeof startBackend>>
  apiUrl: string
  /** An organization on that backend, with its first operations user. */
  org: Organization
  /** Launches the app on a new device, and signs in if given a login. */
  launch(options?: { as?: Login; locale?: Locale; size?: Size }): Promise<App>
}

interface WorkerFixtures {
  /** Dropping a database waits for a checkpoint, so the next test starts meanwhile. */
  closeInBackground(server: { close(): Promise<unknown> }): void
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  closeInBackground: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const closing: Promise<unknown>[] = []
      await provide((server) => closing.push(server.close()))
      await Promise.all(closing)
    },
    { scope: "worker" },
  ],

  backend: async ({ closeInBackground }, provide) => {
    const backend = await startBackend({ settings: { ALLOWED_ORIGINS: process.env.JAWLA_APP_URL } })
    await provide(backend)
    closeInBackground(backend)
  },

  apiUrl: ({ backend }, provide) => provide(backend.url),

  org: async ({ backend }, provide) => provide(await createOrganization(backend)),

  launch: async ({ browser, apiUrl }, provide) => {
    const devices: Device[] = []
    await provide(async ({ as: login, locale = "en", size = "phone" } = {}) => {
      const device = await openDevice(browser, apiUrl, locale, size)
      devices.push(device)
      const app = driveApp(device, locale, size)
      if (login) await app.signIn(login)
      return app
    })
    await Promise.all(devices.map((device) => device.close()))
    expect(
      devices.flatMap((device) => device.crashes),
      "uncaught errors",
    ).toEqual([])
  },
})

export { expect }
