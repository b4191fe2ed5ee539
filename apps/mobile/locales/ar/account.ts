import type { ArabicFor } from "@/locales/arabic-for"
import type { account as english } from "@/locales/en/account"

export const account: ArabicFor<typeof english> = {}
