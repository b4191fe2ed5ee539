import type { ArabicFor } from "@/locales/arabic-for"
import type { templates as english } from "@/locales/en/templates"

export const templates: ArabicFor<typeof english> = {}
