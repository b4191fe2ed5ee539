/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string
/** An instant as `toISOString` writes it. Instants compare correctly as strings. */
export type Instant = string

// Building a formatter costs far more than using one.
const dayFormatters = new Map<string, Intl.DateTimeFormat>()

function dayFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase()
  const formatter =
    dayFormatters.get(key) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    })
  dayFormatters.set(key, formatter)
  return formatter
}

export function dayIn(timeZone: string, instant: Instant | Date | number): Day {
  const [month, day, year] = dayFormatter(timeZone).format(new Date(instant)).split("/")
  return `${year}-${month}-${day}`
}

/** Named zones only: PostgreSQL reads the sign of a bare offset the other way round. */
export function isTimeZone(name: string): boolean {
  try {
    dayFormatter(name)
    return /^[a-z]/i.test(name)
  } catch {
    return false
  }
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10)
}

/** A device's time may be wrong, so the server stores none that lies in its own future. */
export function notAfter(instant: Instant | undefined, now: Instant): Instant {
  return instant && instant < now ? instant : now
}
