import { Problem } from "@jawla/domain"
import { and, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import type { PgColumn, PgTable } from "drizzle-orm/pg-core"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { preparedByRole } from "./prepared"
import type { Viewer } from "./visibility"

interface Resource<Item> {
  from: PgTable & { id: PgColumn }
  visibleTo: (viewer: Viewer) => SQL | undefined
  json: (viewer: Viewer) => SQL<Item>
  /** Leads from the id that is asked for to the record's own, where the two differ. */
  via?: (id: SQLWrapper) => SQLWrapper
}

export function found<Item>(record: Item | undefined): Item {
  if (record === undefined) throw new Problem("not_found")
  return record
}

/** Reads one record by its id. To the caller, one that they may not see does not exist. */
export function lookups<Item>(
  name: string,
  { from, visibleTo, json, via = (id) => id }: Resource<Item>,
) {
  const byId = (db: Queryable, viewer: Viewer) =>
    db
      .select({ record: json(viewer) })
      .from(from)
      .where(and(eq(from.id, via(sql.placeholder("id"))), visibleTo(viewer)))
  const read = preparedByRole(`read_${name}`, byId)
  const lock = preparedByRole(`lock_${name}`, (db, viewer) => byId(db, viewer).for("no key update"))

  const find = async (db: Queryable, caller: Caller, id: string): Promise<Item | undefined> =>
    (await read(db, caller, { id }))[0]?.record
  return {
    find,
    require: async (db: Queryable, caller: Caller, id: string) => found(await find(db, caller, id)),
    /** Also holds back every other writer of the record until the transaction ends. */
    lock: async (tx: Queryable, caller: Caller, id: string): Promise<Item> =>
      found((await lock(tx, caller, { id }))[0]).record,
  }
}

/** Reads a reply that gathers several resources, in one statement. */
export function overview<Reply>(name: string, json: (viewer: Viewer) => SQL<Reply>) {
  const read = preparedByRole(name, (db, viewer) =>
    db.select({ reply: json(viewer) }).from(sql`(select) as one_row`),
  )
  return async (db: Queryable, caller: Caller, values = {}): Promise<Reply> =>
    found((await read(db, caller, values))[0]).reply
}
