import { fault, type Page, Problem } from "@jawla/domain"
import { and, asc, desc, type SQL, sql } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"
import * as z from "zod"
import type { Queryable } from "./connection"
import type { Rows } from "./nesting"

const hasAYear = (value: string) => !value.startsWith("0000")

/** A cursor comes back from outside, so it may hold only what PostgreSQL accepts for each key. */
const KEY_VALUES = {
  id: z.uuid(),
  serial: z.int(),
  number: z.number(),
  text: z.string().refine((value) => !value.includes("\0")),
  day: z.iso.date().refine(hasAYear),
  instant: z.iso.datetime({ precision: 3 }).refine(hasAYear),
}

export interface Order {
  /** None may be null, and the last must be unique. */
  keys: [by: PgColumn | SQL, kind: keyof typeof KEY_VALUES][]
  descending?: boolean
}

export function sortedBy({ keys, descending }: Order): SQL[] {
  return keys.map(([by]) => (descending ? desc(by) : asc(by)))
}

function readCursor(cursor: string, { keys }: Order): unknown[] {
  try {
    const json: unknown = JSON.parse(Buffer.from(cursor, "base64url").toString())
    const values = Array.isArray(json) && json.length === keys.length ? json : []
    return keys.map(([, kind], index) => KEY_VALUES[kind].parse(values[index]))
  } catch {
    throw new Problem("invalid_input", { fields: { cursor: fault("invalid") } })
  }
}

function writeCursor(position: object): string {
  return Buffer.from(JSON.stringify(Object.values(position))).toString("base64url")
}

/** Pages by the last row's keys, so a deep page costs the same and a new row shifts nothing. */
export async function readPage<Item>(
  db: Queryable,
  item: SQL<Item>,
  { from, where, order }: Pick<Rows, "from" | "where"> & { order: Order },
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Item>> {
  const keys = order.keys.map(([by]) => by)
  const beyond = sql.raw(order.descending ? "<" : ">")
  const rows = await db
    .select({ item, position: Object.fromEntries(keys.entries()) })
    .from(from)
    .where(and(where, cursor ? sql`${keys} ${beyond} ${readCursor(cursor, order)}` : undefined))
    .orderBy(...sortedBy(order))
    .limit(limit + 1)
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map((row) => row.item),
    next_cursor: last ? writeCursor(last.position) : null,
  }
}
