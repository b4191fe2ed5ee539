// Hermes has no Intl.PluralRules, and i18next would pick wrong Arabic plurals without a word.
import "intl-pluralrules"
import { type Locale, LOCALES } from "@jawla/domain"
import { createInstance, type FormatterModule } from "i18next"
import { initReactI18next } from "react-i18next"
import { directionOf, isolate } from "@/lib/bidi"
import { inDigitsOf } from "@/lib/digits"
import { ar } from "@/locales/ar"
import { en } from "@/locales/en"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export function toLocale(language: string | null | undefined): Locale {
  return language === "ar" ? "ar" : "en"
}

/** Every value set into a sentence passes through here, so no caller can forget either step. */
const placeholders: FormatterModule = {
  type: "formatter",
  init() {},
  add() {},
  addCached() {},
  format(value: unknown, _format, language) {
    const locale = toLocale(language)
    if (typeof value === "number") return inDigitsOf(locale, value)
    return typeof value === "string" ? isolate(value, directionOf(locale)) : ""
  },
}

export const i18n = createInstance().use(placeholders).use(initReactI18next)

void i18n.init({
  resources: { ar: { translation: ar }, en: { translation: en } },
  lng: "en",
  supportedLngs: LOCALES,
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false, alwaysFormat: true },
})
