import type { Day } from "../dates"
import type { BranchRequest, RequestStatus } from "../schemas/requests"
import { type Actor, canAdminister, managesBranch, raisedOrAdministers } from "./actor"
import type { Workflow } from "./workflow"

type RequestState = Pick<BranchRequest, "status" | "branch_id" | "assignee_id" | "created_by">

export const OPEN_REQUEST_STATUSES: readonly RequestStatus[] = ["open", "in_progress"]

function mayWorkOn(actor: Actor, request: RequestState): boolean {
  if (canAdminister(actor)) return true
  return request.assignee_id === null
    ? managesBranch(actor, request.branch_id)
    : actor.id === request.assignee_id
}

export const requestWorkflow: Workflow<RequestState> = {
  moves: {
    in_progress: { from: ["open"], by: mayWorkOn },
    resolved: { from: ["in_progress"], by: mayWorkOn },
    closed: { from: ["resolved"], by: raisedOrAdministers },
    open: { from: ["closed"], by: canAdminister },
  },
  closedStatus: "closed",
  mayEdit: raisedOrAdministers,
  mayContribute: () => true,
}

export function isRequestOverdue(
  { status, due_date }: Pick<BranchRequest, "status" | "due_date">,
  today: Day,
): boolean {
  return due_date !== null && due_date < today && OPEN_REQUEST_STATUSES.includes(status)
}
