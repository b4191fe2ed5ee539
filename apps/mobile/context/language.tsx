import type { Locale } from "@jawla/domain"
import { getLocales } from "expo-localization"
import { createContext, type ReactNode, use, useEffect, useState } from "react"
import { useStore } from "zustand"
import { useDrafts } from "@/context/drafts"
import { useServices } from "@/context/services"
import { useAccount } from "@/context/session"
import { directionOf } from "@/lib/bidi"
import { toLocale } from "@/lib/i18n"
import type { Direction } from "@/services/device/layout-direction"
import { createLanguageChoice } from "@/services/language-choice"

interface Language {
  locale: Locale
  direction: Direction
  /** Rejects, and changes nothing, if what is on screen cannot be saved ahead of the reload. */
  choose: (locale: Locale) => Promise<void>
}

const LanguageContext = createContext<Language | null>(null)

export function LanguageProvider({ children }: { children: ReactNode }) {
  const services = useServices()
  const account = useAccount()
  const drafts = useDrafts()
  const [choice] = useState(() =>
    createLanguageChoice(services, account, toLocale(getLocales()[0]?.languageCode)),
  )
  const locale = useStore(choice.shown)

  useEffect(() => choice.start(), [choice])

  if (!locale) return null
  const choose = (next: Locale) => drafts.flush().then(() => choice.choose(next))
  return (
    <LanguageContext value={{ locale, direction: directionOf(locale), choose }}>
      {children}
    </LanguageContext>
  )
}

export function useLanguage(): Language {
  const language = use(LanguageContext)
  if (!language) throw new Error("useLanguage needs a LanguageProvider above it")
  return language
}
