import { DrizzleQueryError } from "drizzle-orm"
import pg from "pg"

/** The name of the constraint or unique index that refused a write, if that is what failed. */
export function violatedConstraint(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined
}

/** drizzle quotes all of a query's values, and PostgreSQL the one behind a data exception. */
export function quotesValues(error: Error): boolean {
  return (
    error instanceof DrizzleQueryError ||
    (error instanceof pg.DatabaseError && Boolean(error.code?.startsWith("22")))
  )
}
