import { type Locale, LOCALES, oneAtATime, type Profile, profileSchema } from "@jawla/domain"
import * as z from "zod"
import { createStore } from "zustand/vanilla"
import { directionOf } from "@/lib/bidi"
import { i18n } from "@/lib/i18n"
import type { Account } from "@/services/account/account"
import type { DeviceServices } from "@/services/device/device-services"

const KEY = "language"

const choiceSchema = z.object({
  locale: z.enum(LOCALES),
  /** Present until a profile has the choice. One made before sign-in is for whoever signs in. */
  unsent: z.object({ userId: z.string().nullable() }).optional(),
})
type Choice = z.infer<typeof choiceSchema>

const isUnsentFor = (userId: string, { unsent }: Choice) =>
  unsent && (unsent.userId ?? userId) === userId

/** The device's language at first; after that the latest explicit choice, here or in the profile. */
export function createLanguageChoice(
  { storage, direction }: Pick<DeviceServices, "storage" | "direction">,
  account: Pick<Account, "session" | "connection" | "updateProfile">,
  deviceLocale: Locale,
) {
  const shown = createStore<Locale | null>(() => null)
  const inTurn = oneAtATime()
  const askInTurn = oneAtATime()
  let choice: Choice = { locale: deviceLocale }

  function signedIn() {
    const session = account.session.getState()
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
  function agreeWithProfile() {
    askInTurn(async () => {
      const session = signedIn()
      const was = choice
      const keepUnlessChanged = (locale: Locale) =>
        inTurn(async () => choice === was && keep({ locale }))
      if (!session) return

      if (isUnsentFor(session.profile.id, was)) {
        await account.updateProfile({ locale: was.locale })
        await keepUnlessChanged(was.locale)
      } else if (was.locale !== session.profile.locale) {
        // The device's copy may be the older one, so the server is asked. Its answer shows from the
        // next launch: a choice made on another device must not reload this one in mid-visit.
        await keepUnlessChanged((await session.workspace.api.get("/me", profileSchema)).locale)
      }
    }).catch(() => {})
  }

  /** A choice that this user's profile has not heard of is later than the profile's. */
  async function meet({ id: userId, locale }: Profile) {
    await keep(isUnsentFor(userId, choice) ? { ...choice, unsent: { userId } } : { locale })
  }

  async function restore() {
    const stored = await storage.getItem(KEY)
    if (stored) choice = choiceSchema.parse(JSON.parse(stored))
  }

  // Whatever fails on the way, the app is shown in some language.
  function showAfter(step: () => Promise<void>) {
    inTurn(() => step().finally(show)).then(agreeWithProfile, () => {})
  }

  return {
    shown,
    /** Returns its own undo. */
    start() {
      showAfter(restore)
      const stops = [
        account.session.subscribe((now, before) => {
          if (now.status === "signed_in" && before.status === "signed_out")
            showAfter(() => meet(now.profile))
          else void inTurn(async () => agreeWithProfile())
        }),
        account.connection.subscribe((now, before) => {
          if (now.online && !before.online) agreeWithProfile()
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
        agreeWithProfile()
      }),
  }
}
