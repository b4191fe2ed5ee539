import type { Instant, Locale } from "@jawla/domain"
import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import { customType, date } from "drizzle-orm/pg-core"

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
})

export const day = () => date({ mode: "string" })

/** Text as a reader of that language expects it ordered. An index must use the same expression. */
export function inAlphabetOf(locale: Locale, text: SQLWrapper): SQL<string> {
  return sql`(${text} collate ${sql.identifier(`${locale}-x-icu`)})`
}
