import { DrizzleQueryError } from "drizzle-orm"
import pg from "pg"

/** The name of the constraint or unique index that refused a write, if that is what failed. */
export function violatedConstraint(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined
}
