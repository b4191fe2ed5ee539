import { inArray, type SQL, sql } from "drizzle-orm"
import { type AnyPgColumn, bigint, foreignKey, uuid } from "drizzle-orm/pg-core"

/** Counts up as rows arrive, so that records of one day or instant keep the order of their making. */
export const serial = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity()

/** A foreign key that cannot reach into another organization. */
export function withinOrganization(
  table: { org_id: AnyPgColumn },
  column: AnyPgColumn,
  target: { org_id: AnyPgColumn; id: AnyPgColumn },
) {
  return foreignKey({ columns: [table.org_id, column], foreignColumns: [target.org_id, target.id] })
}

/** Repeats `owner_id` or `parent_id` when it is of one type, which gives it a foreign key. */
export function referenceOfType(link: "owner" | "parent", type: string, target: AnyPgColumn) {
  return uuid()
    .generatedAlwaysAs(sql.raw(`case when ${link}_type = '${type}' then ${link}_id end`))
    .references(() => target)
}

/** The values are written into the statement, since a partial index is matched by its text. */
export function hasStatus(table: { status: AnyPgColumn }, statuses: readonly string[]): SQL {
  return inArray(table.status, statuses).inlineParams()
}

export function isBetween(column: AnyPgColumn, { min, max }: { min: number; max: number }): SQL {
  return sql`${column} between ${min} and ${max}`.inlineParams()
}
