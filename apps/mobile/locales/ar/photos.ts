import type { ArabicFor } from "@/locales/arabic-for"
import type { photos as english } from "@/locales/en/photos"

export const photos: ArabicFor<typeof english> = {}
