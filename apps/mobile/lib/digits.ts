import type { Locale } from "@jawla/domain"

const ARABIC_INDIC_ZERO = 0x660

/** Our own map, because a phone's locale data decides for itself which digits Arabic has. */
export function inDigitsOf(locale: Locale, value: number | string): string {
  const text = String(value)
  if (locale !== "ar") return text
  return text
    .replace(/(\d)\.(?=\d)/g, "$1٫")
    .replace(/\d/g, (digit) => String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)))
}
