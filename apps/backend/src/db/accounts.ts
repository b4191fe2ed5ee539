import { randomUUID } from "node:crypto"
import { eq, type SQL, sql } from "drizzle-orm"
import type { Queryable } from "./connection"
import { authAccounts, authSessions, authUsers } from "./schema/accounts"

export function accountIdOf(db: Queryable, email: string): SQL<string> {
  return sql`${db.select({ id: authUsers.id }).from(authUsers).where(eq(authUsers.email, email))}`
}

/** An account without a password. A confirmed sign-up has made its own already. */
export async function ensureAccount(db: Queryable, email: string): Promise<void> {
  await db.insert(authUsers).values({ id: randomUUID(), email, name: "" }).onConflictDoNothing()
}

export async function findPasswordHash(db: Queryable, email: string): Promise<string | undefined> {
  const [account] = await db
    .select({ password: authAccounts.password })
    .from(authAccounts)
    .where(eq(authAccounts.userId, accountIdOf(db, email)))
  return account?.password ?? undefined
}

export async function deleteSession(db: Queryable, token: string): Promise<void> {
  await db.delete(authSessions).where(eq(authSessions.token, token))
}

export async function deleteSessionsOf(db: Queryable, email: string): Promise<void> {
  await db.delete(authSessions).where(eq(authSessions.userId, accountIdOf(db, email)))
}
