import type { ArabicFor } from "@/locales/arabic-for"
import type { branches as english } from "@/locales/en/branches"

export const branches: ArabicFor<typeof english> = {}
