import * as z from "zod"
import { LIMITS } from "../limits"
import { characterCount, cleanText, cleanToken, LOCALES } from "../text"

/** A field's error message is one of these, then its bounds after colons: `out_of_range:1:10`. */
export const FIELD_FAULTS = [
  "required",
  "invalid",
  "too_short",
  "too_long",
  "too_many",
  "out_of_range",
  "not_an_email",
  "not_a_code",
  "not_a_date",
  "one_language",
  "repeated",
] as const
type FieldFault = (typeof FIELD_FAULTS)[number]

export function fault(name: FieldFault, ...bounds: number[]): string {
  return [name, ...bounds].join(":")
}

const missingOr = (message: string) => ({
  error: ({ input }: { input?: unknown }) => ((input ?? "") === "" ? fault("required") : message),
})
const string = z.string(missingOr(fault("invalid")))

function atMost(schema: z.ZodString, maxLength: number) {
  return schema
    .refine(
      (value) => value.length <= maxLength || characterCount(value) <= maxLength,
      fault("too_long", maxLength),
    )
    .meta({ maxLength })
}

export const id = z.uuid(missingOr(fault("invalid"))).toLowerCase()
export const flag = z.boolean(missingOr(fault("invalid")))
export const longText = atMost(string.overwrite(cleanText), LIMITS.textLength)
export const shortText = atMost(string.overwrite(cleanText), LIMITS.titleLength)
export const title = shortText.min(1, fault("required"))
export const token = atMost(string.overwrite(cleanToken), LIMITS.titleLength).min(
  1,
  fault("required"),
)

export function oneOf<const Values extends readonly string[]>(values: Values) {
  return z.enum(values, missingOr(fault("invalid")))
}

export const locale = oneOf(LOCALES)

export const email = string
  .overwrite((value) => cleanToken(value).toLowerCase())
  .max(LIMITS.emailLength, { error: fault("too_long", LIMITS.emailLength), abort: true })
  .check(z.email(missingOr(fault("not_an_email"))))

export const typedPassword = atMost(string, LIMITS.passwordLength.max).min(1, fault("required"))
export const newPassword = typedPassword.refine(
  (value) => characterCount(value) >= LIMITS.passwordLength.min,
  fault("too_short", LIMITS.passwordLength.min),
)

export const mailedCode = string
  .overwrite((value) => cleanToken(value).replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), fault("not_a_code", LIMITS.codeDigits))

/** Takes a number, or one as it was typed, in any of the three kinds of digits. */
export function wholeNumber({ min, max }: { min: number; max: number }) {
  const message = fault("out_of_range", min, max)
  return z.preprocess(
    (value: number | string) => {
      if (typeof value !== "string") return value
      const digits = cleanToken(value)
      return /^\d+$/.test(digits) ? Number(digits) : digits
    },
    z.int(missingOr(message)).min(min, message).max(max, message),
  )
}

// Outside these years, PostgreSQL refuses a date or its ISO form stops sorting as text.
const inUsableYears = (value: string) => value >= "1900" && value < "9999"
const notADate = { ...missingOr(fault("not_a_date")), abort: true }

/** ISO 8601 allows `10:00+0300` for `10:00:00+03:00`, and date formatters do write it. */
const spellOutTime = (value: string) =>
  value
    .replace(/T\d\d:\d\d(?=[Z+-])/, "$&:00")
    .replace(/(T[\d:.]+[+-]\d\d)(\d\d)?$/, (_, hours, minutes = "00") => `${hours}:${minutes}`)

const dateText = z.string(notADate).overwrite(cleanToken)

export const day = dateText.check(z.iso.date(notADate)).refine(inUsableYears, notADate)
export const instant = dateText
  .overwrite(spellOutTime)
  .check(z.iso.datetime({ offset: true, ...notADate }))
  .refine(inUsableYears, notADate)
  .transform((value) => new Date(value).toISOString())
