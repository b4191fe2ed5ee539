import type { Locale } from "@jawla/domain"

type Direction = "ltr" | "rtl"

const MARK = { ltr: "\u200e", rtl: "\u200f" }
const ISOLATE = { ltr: "\u2066", rtl: "\u2067" }
const END_ISOLATE = "\u2069"

const ARABIC = "\u0620-\u064a\u066e-\u06d3\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc"
const LATIN = "A-Za-zÀ-ÖØ-öø-ɏ"
const ARABIC_LETTER = new RegExp(`[${ARABIC}]`)
const LATIN_OR_DIGIT = new RegExp(`[${LATIN}0-9]`)
const FIRST_LETTER = new RegExp(`[${ARABIC}${LATIN}]`)

const PART = `[${LATIN}0-9٠-٩۰-۹]+`
const SIGN = `(?:(?<![^\\s(:،])[-+−±])?`
const TERM = `${PART}(?:[-_.,٫:/@'’&+=?#%°]+${PART})*(?:[%°](?! ?[${ARABIC}]))?`
const NEXT_TERM = `(?:[,:]? (?:[&°] ?)?(?=[${LATIN}])|(?<=[${LATIN}]) )${SIGN}${TERM}`
const LEFT_TO_RIGHT_RUN = new RegExp(`${SIGN}${TERM}(?:${NEXT_TERM})*`, "g")

export function directionOf(locale: Locale): Direction {
  return locale === "ar" ? "rtl" : "ltr"
}

/** The direction of most of the words, so that "FIFO غير مطبق" reads as the Arabic that it is. */
export function textDirection(text: string): Direction {
  if (!ARABIC_LETTER.test(text)) return "ltr"
  let lead = 0
  for (const word of text.split(/\s+/)) {
    if (ARABIC_LETTER.test(word)) lead++
    // A capitalised word is often a name, and a code (B-01, FIFO) belongs to no language.
    else if (/[a-z]/.test(word)) lead -= /^[A-Z]/.test(word) ? 0.5 : 1
  }
  return lead >= 0 ? "rtl" : "ltr"
}

/**
 * Makes a paragraph read in its own direction, with its codes and measurements intact: unaided,
 * `-18°C` shows as `C°18-` inside Arabic. Text that needs no help, or has had it, is unchanged.
 */
export function inOwnDirection(text: string): string {
  if (!ARABIC_LETTER.test(text) || !LATIN_OR_DIGIT.test(text) || text.includes(END_ISOLATE)) {
    return text
  }
  return text.replace(/.+/g, (paragraph) => {
    const direction = textDirection(paragraph)
    // Every platform takes a paragraph's direction from its first letter or mark.
    const misleads = textDirection(FIRST_LETTER.exec(paragraph)?.[0] ?? "") !== direction
    const body = direction === "rtl" ? paragraph.replace(LEFT_TO_RIGHT_RUN, isolateRun) : paragraph
    return misleads ? MARK[direction] + body : body
  })
}

function isolateRun(run: string): string {
  return LATIN_OR_DIGIT.test(run) ? ISOLATE.ltr + run + END_ISOLATE : run
}

/** Sets a name, code or title into a sentence without either one disturbing the other's order. */
export function isolate(text: string, sentence: Direction): string {
  const foreign = sentence === "rtl" ? LATIN_OR_DIGIT : ARABIC_LETTER
  if (!foreign.test(text)) return text
  const own = text.includes(END_ISOLATE) ? sentence : textDirection(text)
  return MARK[sentence] + ISOLATE[own] + inOwnDirection(text) + END_ISOLATE
}
