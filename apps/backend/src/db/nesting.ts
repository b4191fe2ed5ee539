// PostgreSQL builds each reply as JSON, with its labels and children nested in it. One statement
// then reads a whole record from one snapshot, and a list looks up labels for its page alone.
import {
  Column,
  type GetColumnData,
  getTableColumns,
  is,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm"
import { type PgColumn, type PgTable, QueryBuilder } from "drizzle-orm/pg-core"

type Field = PgColumn | SQL
export type ValueOf<Of> = Of extends PgColumn
  ? GetColumnData<Of>
  : Of extends SQL<infer Value>
    ? Value
    : never

export interface Rows {
  from: PgTable
  where: SQL | undefined
  orderBy?: Field[]
  limit?: number
  offset?: number
}

const builder = new QueryBuilder()

function select(value: Field, { from, where, orderBy = [], limit, offset = 0 }: Rows): SQL {
  const query = builder
    .select({ value })
    .from(from)
    .where(where)
    .orderBy(...orderBy)
    .getSQL()
  // As a parameter, the limit would be hidden from a prepared statement's plan.
  return limit ? query.append(sql` limit ${limit} offset ${offset}`.inlineParams()) : query
}

function asJson(field: Field): SQLWrapper {
  return is(field, Column) && field.getSQLType().startsWith("timestamp")
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : field
}

/** The table's columns that the reply's schema names. The others stay on the server. */
export function columnsIn<Table extends PgTable, Shape extends object>(
  schema: { shape: Shape },
  table: Table,
) {
  const columns = getTableColumns(table)
  const named = Object.entries(columns).filter(([name]) => name in schema.shape)
  return Object.fromEntries(named) as Pick<typeof columns, keyof Shape & keyof typeof columns>
}

export function jsonObject<Fields extends Record<string, Field>>(fields: Fields) {
  const pairs = Object.entries(fields).map(
    ([name, field]) => sql`'${sql.raw(name)}', ${asJson(field)}`,
  )
  return sql<{
    [Name in keyof Fields]: ValueOf<Fields[Name]>
  }>`json_build_object(${sql.join(pairs, sql`, `)})`
}

/** For a row that a foreign key guarantees. */
export function one<Of extends Field>(value: Of, rows: Rows): SQL<ValueOf<Of>> {
  return sql`(${select(value, rows)})`
}

export function oneOrNull<Of extends Field>(value: Of, rows: Rows): SQL<ValueOf<Of> | null> {
  return one(value, rows)
}

export function arrayOf(value: Field, rows: Rows): SQL {
  return sql`array(${select(value, rows)})`
}

export function distinctOf(arrays: SQL[]): SQL {
  return sql`array(select distinct unnest(${sql.join(arrays, sql` || `)}))`
}

export function many<Of extends Field>(value: Of, rows: Rows): SQL<ValueOf<Of>[]> {
  return sql`to_json(${arrayOf(value, rows)})`
}

export function countOf(rows: Rows): SQL<number> {
  return sql`(select count(*) from (${select(sql`1`, rows)}) as counted)`.mapWith(Number)
}

export function anyRow(rows: Rows): SQL<boolean> {
  return sql`exists (${select(sql`1`, rows)})`
}
