import type { User } from "@jawla/domain"
import { and, eq, sql } from "drizzle-orm"
import type { Database } from "./connection"
import { authSessions } from "./schema/accounts"
import { organizations, users } from "./schema/users"

export interface Caller extends Pick<User, "id" | "org_id" | "role" | "branch_ids" | "locale"> {
  time_zone: string
}

/** Asked on every request, so that a sign-out, a new role or a deactivation holds at once. */
export function prepareCallerLookup(db: Database) {
  const query = db
    .select({
      id: users.id,
      org_id: users.org_id,
      role: users.role,
      branch_ids: sql<string[]>`to_json(${users.branch_ids})`,
      locale: users.locale,
      time_zone: organizations.time_zone,
    })
    .from(authSessions)
    .innerJoin(users, eq(users.external_id, authSessions.userId))
    .innerJoin(organizations, eq(organizations.id, users.org_id))
    .where(and(eq(authSessions.id, sql.placeholder("sessionId")), users.active))
    .prepare("caller")

  return async (sessionId: string): Promise<Caller | undefined> =>
    (await query.execute({ sessionId }))[0]
}
