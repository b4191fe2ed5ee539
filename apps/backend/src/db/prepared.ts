// Building and planning a statement costs more than running it, so the busiest are prepared.
import type { Role } from "@jawla/domain"
import { type SQL, sql } from "drizzle-orm"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import type { Viewer } from "./visibility"

type Values = Record<string, unknown>
interface Statement<Result> {
  execute(values: Values): Promise<Result>
}
interface Query<Result> {
  prepare(name: string): Statement<Result>
}

export function prepared<Result>(name: string, build: (db: Queryable) => Query<Result>) {
  const statements = new WeakMap<Queryable, Statement<Result>>()
  return (db: Queryable, values: Values): Promise<Result> => {
    const statement = statements.get(db) ?? build(db).prepare(name)
    statements.set(db, statement)
    return statement.execute(values)
  }
}

/** A role decides a statement's visibility conditions, and the caller fills in their values. */
export function preparedByRole<Result>(
  name: string,
  build: (db: Queryable, viewer: Viewer) => Query<Result>,
) {
  const forRole = (role: Role) =>
    prepared(`${name}_${role}`, (db) =>
      build(db, {
        role,
        id: sql.placeholder("viewer_id"),
        org_id: sql.placeholder("viewer_org_id"),
        branch_ids: sql.placeholder("viewer_branch_ids"),
      }),
    )
  const statements = {
    inspector: forRole("inspector"),
    branch_manager: forRole("branch_manager"),
    operations: forRole("operations"),
  }
  return (db: Queryable, caller: Caller, values: Values = {}): Promise<Result> =>
    statements[caller.role](db, {
      ...values,
      viewer_id: caller.id,
      viewer_org_id: caller.org_id,
      viewer_branch_ids: caller.branch_ids,
    })
}

/** Columns to write, each from the value of its own name. */
export function placeholders<Name extends string>(...names: Name[]) {
  const pairs = names.map((name) => [name, sql`${sql.placeholder(name)}`])
  return Object.fromEntries(pairs) as Record<Name, SQL>
}
