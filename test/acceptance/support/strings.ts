import { createRequire } from "node:module"
// The modules below require this ES module, which only works once it has been imported.
import "@jawla/domain"

// Node takes the app's package for CommonJS, and finds no named exports in its TypeScript.
const require = createRequire(import.meta.url)

export const { i18n }: typeof import("@/lib/i18n") = require("@/lib/i18n")
export const { createFormatter }: typeof import("@/lib/format") = require("@/lib/format")
