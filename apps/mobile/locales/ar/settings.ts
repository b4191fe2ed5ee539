import type { ArabicFor } from "@/locales/arabic-for"
import type { settings as english } from "@/locales/en/settings"

export const settings: ArabicFor<typeof english> = {}
