import type { ArabicFor } from "@/locales/arabic-for"
import type { actionItems as english } from "@/locales/en/action-items"

export const actionItems: ArabicFor<typeof english> = {}
