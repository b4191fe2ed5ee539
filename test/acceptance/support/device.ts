import type { Locale } from "@jawla/domain"
import type { Browser } from "@playwright/test"

export const SIZES = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
}
export type Size = keyof typeof SIZES

// A page that a route has served counts as a public site, and the test's backend is on loopback.
const REACH_LOOPBACK = "local-network-access"
// Chromium logs every request that fails or is refused, even one that the app expects and handles.
const EXPECTED_FAILURE = /^Failed to load resource: (net::|.* status of (401|409|422))/

/** A browser context that stands for one phone or tablet, with its own storage and network. */
export async function openDevice(browser: Browser, apiUrl: string, locale: Locale, size: Size) {
  const appUrl = String(process.env.JAWLA_APP_URL)
  const context = await browser.newContext({
    viewport: SIZES[size],
    locale: locale === "ar" ? "ar-SA" : "en-GB",
    timezoneId: "Asia/Riyadh",
    reducedMotion: "reduce",
    permissions: ["camera", REACH_LOOPBACK],
  })
  await context.addInitScript((url) => Object.assign(window, { JAWLA_API_URL: url }), apiUrl)
  // A development server would reload the page whenever a file is saved.
  await context.routeWebSocket(/\/(hot|message)/, () => {})

  const page = await context.newPage()
  const crashes: string[] = []
  const consoleErrors: string[] = []
  page.on("pageerror", (error) => crashes.push(error.stack ?? error.message))
  page.on("console", (message) => {
    const text = message.text()
    if (message.type() === "error" && !EXPECTED_FAILURE.test(text)) consoleErrors.push(text)
  })
  await page.goto(appUrl)

  const appFiles = new URL("/**", appUrl).href
  return {
    page,
    crashes,
    consoleErrors,

    /** Airplane mode. The app's own files still load, as they do on a phone. */
    async goOffline() {
      await context.route(appFiles, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      )
      await context.setOffline(true)
    },

    goOnline: () => context.setOffline(false),

    /** Ends the app with no warning, and launches it again. */
    async restart() {
      await page.goto(appUrl)
    },

    async denyCamera() {
      await context.clearPermissions()
      await context.grantPermissions([REACH_LOOPBACK])
    },

    async close() {
      await context.unrouteAll({ behavior: "ignoreErrors" })
      await context.close()
    },
  }
}

export type Device = Awaited<ReturnType<typeof openDevice>>
