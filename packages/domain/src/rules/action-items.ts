import { addDays, type Day } from "../dates"
import type { ActionItem, ActionItemStatus } from "../schemas/action-items"
import type { Priority } from "../schemas/follow-ups"
import { type Actor, managesBranch, raisedOrAdministers } from "./actor"
import type { Workflow } from "./workflow"

type ItemState = Pick<ActionItem, "status" | "branch_id" | "assignee_id" | "created_by">

/** The statuses in which the assignee still has work to do. */
export const OPEN_ITEM_STATUSES: readonly ActionItemStatus[] = ["open", "in_progress", "reopened"]

const isAssignee = (actor: Actor, item: ItemState) => actor.id === item.assignee_id

export const actionItemWorkflow: Workflow<ItemState> = {
  moves: {
    in_progress: { from: ["open", "reopened"], by: isAssignee },
    done: { from: ["in_progress"], by: isAssignee },
    verified: { from: ["done"], by: raisedOrAdministers },
    reopened: { from: ["done"], by: raisedOrAdministers },
  },
  closedStatus: "verified",
  mayEdit: raisedOrAdministers,
  // An inspector who sees an item only because a visit is due there may just read it.
  mayContribute: (actor, item) =>
    isAssignee(actor, item) ||
    raisedOrAdministers(actor, item) ||
    managesBranch(actor, item.branch_id),
}

export function isItemOverdue(item: Pick<ActionItem, "status" | "due_date">, today: Day): boolean {
  return item.due_date < today && OPEN_ITEM_STATUSES.includes(item.status)
}

const DAYS_TO_FIX: Record<Priority, number> = { high: 2, medium: 7, low: 14 }

export function suggestedDueDate(priority: Priority, today: Day): Day {
  return addDays(today, DAYS_TO_FIX[priority])
}
