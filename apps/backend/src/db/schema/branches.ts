import { type Locale, LOCALES } from "@jawla/domain"
import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import {
  boolean,
  check,
  index,
  numeric,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { inAlphabetOf, instant } from "./columns"
import { withinOrganization } from "./record-parts"
import { orgId, users } from "./users"

export const UNIQUE_BRANCH_CODE = "branches_code_unique"

export const score = () => numeric({ precision: 4, scale: 1, mode: "number" })

/** The name that a reader of this language is shown, in that language's order. */
export function shownName(
  table: Record<`name_${Locale}`, SQLWrapper>,
  locale: Locale,
): SQL<string> {
  const [own, other] =
    locale === "ar" ? [table.name_ar, table.name_en] : [table.name_en, table.name_ar]
  return inAlphabetOf(locale, sql`coalesce(nullif(${own}, ''), ${other})`)
}

/** Both ascend, with the branches that have no score last. */
export const SCORE_RANKS = {
  lowest_score: (latest: SQLWrapper) => sql`coalesce(${latest}, 101)`.mapWith(Number),
  highest_score: (latest: SQLWrapper) => sql`coalesce(-${latest}, 1)`.mapWith(Number),
}

export const branches = pgTable(
  "branches",
  {
    id: uuid().primaryKey(),
    org_id: orgId(),
    code: text().notNull(),
    name_ar: text().notNull(),
    name_en: text().notNull(),
    city: text().notNull(),
    /** The code, names and city in the form that a search compares, one to a line. */
    search_text: text().notNull(),
    manager_id: uuid(),
    active: boolean().notNull(),
    /** Copied from the latest scored visit, so that an index can rank a whole chain. */
    latest_score: score(),
    scored_at: instant(),
  },
  (table) => [
    unique().on(table.org_id, table.id),
    withinOrganization(table, table.manager_id, users),
    check("branches_named", sql`${table.name_ar} <> '' or ${table.name_en} <> ''`),
    uniqueIndex(UNIQUE_BRANCH_CODE).on(table.org_id, sql`lower(${inAlphabetOf("en", table.code)})`),
    ...LOCALES.map((locale) =>
      index(`branches_by_name_${locale}`).on(table.org_id, shownName(table, locale), table.id),
    ),
    ...Object.entries(SCORE_RANKS).map(([name, rank]) =>
      index(`branches_by_${name}`).on(table.org_id, rank(table.latest_score)),
    ),
  ],
)
