// Each filter is no condition at all when the caller has left it out.
import { searchForm } from "@jawla/domain"
import { and, eq, gte, inArray, lte, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"

export function matches(
  column: PgColumn,
  wanted: string | boolean | readonly string[] | undefined,
) {
  if (wanted === undefined) return undefined
  return typeof wanted === "object" ? inArray(column, [...new Set(wanted)]) : eq(column, wanted)
}

export function inRange(column: PgColumn, first: string | undefined, last: string | undefined) {
  return and(gte(column, first).if(first), lte(column, last).if(last))
}

/** The column holds text in its `searchForm`. Unlike LIKE, this gives `%` and `_` no meaning. */
export function mentions(column: PgColumn, search: string | undefined) {
  return search ? sql`strpos(${column}, ${searchForm(search)}) > 0` : undefined
}

/** One parameter, however many the ids. */
export function idArray(ids: string[] | SQLWrapper): SQL {
  return sql`${Array.isArray(ids) ? sql.param(ids) : ids}::uuid[]`
}

export function isAmong(column: PgColumn, ids: string[] | SQLWrapper): SQL {
  return sql`${column} = any(${idArray(ids)})`
}
