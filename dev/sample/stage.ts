import { addDays, type Day, dayIn, type Instant } from "@jawla/domain"
import { startServer } from "../../apps/backend/src/app"
import type { PhotoStore } from "../../apps/backend/src/media/photo-store"
import type { Settings } from "../../apps/backend/src/settings"
import { ORGANIZATION, UTC_OFFSET } from "./content/people"

/** The real backend on a port of its own, with a clock that can be set and mail that is kept. */
export async function openStage(settings: Settings, photos: PhotoStore) {
  const present = Date.now()
  const today = dayIn(ORGANIZATION.time_zone, present)
  const mails = new Map<string, string>()
  let time = present

  const toInstant = (moment: number): Instant => new Date(Math.min(moment, present)).toISOString()
  const now = () => toInstant(time)
  const day = (fromToday: number): Day => addDays(today, fromToday)
  /** An hour of a day in the chain's own time zone, or the present if that is earlier. */
  const at = (fromToday: number, hour: number) =>
    toInstant(Date.parse(`${day(fromToday)}T00:00${UTC_OFFSET}`) + hour * 3_600_000)
  const server = await startServer({
    settings: { ...settings, HOST: "127.0.0.1", PORT: 0, ALLOW_NEW_ORGANIZATIONS: true },
    mailer: { send: async ({ to, text }) => void mails.set(to, text), check: async () => {} },
    photos,
    clock: now,
  })

  return {
    ...server,
    now,
    day,
    at,
    codeFor: (email: string) => mails.get(email)?.match(/^\d{8}$/m)?.[0],
    travelTo(fromToday: number, hour: number) {
      time = Date.parse(at(fromToday, hour))
    },
    passMinutes(minutes: number) {
      time += minutes * 60_000
    },
  }
}

export type Stage = Awaited<ReturnType<typeof openStage>>
