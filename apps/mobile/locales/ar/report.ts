import type { ArabicFor } from "@/locales/arabic-for"
import type { report as english } from "@/locales/en/report"

export const report: ArabicFor<typeof english> = {}
