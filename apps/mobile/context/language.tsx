import type { Locale } from "@jawla/domain"
import { getLocales } from "expo-localization"
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from "react"
import { useDrafts } from "@/context/drafts"
import { useServices } from "@/context/services"
import { useAccount, useSession } from "@/context/session"
import { directionOf } from "@/lib/bidi"
import { i18n, toLocale } from "@/lib/i18n"
import type { Direction } from "@/services/device/layout-direction"
import {
  choiceFor,
  type LanguageChoice,
  readLanguageChoice,
  writeLanguageChoice,
} from "@/services/language-choice"

const RESEND_EVERY_MS = 60_000

interface Language {
  locale: Locale
  direction: Direction
  /** Rejects, and changes nothing, if what is on screen cannot be saved ahead of the reload. */
  choose(locale: Locale): Promise<void>
}

const LanguageContext = createContext<Language | null>(null)

export function LanguageProvider({ children }: { children: ReactNode }) {
  const { storage, direction, network } = useServices()
  const session = useSession()
  const account = useAccount()
  const drafts = useDrafts()
  const [choice, setChoice] = useState<LanguageChoice | null>(null)
  const signedIn = session.status === "signed_in" ? session : null
  const userId = signedIn?.profile.id ?? null
  const launched = choice !== null

  async function show(next: LanguageChoice) {
    await direction.apply(directionOf(next.locale))
    await i18n.changeLanguage(next.locale)
    setChoice(next)
  }

  async function change(next: LanguageChoice) {
    const reloads = next.locale !== choice?.locale
    if (reloads) await Promise.all([drafts.flush(), signedIn?.workspace.flush()])
    await writeLanguageChoice(storage, next)
    if (reloads) await show(next)
    else setChoice(next)
  }

  const launch = useEffectEvent(async () => {
    const stored = await readLanguageChoice(storage)
    await show(stored ?? { locale: toLocale(getLocales()[0]?.languageCode) })
  })
  useEffect(() => void launch(), [])

  // Only at launch and sign-in: a choice made on another device must not reload this one mid-visit.
  const meetProfile = useEffectEvent(() => {
    if (signedIn && choice) change(choiceFor(signedIn.profile, choice)).catch(() => {})
  })
  useEffect(() => meetProfile(), [userId, launched])

  const unsentLocale = userId && choice?.unsent?.userId === userId ? choice.locale : null
  const markSent = useEffectEvent(async (locale: Locale) => {
    if (locale === unsentLocale) await change({ locale })
  })
  useEffect(() => {
    if (!unsentLocale) return
    const send = () =>
      account
        .updateProfile({ locale: unsentLocale })
        .then(() => markSent(unsentLocale))
        .catch(() => {})
    const timer = setInterval(send, RESEND_EVERY_MS)
    const unsubscribe = network.subscribe(send)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [unsentLocale, account, network])

  if (!choice) return null
  const language: Language = {
    locale: choice.locale,
    direction: directionOf(choice.locale),
    choose: (locale) => change({ locale, unsent: { userId } }),
  }
  return <LanguageContext value={language}>{children}</LanguageContext>
}

export function useLanguage(): Language {
  const language = use(LanguageContext)
  if (!language) throw new Error("useLanguage needs a LanguageProvider above it")
  return language
}
