import { join } from "node:path"
import { require } from "tsx/cjs/api"

// To Node the app is CommonJS and the domain an ES module, a mix that Playwright cannot load.
const APP_DIR = join(import.meta.dirname, "../../../apps/mobile")
process.env.TSX_TSCONFIG_PATH = join(APP_DIR, "tsconfig.json")
const fromApp = (path: string) => require(join(APP_DIR, path), import.meta.url)

const { i18n: appStrings }: typeof import("@/lib/i18n") = fromApp("lib/i18n.ts")
export const { createFormatter }: typeof import("@/lib/format") = fromApp("lib/format.ts")

/** Throws on a missing key: a test that expects such text to be absent would always pass. */
export const i18n = appStrings.cloneInstance({
  parseMissingKeyHandler(key) {
    throw new Error(`The app has no string "${key}".`)
  },
})
