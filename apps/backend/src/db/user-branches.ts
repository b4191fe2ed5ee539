import { Problem, type User } from "@jawla/domain"
import { and, eq, inArray, notInArray } from "drizzle-orm"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { branches } from "./schema/branches"

export async function requireBranches(db: Queryable, caller: Caller, ids: string[]): Promise<void> {
  const named = and(eq(branches.org_id, caller.org_id), inArray(branches.id, ids))
  if ((await db.$count(branches, named)) < ids.length) throw new Problem("not_found")
}

/** A branch must not go on offering, as its default assignee, someone who no longer manages it. */
export async function vacateBranchesLeftBy(db: Queryable, user: User): Promise<void> {
  const stillManaged = user.role === "branch_manager" ? user.branch_ids : []
  await db
    .update(branches)
    .set({ manager_id: null })
    .where(
      and(
        eq(branches.org_id, user.org_id),
        eq(branches.manager_id, user.id),
        notInArray(branches.id, stillManaged),
      ),
    )
}
