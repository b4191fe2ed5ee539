export const LOCALES = ["ar", "en"] as const
export type Locale = (typeof LOCALES)[number]

// PostgreSQL stores neither NUL nor half of a surrogate pair, and a typist can see neither.
// oxlint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/gu
// Text copied out of an Arabic message often carries these.
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g
const VOWEL_MARKS_AND_TATWEEL = /[\u064b-\u065f]|\u0670|\u0640/g

export function characterCount(text: string): number {
  let count = 0
  for (let index = 0; index < text.length; count++) {
    index += (text.codePointAt(index) ?? 0) > 0xffff ? 2 : 1
  }
  return count
}

/** Text as it is stored: trimmed, and empty when nothing in it can be seen. */
export function cleanText(text: string): string {
  const cleaned = text.replace(UNSTORABLE, "").trim()
  return cleaned.replace(INVISIBLE_MARKS, "").trim() === "" ? "" : cleaned
}

/** A typed number, code or address, with ASCII digits and nothing invisible in it. */
export function cleanToken(text: string): string {
  // Both Arabic digit blocks start at a multiple of 16.
  return cleanText(text.replace(INVISIBLE_MARKS, "")).replace(/[٠-٩۰-۹]/g, (digit) =>
    String(digit.charCodeAt(0) % 16),
  )
}

/** The form in which a query and the text that it searches are compared. */
export function searchForm(text: string): string {
  return cleanToken(text.normalize("NFKC"))
    .toLowerCase()
    .replace(VOWEL_MARKS_AND_TATWEEL, "")
    .replace(/[أإآٱ]/g, "ا")
    .replace(/ة/g, "ه")
    .replace(/ى/g, "ي")
    .replace(/\s+/g, " ")
}

export function cutAtWord(text: string, maxLength: number): string {
  const characters = Array.from(cleanText(text).replace(/\s+/g, " "))
  if (characters.length <= maxLength) return characters.join("")
  const lastSpace = characters.lastIndexOf(" ", maxLength - 1)
  return `${characters.slice(0, lastSpace > 0 ? lastSpace : maxLength - 1).join("")}…`
}

export type Bilingual<Field extends string> = Record<`${Field}_${Locale}`, string>

/** `localized(branch, "name", "ar")` is the Arabic name, or the English one if that is empty. */
export function localized<Field extends string>(
  record: NoInfer<Bilingual<Field>>,
  field: Field,
  locale: Locale,
): string {
  return record[`${field}_${locale}`] || record[`${field}_${locale === "ar" ? "en" : "ar"}`]
}
