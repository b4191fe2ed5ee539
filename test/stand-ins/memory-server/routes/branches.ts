import {
  type Branch,
  branchChangeSchema,
  branchQuerySchema,
  localized,
  type NewBranch,
  newBranchSchema,
  Problem,
} from "@jawla/domain"
import { assertAdministers, type Context, parse, type Routes } from "../context"
import { matching, mentions, page, sortedBy } from "../lists"
import type { Row } from "../store"
import { personLabel } from "../views"
import { branches, users, visits } from "../visibility"

function trendOf(context: Context, branchId: string) {
  const scored = visits
    .all(context)
    .filter((visit) => visit.branch_id === branchId && visit.score !== null)
    .map(({ id, completed_at, score }) => ({ visit_id: id, completed_at, score }))
  return sortedBy(scored, (point) => point.completed_at)
}

export function branchView(context: Context, branch: Row<Branch>): Branch {
  const trend = trendOf(context, branch.id)
  return {
    ...branch,
    manager: branch.manager_id ? personLabel(context.store, branch.manager_id) : null,
    latest_score: trend.at(-1)?.score ?? null,
    previous_score: trend.at(-2)?.score ?? null,
  }
}

function saveBranch(context: Context, branch: NewBranch) {
  const { store, user } = context
  const codeIsTaken = branches
    .all(context)
    .some(({ id, code }) => id !== branch.id && code.toLowerCase() === branch.code.toLowerCase())
  if (codeIsTaken) throw new Problem("duplicate_code")
  if (branch.manager_id && branch.manager_id !== store.branches.get(branch.id)?.manager_id) {
    const manager = users.find(context, branch.manager_id)
    if (!manager.active) throw new Problem("user_inactive")
    if (manager.role !== "branch_manager") throw new Problem("not_a_manager")
    store.users.update(manager.id, { branch_ids: [...new Set([...manager.branch_ids, branch.id])] })
  }
  return branchView(context, store.branches.add({ ...branch, org_id: user.org_id }))
}

// Branches with no score come last either way.
const RANKS = {
  name: () => 0,
  lowest_score: ({ latest_score }: Branch) => latest_score ?? 101,
  highest_score: ({ latest_score }: Branch) => -(latest_score ?? -1),
}

export const branchRoutes: Routes = {
  "GET /branches"(context) {
    const query = parse(branchQuerySchema, context.query)
    const { q, ids, active, sort, locale = context.user.locale } = query
    const found = branches
      .all(context)
      .filter(matching({ id: ids, active }))
      .filter(({ code, name_ar, name_en, city }) => mentions([code, name_ar, name_en, city], q))
      .map((branch) => branchView(context, branch))
    const byName = sortedBy(found, (branch) => localized(branch, "name", locale), locale)
    return page(
      byName.toSorted((a, b) => RANKS[sort](a) - RANKS[sort](b)),
      query,
    )
  },

  "GET /branches/:id": (context) => branchView(context, branches.find(context, context.id)),

  "GET /branches/:id/trend": (context) => ({
    items: trendOf(context, branches.find(context, context.id).id),
  }),

  "POST /branches"(context) {
    assertAdministers(context)
    const branch = parse(newBranchSchema, context.body)
    return context.store.branches.has(branch.id)
      ? branchView(context, branches.find(context, branch.id))
      : saveBranch(context, branch)
  },

  "PATCH /branches/:id"(context) {
    assertAdministers(context)
    const change = parse(branchChangeSchema, context.body)
    const changed = { ...branches.find(context, context.id), ...change }
    return saveBranch(context, parse(newBranchSchema, changed))
  },
}
