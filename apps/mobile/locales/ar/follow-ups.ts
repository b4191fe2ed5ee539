import type { ArabicFor } from "@/locales/arabic-for"
import type { followUps as english } from "@/locales/en/follow-ups"

export const followUps: ArabicFor<typeof english> = {}
