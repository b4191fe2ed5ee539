import {
  type ActionItemQuery,
  actionItemWorkflow,
  type Day,
  dayIn,
  followUpAbilities,
  isItemOverdue,
  type Profile,
  type RequestQuery,
  type VisitQuery,
} from "@jawla/domain"
import { byText, type ListRule } from "./lists"

type Filters<Query extends { status?: string[] }> = Omit<Query, "cursor" | "limit" | "status"> & {
  status?: Readonly<Query["status"]>
}
export type VisitFilters = Filters<VisitQuery>
export type ActionItemFilters = Filters<ActionItemQuery>
export type RequestFilters = Filters<RequestQuery>

const is = (wanted: string | undefined, value: string | null) => !wanted || wanted === value

const isAmong = (wanted: readonly string[] | undefined, value: string) =>
  !wanted?.length || wanted.includes(value)

function isWithin(from: Day | undefined, to: Day | undefined, dayOf: () => Day | null): boolean {
  if (!from && !to) return true
  const day = dayOf()
  return day !== null && day >= (from ?? day) && day <= (to ?? day)
}

export function visitRule(filters: VisitFilters, { organization }: Profile): ListRule<"visit"> {
  return {
    type: "visit",
    matches: ({ status, branch_id, planned_date, completed_at }) =>
      isAmong(filters.status, status) &&
      is(filters.branch_id, branch_id) &&
      isWithin(filters.from, filters.to, () => planned_date) &&
      isWithin(filters.completed_from, filters.completed_to, () =>
        completed_at ? dayIn(organization.time_zone, completed_at) : null,
      ),
    compare:
      filters.status?.join() === "completed"
        ? byText((visit) => visit.completed_at ?? "", -1)
        : byText((visit) => visit.planned_date),
  }
}

export function actionItemRule(
  filters: ActionItemFilters,
  profile: Profile,
  today: Day,
): ListRule<"action_item"> {
  return {
    type: "action_item",
    matches: (item) =>
      isAmong(filters.status, item.status) &&
      is(filters.assignee_id, item.assignee_id) &&
      is(filters.branch_id, item.branch_id) &&
      is(filters.visit_id, item.visit_id) &&
      isWithin(filters.due_from, filters.due_to, () => item.due_date) &&
      (!filters.overdue || isItemOverdue(item, today)) &&
      (!filters.my_branches || profile.branch_ids.includes(item.branch_id)) &&
      (!filters.to_verify ||
        followUpAbilities(actionItemWorkflow, profile, item).moveTo.includes("verified")),
    compare: byText((item) => item.due_date),
  }
}

export function requestRule(filters: RequestFilters): ListRule<"request"> {
  return {
    type: "request",
    matches: (request) =>
      isAmong(filters.status, request.status) &&
      is(filters.type, request.type) &&
      is(filters.branch_id, request.branch_id),
    compare: byText((request) => request.created_at, -1),
  }
}
