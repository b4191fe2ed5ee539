import { createRequire } from "node:module"
// The modules below require this ES module, which only works once it has been imported.
import "@jawla/domain"

// Node takes the app's package for CommonJS, and finds no named exports in its TypeScript.
const require = createRequire(import.meta.url)

const { i18n: appStrings }: typeof import("@/lib/i18n") = require("@/lib/i18n")
export const { createFormatter }: typeof import("@/lib/format") = require("@/lib/format")

/** Throws on a missing key: a test that expects such text to be absent would always pass. */
export const i18n = appStrings.cloneInstance({
  parseMissingKeyHandler(key) {
    throw new Error(`The app has no string "${key}".`)
  },
})
