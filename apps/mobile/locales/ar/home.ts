import type { ArabicFor } from "@/locales/arabic-for"
import type { home as english } from "@/locales/en/home"

export const home: ArabicFor<typeof english> = {}
