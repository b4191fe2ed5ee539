import { ACTION_ITEM_STATUSES, type Actor, addDays, type Day } from "@jawla/domain"
import type { Routes } from "@/lib/routes"
import type { ActionItemFilters } from "@/services/sync/views/list-rules"

type Params = NonNullable<Routes["ActionItems"]>
type Scope = NonNullable<Params["scope"]>

const DAYS_AHEAD = { today: 0, week: 7, month: 30 }

// The list runs by due date, so verified items from long ago would otherwise fill its top.
const UNVERIFIED = ACTION_ITEM_STATUSES.filter((status) => status !== "verified")

/** The tabs that this user gets. One that they lack, or none, means the widest. */
export function scopesFor({ role, branch_ids }: Actor, asked: Scope | undefined) {
  const widest = role === "branch_manager" ? "branch" : "all"
  const scopes = [
    ...new Set<Scope>(["mine", branch_ids.length > 0 ? "branch" : widest, widest, "to_verify"]),
  ]
  return { scopes, scope: scopes.find((scope) => scope === asked) ?? widest }
}

export function itemFilters(
  { scope, status, due, branchId }: Params,
  actor: Actor,
  today: Day,
): ActionItemFilters {
  return {
    branch_id: branchId,
    ...(scope === "to_verify" ? { to_verify: true } : { status: status ?? UNVERIFIED }),
    ...(scope === "mine" && { assignee_id: actor.id }),
    ...(scope === "branch" && !branchId && { my_branches: true }),
    ...(due === "overdue"
      ? { overdue: true }
      : due && { due_from: today, due_to: addDays(today, DAYS_AHEAD[due]) }),
  }
}
