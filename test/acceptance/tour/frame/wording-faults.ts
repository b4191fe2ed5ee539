import type { Page } from "@playwright/test"
import { i18n } from "../../support/strings"

const ARABIC = i18n.getResourceBundle("ar", "translation")
const UNRESOLVED = new RegExp(
  `\\b(${Object.keys(ARABIC).join("|")})\\.\\w|{{|\\b(undefined|NaN)\\b|\\[object`,
)
// The fields of the API that hold what people typed, which may be in either language.
const TYPED_FIELD =
  /^(display_name|email|code|city|category|description|observation|notes|body|(name|title|text)(_ar|_en)?)$/

const latinPhrases = (text: string) => text.match(/[a-z]+( [a-z]+)*/gi) ?? []

/** Runs in the page: all that is shown or read out, apart from what fields hold. */
function readScreen() {
  const shown = [...document.body.querySelectorAll("*")].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  )
  const fields = [...document.querySelectorAll<HTMLInputElement>("input, textarea")]
  const texts = shown.flatMap((element) => [
    ...["aria-label", "aria-valuetext", "placeholder", "alt"].map((name) =>
      element.getAttribute(name),
    ),
    ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : null)),
  ])
  return {
    isArabic: document.dir === "rtl",
    texts: [...new Set(texts.filter((text) => text !== null))],
    typed: fields.map((field) => field.value),
  }
}

/** Gives a function that finds missing keys, and English on an Arabic screen that nobody typed. */
export function watchWording(page: Page) {
  const allowed = new Set<string>()
  const allow = (text: string) => latinPhrases(text).forEach((phrase) => allowed.add(phrase))
  const allowFields = (json: string, fields: RegExp) =>
    JSON.parse(json, (key, value) => typeof value === "string" && fields.test(key) && allow(value))

  allowFields(JSON.stringify(ARABIC).replace(/{{\w+}}/g, ""), /./)
  const replies: Promise<unknown>[] = []
  page.on("response", (response) => {
    if (!response.headers()["content-type"]?.includes("json")) return
    // A reply that a restart cuts off was never shown.
    replies.push(
      response
        .text()
        .then((json) => allowFields(json, TYPED_FIELD))
        .catch(() => {}),
    )
  })

  // A title may be cut short, and two names may stand side by side.
  const isAllowed = (phrase: string) =>
    allowed.has(phrase) ||
    (phrase.includes(" ") &&
      [...allowed].some((known) => known.startsWith(phrase) || phrase.startsWith(`${known} `)))

  return async (): Promise<string[]> => {
    const { isArabic, texts, typed } = await page.evaluate(readScreen)
    await Promise.all(replies)
    typed.forEach(allow)
    return texts.flatMap((text) => {
      if (UNRESOLVED.test(text)) return `a missing key or value: "${text}"`
      return isArabic && !latinPhrases(text).every(isAllowed)
        ? `English on an Arabic screen: "${text}"`
        : []
    })
  }
}
