import type { ArabicFor } from "@/locales/arabic-for"
import type { requests as english } from "@/locales/en/requests"

export const requests: ArabicFor<typeof english> = {}
