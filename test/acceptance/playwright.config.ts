import { defineConfig } from "@playwright/test"
import { findChromium } from "./support/chromium"

// Workers read this file too, and inherit the value. Runs side by side each get a folder.
process.env.JAWLA_RUN_ID ??= String(process.pid)

export default defineConfig({
  globalSetup: "./support/global-setup.ts",
  outputDir: `../../test-results/${process.env.JAWLA_RUN_ID}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only when tried again is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  reportSlowTests: null,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "acceptance", testMatch: "*.test.ts" },
    { name: "sample", testMatch: "sample.setup.ts" },
    { name: "tour", testMatch: "*.tour.ts", dependencies: ["sample"] },
  ],
})
