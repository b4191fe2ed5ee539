import type { ArabicFor } from "@/locales/arabic-for"
import type { assessment as english } from "@/locales/en/assessment"

export const assessment: ArabicFor<typeof english> = {}
