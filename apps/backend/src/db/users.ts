import {
  canAdminister,
  hasEdits,
  type InviteUser,
  Problem,
  type Profile,
  searchForm,
  type User,
  type UserQuery,
} from "@jawla/domain"
import { and, arrayContains, eq, getTableColumns, ne, not, or } from "drizzle-orm"
import { accountIdOf, ensureAccount } from "./accounts"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { violatedConstraint } from "./errors"
import { matches, mentions } from "./filters"
import { found } from "./lookups"
import { jsonObject } from "./nesting"
import { type Order, readPage } from "./paging"
import { inAlphabetOf } from "./schema/columns"
import { organizations, users } from "./schema/users"

const { search_name: _searchName, ...userFields } = getTableColumns(users)

const visibleTo = (caller: Caller) => eq(users.org_id, caller.org_id)

export async function findProfile(
  db: Queryable,
  key: { id: string } | { email: string },
): Promise<Profile | undefined> {
  const { id, name, time_zone } = organizations
  const [profile] = await db
    .select({ ...userFields, organization: { id, name, time_zone } })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.org_id))
    .where("id" in key ? eq(users.id, key.id) : eq(users.email, key.email))
  return profile
}

export async function profileOf(db: Queryable, caller: Caller): Promise<Profile> {
  const profile = await findProfile(db, caller)
  if (!profile) throw new Problem("unauthenticated")
  return profile
}

export async function findUser(
  db: Queryable,
  caller: Caller,
  id: string,
): Promise<User | undefined> {
  const [user] = await db
    .select(userFields)
    .from(users)
    .where(and(visibleTo(caller), eq(users.id, id)))
  return user
}

export async function requireUser(db: Queryable, caller: Caller, id: string): Promise<User> {
  return found(await findUser(db, caller, id))
}

export function listUsers(db: Queryable, caller: Caller, query: UserQuery) {
  const where = and(
    visibleTo(caller),
    matches(users.role, query.role),
    matches(users.active, query.active),
    query.branch_id ? arrayContains(users.branch_ids, [query.branch_id]) : undefined,
    or(
      mentions(users.search_name, query.q),
      mentions(users.email, query.q)?.if(canAdminister(caller)),
    ),
  )
  const name = inAlphabetOf(query.locale ?? caller.locale, users.display_name)
  const order: Order = {
    keys: [
      [name, "text"],
      [users.id, "id"],
    ],
  }
  return readPage(db, jsonObject(userFields), { from: users, where, order }, query)
}

/** A user who has yet to set a password. */
export async function insertUser(
  tx: Queryable,
  user: InviteUser & { org_id: string },
): Promise<User> {
  await ensureAccount(tx, user.email)
  const [inserted] = await tx
    .insert(users)
    .values({
      ...user,
      external_id: accountIdOf(tx, user.email),
      search_name: searchForm(user.display_name),
      invitation_pending: true,
    })
    .onConflictDoNothing()
    .returning(userFields)
  if (inserted) return inserted
  const idIsTaken = await findProfile(tx, { id: user.id })
  throw new Problem(idIsTaken ? "not_found" : "duplicate_email")
}

export async function updateUser(db: Queryable, id: string, change: Partial<User>): Promise<void> {
  if (!hasEdits(change)) return
  const search_name = change.display_name && searchForm(change.display_name)
  await db
    .update(users)
    .set({ ...change, search_name })
    .where(eq(users.id, id))
}

/** One who has been given work in the meantime stays. */
export async function deleteInvitedUser(db: Queryable, id: string): Promise<void> {
  await db
    .delete(users)
    .where(and(eq(users.id, id), users.invitation_pending))
    .catch((error: unknown) => {
      if (!violatedConstraint(error)) throw error
    })
}

/** An invitation may never be accepted, so only those who have signed in count. */
export async function hasOtherOperationsUser(db: Queryable, user: User): Promise<boolean> {
  const others = and(
    eq(users.org_id, user.org_id),
    ne(users.id, user.id),
    eq(users.role, "operations"),
    users.active,
    not(users.invitation_pending),
  )
  return (await db.$count(users, others)) > 0
}
