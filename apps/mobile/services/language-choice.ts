import { type Locale, LOCALES } from "@jawla/domain"
import * as z from "zod"
import type { KeyValueStore } from "@/services/device/key-value-store"

const KEY = "language"

const choiceSchema = z.object({
  locale: z.enum(LOCALES),
  /** Present until a profile has the choice. One made before sign-in is for whoever signs in. */
  unsent: z.object({ userId: z.string().nullable() }).optional(),
})
export type LanguageChoice = z.infer<typeof choiceSchema>

/** Null on the first launch, and when the store cannot be read. */
export async function readLanguageChoice(storage: KeyValueStore): Promise<LanguageChoice | null> {
  try {
    return choiceSchema.parse(JSON.parse((await storage.getItem(KEY)) ?? "null"))
  } catch {
    return null
  }
}

export function writeLanguageChoice(storage: KeyValueStore, choice: LanguageChoice) {
  return storage.setItem(KEY, JSON.stringify(choice))
}

/** A choice that this user's profile has not heard of yet is the later one; otherwise the profile's is. */
export function choiceFor(
  user: { id: string; locale: Locale },
  onDevice: LanguageChoice,
): LanguageChoice {
  const { locale, unsent } = onDevice
  const isLater = unsent && (unsent.userId ?? user.id) === user.id
  return isLater ? { locale, unsent: { userId: user.id } } : { locale: user.locale }
}
