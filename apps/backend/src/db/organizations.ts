import { eq, sql } from "drizzle-orm"
import type { Queryable } from "./connection"
import { organizations } from "./schema/users"

export async function hasOrganization(db: Queryable): Promise<boolean> {
  const rows = await db.select({ id: organizations.id }).from(organizations).limit(1)
  return rows.length > 0
}

/** Holds back any other new organization until the transaction ends. */
export async function lockSignUps(tx: Queryable): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sign-ups'))`)
}

/** Holds back any other change to its users until the transaction ends, and nothing else. */
export async function lockOrganization(tx: Queryable, id: string): Promise<void> {
  await tx.select().from(organizations).where(eq(organizations.id, id)).for("no key update")
}

export async function insertOrganization(
  db: Queryable,
  organization: typeof organizations.$inferInsert,
): Promise<void> {
  await db.insert(organizations).values(organization)
}
