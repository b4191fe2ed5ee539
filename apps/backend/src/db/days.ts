import { type Day, dayIn, type Instant } from "@jawla/domain"

const MINUTE_MS = 60_000
const DAY_MINUTES = 24 * 60

/**
 * The first instant of a day in a zone, found by bisection. PostgreSQL is not asked, because it
 * lacks some of the zone names that devices report and reads others differently.
 */
export function startOfDay(timeZone: string, day: Day): Instant {
  let before = Date.parse(day) / MINUTE_MS - DAY_MINUTES
  let within = before + 2 * DAY_MINUTES
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2)
    if (dayIn(timeZone, middle * MINUTE_MS) < day) before = middle
    else within = middle
  }
  return new Date(within * MINUTE_MS).toISOString()
}
