// Who sees what. The backend holds these rules in SQL, so they alone cannot come from the domain.
import { canAdminister, managesBranch, OPEN_VISIT_STATUSES, Problem } from "@jawla/domain"
import type { Context } from "./context"
import type { Store } from "./store"

interface Scope<Row> {
  all(context: Context): Row[]
  find(context: Context, id: string): Row
}

function scope<Row extends { org_id: string }>(
  tableOf: (store: Store) => Map<string, Row>,
  isShown: (context: Context, row: Row) => boolean,
): Scope<Row> {
  const sees = (context: Context, row: Row) =>
    row.org_id === context.user.org_id && (canAdminister(context.user) || isShown(context, row))
  return {
    all: (context) => [...tableOf(context.store).values()].filter((row) => sees(context, row)),
    find(context, id) {
      const row = tableOf(context.store).get(id)
      if (!row || !sees(context, row)) throw new Problem("not_found")
      return row
    },
  }
}

export function involves(
  { user }: Context,
  row: { assignee_id: string | null; created_by: string },
) {
  return row.assignee_id === user.id || row.created_by === user.id
}

export const users = scope(
  (store) => store.users,
  () => true,
)

export const visits = scope(
  (store) => store.visits,
  ({ user }, visit) =>
    user.role === "inspector"
      ? visit.inspector_id === user.id
      : managesBranch(user, visit.branch_id),
)

export const templates = scope(
  (store) => store.templates,
  (context, { id }) => visits.all(context).some((visit) => visit.template_id === id),
)

function isDueToVisit({ store, user }: Context, branchId: string) {
  return store.visits
    .where((visit) => visit.inspector_id === user.id && visit.branch_id === branchId)
    .some((visit) => OPEN_VISIT_STATUSES.includes(visit.status))
}

export const actionItems = scope(
  (store) => store.actionItems,
  (context, item) =>
    involves(context, item) ||
    managesBranch(context.user, item.branch_id) ||
    (item.status !== "verified" && isDueToVisit(context, item.branch_id)),
)

export const requests = scope(
  (store) => store.requests,
  (context, request) =>
    involves(context, request) || context.user.branch_ids.includes(request.branch_id),
)

export const branches = scope(
  (store) => store.branches,
  (context, { id }) =>
    context.user.branch_ids.includes(id) ||
    [visits, actionItems, requests].some((records) =>
      records.all(context).some((record) => record.branch_id === id),
    ),
)
