import {
  addDays,
  type Bilingual,
  type Day,
  dayIn,
  type Instant,
  type Locale,
  localized,
} from "@jawla/domain"
import { format } from "date-fns/format"
import { ar } from "date-fns/locale/ar"
import { enUS } from "date-fns/locale/en-US"
import { parseISO } from "date-fns/parseISO"
import { directionOf, isolate } from "@/lib/bidi"
import { inDigitsOf } from "@/lib/digits"
import { i18n } from "@/lib/i18n"

const CALENDAR_NAMES = { ar, en: enUS }
// Beside Arabic-Indic digits, a middle dot reads as a zero.
const FACT_SEPARATORS = { ar: "، ", en: " · " }
const NO_VALUE = "—"

/** An iPhone may drop the hour's zero, or follow its own 12-hour setting, whatever was asked for. */
function toIsoTime(shown: string): string {
  const [hour, minute] = shown.split(/\D+/)
  const hours = /[ap]m/i.test(shown) ? (Number(hour) % 12) + (/pm/i.test(shown) ? 12 : 0) : hour
  return `${String(hours).padStart(2, "0")}:${minute}`
}

export type Formatter = ReturnType<typeof createFormatter>

/** Digits, scores and Gregorian dates for one reader, in the organization's time zone. */
export function createFormatter(locale: Locale, timeZone: string, today: Day) {
  const t = i18n.getFixedT(locale)
  const clock = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  })

  const number = (value: number | string) => inDigitsOf(locale, value)
  const calendar = (localTime: string, pattern: string) =>
    number(format(parseISO(localTime), pattern, { locale: CALENDAR_NAMES[locale] }))

  /** Takes a day as it is, and an instant as the day on which it fell. */
  const dayOf = (when: Day | Instant) => (when.includes("T") ? dayIn(timeZone, when) : when)

  function date(when: Day | Instant) {
    const day = dayOf(when)
    return calendar(day, day.slice(0, 4) === today.slice(0, 4) ? "d MMM" : "d MMM y")
  }

  function relativeDate(when: Day | Instant) {
    const day = dayOf(when)
    if (day === today) return t("common.today")
    if (day === addDays(today, 1)) return t("common.tomorrow")
    return day === addDays(today, -1) ? t("common.yesterday") : date(day)
  }

  // On a day when no zone changed its clocks, so that the device's own zone cannot shift the hour.
  const time = (instant: Instant) =>
    calendar(`2001-01-15T${toIsoTime(clock.format(new Date(instant)))}`, "h:mm a")

  return {
    locale,
    today,
    number,
    date,
    relativeDate,
    dateTime: (instant: Instant) =>
      t("common.dayAtTime", { day: relativeDate(instant), time: time(instant) }),
    fullDate: (when: Day | Instant) => calendar(dayOf(when), "EEEE d MMMM y"),
    month: (day: Day) => calendar(day, "MMMM y"),
    score: (score: number | null) => (score === null ? NO_VALUE : number(score.toFixed(1))),
    /** Bilingual content in the reader's language, or in the other when that one is empty. */
    localized: <Field extends string>(record: NoInfer<Bilingual<Field>>, field: Field) =>
      localized(record, field, locale),
    /** A row's line of facts, in the page's order whatever language each is in. */
    facts: (...facts: (string | false | null | undefined)[]) =>
      facts
        .flatMap((fact) => (fact ? isolate(fact, directionOf(locale)) : []))
        .join(FACT_SEPARATORS[locale]),
  }
}
