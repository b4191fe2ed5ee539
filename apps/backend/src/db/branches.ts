import {
  type Branch,
  type BranchQuery,
  branchSchema,
  canAdminister,
  type NewBranch,
  Problem,
  searchForm,
  type TrendPoint,
} from "@jawla/domain"
import { and, arrayContains, eq, isNotNull, not, type SQL, sql } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { violatedConstraint } from "./errors"
import { matches, mentions } from "./filters"
import { optionalPersonLabel } from "./labels"
import { lookups } from "./lookups"
import { columnsIn, jsonObject, oneOrNull } from "./nesting"
import { type Order, readPage, sortedBy } from "./paging"
import { branches, SCORE_RANKS, shownName, UNIQUE_BRANCH_CODE } from "./schema/branches"
import { hasStatus } from "./schema/record-parts"
import { users } from "./schema/users"
import { visits } from "./schema/visits"
import { branchVisibleTo, type Viewer, visitVisibleTo } from "./visibility"
import { LATEST_COMPLETED } from "./visits"

function isScoredVisitTo(branchId: PgColumn | string, viewer: Viewer) {
  return and(
    eq(visits.branch_id, branchId),
    hasStatus(visits, ["completed"]),
    isNotNull(visits.score),
    visitVisibleTo(viewer),
  )
}

function recentScore(viewer: Viewer, offset: number) {
  const where = isScoredVisitTo(branches.id, viewer)
  return oneOrNull(visits.score, {
    from: visits,
    where,
    orderBy: sortedBy(LATEST_COMPLETED),
    limit: 1,
    offset,
  })
}

export function branchJson(viewer: Viewer): SQL<Branch> {
  return jsonObject({
    ...columnsIn(branchSchema, branches),
    manager: optionalPersonLabel(branches.manager_id),
    latest_score: recentScore(viewer, 0),
    previous_score: recentScore(viewer, 1),
  })
}

export const { find: findBranch, require: requireBranch } = lookups("branch", {
  from: branches,
  visibleTo: branchVisibleTo,
  json: branchJson,
})

export function listBranches(db: Queryable, caller: Caller, query: BranchQuery) {
  const { q, ids, active, sort, locale = caller.locale } = query
  const keys: Order["keys"] = [
    [shownName(branches, locale), "text"],
    [branches.id, "id"],
  ]
  if (sort !== "name") {
    // The stored score may come from any visit, so it ranks only for those who see them all.
    const latest = canAdminister(caller) ? branches.latest_score : recentScore(caller, 0)
    keys.unshift([SCORE_RANKS[sort](latest), "number"])
  }
  const where = and(
    branchVisibleTo(caller),
    matches(branches.id, ids),
    matches(branches.active, active),
    mentions(branches.search_text, q),
  )
  return readPage(db, branchJson(caller), { from: branches, where, order: { keys } }, query)
}

export async function readTrend(
  db: Queryable,
  caller: Caller,
  branchId: string,
): Promise<TrendPoint[]> {
  const { id, completed_at, score } = visits
  const points = await db
    .select({ visit_id: id, completed_at, score })
    .from(visits)
    .where(isScoredVisitTo(branchId, caller))
    .orderBy(...sortedBy({ ...LATEST_COMPLETED, descending: false }))
  return points.filter((point): point is TrendPoint => point.score !== null)
}

function storedForm(branch: NewBranch) {
  const { code, name_ar, name_en, city } = branch
  return { ...branch, search_text: [code, name_ar, name_en, city].map(searchForm).join("\n") }
}

function explainRefusal(error: unknown): never {
  throw violatedConstraint(error) === UNIQUE_BRANCH_CODE ? new Problem("duplicate_code") : error
}

export async function insertBranch(
  db: Queryable,
  caller: Caller,
  branch: NewBranch,
): Promise<void> {
  await db
    .insert(branches)
    .values({ ...storedForm(branch), org_id: caller.org_id })
    .onConflictDoNothing({ target: branches.id })
    .catch(explainRefusal)
}

export async function updateBranch(db: Queryable, branch: NewBranch): Promise<void> {
  await db
    .update(branches)
    .set(storedForm(branch))
    .where(eq(branches.id, branch.id))
    .catch(explainRefusal)
}

export async function grantBranch(db: Queryable, userId: string, branchId: string): Promise<void> {
  await db
    .update(users)
    .set({ branch_ids: sql`array_append(${users.branch_ids}, ${branchId})` })
    .where(and(eq(users.id, userId), not(arrayContains(users.branch_ids, [branchId]))))
}
