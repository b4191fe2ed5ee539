import type { ArabicFor } from "@/locales/arabic-for"
import type { users as english } from "@/locales/en/users"

export const users: ArabicFor<typeof english> = {}
