import { type Locale, LOCALES } from "@jawla/domain"
import * as z from "zod"
import { createStore } from "zustand/vanilla"
import { directionOf } from "@/lib/bidi"
import { i18n } from "@/lib/i18n"
import type { Account } from "@/services/account/account"
import type { DeviceServices } from "@/services/device/device-services"
import { takeTurns } from "@/services/sync/take-turns"

const KEY = "language"

const choiceSchema = z.object({
  locale: z.enum(LOCALES),
  /** Present until a profile has the choice. One made before sign-in is for whoever signs in. */
  unsent: z.object({ userId: z.string().nullable() }).optional(),
})
type Choice = z.infer<typeof choiceSchema>

/** The device's language at first; after that the latest explicit choice, here or in the profile. */
export function createLanguageChoice(
  { storage, direction }: Pick<DeviceServices, "storage" | "direction">,
  account: Pick<Account, "session" | "connection" | "updateProfile">,
  deviceLocale: Locale,
) {
  const shown = createStore<Locale | null>(() => null)
  const inTurn = takeTurns()
  const sendInTurn = takeTurns()
  let choice: Choice = { locale: deviceLocale }

  function signedIn(session = account.session.getState()) {
    return session.status === "signed_in" ? session : null
  }

  async function show() {
    await direction.apply(directionOf(choice.locale)).finally(async () => {
      await i18n.changeLanguage(choice.locale)
      shown.setState(choice.locale)
    })
  }

  async function keep(next: Choice) {
    await storage.setItem(KEY, JSON.stringify(next))
    choice = next
  }

  /** A failure is left for the next contact with the server. */
  function sendToProfile() {
    sendInTurn(async () => {
      const sending = choice
      if (!sending.unsent || sending.unsent.userId !== signedIn()?.profile.id) return
      await account.updateProfile({ locale: sending.locale })
      await inTurn(async () => choice === sending && keep({ locale: sending.locale }))
    }).catch(() => {})
  }

  // Only at launch and sign-in: a choice made on another device must not reload this one mid-visit.
  async function meetProfile() {
    const profile = signedIn()?.profile
    if (!profile) return
    const userId = profile.id
    const isLater = choice.unsent && (choice.unsent.userId ?? userId) === userId
    await keep(isLater ? { ...choice, unsent: { userId } } : { locale: profile.locale })
    sendToProfile()
  }

  async function restore() {
    const stored = await storage.getItem(KEY)
    if (stored) choice = choiceSchema.parse(JSON.parse(stored))
  }

  // Whatever fails on the way, the app is shown in some language.
  const settle = () => inTurn(() => meetProfile().finally(show)).catch(() => {})

  return {
    shown,
    /** Returns its own undo. */
    start() {
      inTurn(restore).catch(() => {})
      void settle()
      const stops = [
        account.session.subscribe((now, before) => {
          if (signedIn(now)?.profile.id !== signedIn(before)?.profile.id) void settle()
        }),
        account.connection.subscribe((now, before) => {
          if (now.online && !before.online) sendToProfile()
        }),
      ]
      return () => stops.forEach((stop) => stop())
    },
    /** A phone reloads, so it rejects and changes nothing if unsaved work cannot be written first. */
    choose: (locale: Locale) =>
      inTurn(async () => {
        await signedIn()?.workspace.flush()
        await keep({ locale, unsent: { userId: signedIn()?.profile.id ?? null } })
        await show()
        sendToProfile()
      }),
  }
}
