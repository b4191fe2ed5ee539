import { type Day, type Instant, notAfter } from "../dates"
import { Problem } from "../problems"
import type { Template } from "../schemas/templates"
import type { Person } from "../schemas/users"
import type { Visit, VisitChange, VisitStatus } from "../schemas/visits"
import { type Actor, canAdminister } from "./actor"
import { effectiveEdits, hasEdits } from "./changes"

export type VisitState = Pick<
  Visit,
  "status" | "inspector_id" | "planned_date" | "started_at" | "cancelled_at" | "notes"
>
type WithStatus = Pick<Visit, "status">

export const OPEN_VISIT_STATUSES: readonly VisitStatus[] = ["scheduled", "in_progress"]

export function isVisitOverdue(visit: Pick<Visit, "status" | "planned_date">, today: Day): boolean {
  return visit.planned_date < today && OPEN_VISIT_STATUSES.includes(visit.status)
}

/** Starting, answering, photographing and submitting. */
export function canConductVisit(actor: Actor, visit: Pick<Visit, "inspector_id">): boolean {
  return actor.id === visit.inspector_id
}

export function visitAbilities(actor: Actor, { status }: WithStatus) {
  const administers = canAdminister(actor)
  return {
    cancel: administers && status === "scheduled",
    restore: administers && status === "cancelled",
    reschedule: administers && status === "scheduled",
    reassign: administers && status !== "completed",
    editNotes: administers,
  }
}

const NOT_IN_PROGRESS = {
  scheduled: "visit_not_started",
  cancelled: "visit_cancelled",
  completed: "visit_completed",
} as const

export function assertVisitInProgress(visit: WithStatus): void {
  if (visit.status !== "in_progress") {
    throw new Problem(NOT_IN_PROGRESS[visit.status], { current: visit })
  }
}

export function assertCanInspect(person: Pick<Person, "role" | "active">): void {
  if (!person.active) throw new Problem("user_inactive")
  if (person.role !== "inspector") throw new Problem("not_an_inspector")
}

interface Plan {
  branch: { active: boolean }
  template: Pick<Template, "status">
  inspector: Pick<Person, "role" | "active">
  planned_date: Day
}

export function assertSchedulable(plan: Plan, today: Day): void {
  if (plan.planned_date < today) throw new Problem("date_in_past")
  if (!plan.branch.active) throw new Problem("branch_inactive")
  if (plan.template.status !== "published") throw new Problem("template_not_published")
  assertCanInspect(plan.inspector)
}

function decideStart(visit: VisitState, startedAt: Instant): Partial<VisitState> {
  if (visit.status === "in_progress" || visit.status === "completed") return {}
  // A start made before the cancellation wins: that visit was already in progress.
  if (visit.cancelled_at !== null && visit.cancelled_at <= startedAt) {
    throw new Problem("visit_cancelled", { current: visit })
  }
  return { status: "in_progress", started_at: startedAt, cancelled_at: null }
}

/**
 * The fields to write for a change, or a thrown `Problem`. When the result names a new inspector,
 * the caller checks that person with `assertCanInspect`.
 */
export function decideVisitChange(
  actor: Actor,
  visit: VisitState,
  { status, started_at, ...planning }: VisitChange,
  { now, today }: { now: Instant; today: Day },
): Partial<VisitState> {
  if (status === "in_progress") {
    if (!canConductVisit(actor, visit) || hasEdits(planning)) throw new Problem("forbidden")
    return decideStart(visit, notAfter(started_at, now))
  }
  if (!canAdminister(actor)) throw new Problem("forbidden")

  const edits = effectiveEdits(visit, { status, ...planning })
  const before = visitAbilities(actor, visit)
  const after = visitAbilities(actor, { status: edits.status ?? visit.status })
  const refused =
    (edits.status === "cancelled" && !before.cancel) ||
    (edits.status === "scheduled" && !before.restore) ||
    (edits.planned_date && !before.reschedule && !after.reschedule) ||
    (edits.inspector_id && !before.reassign)
  if (refused) throw new Problem("status_changed", { current: visit })
  if (edits.planned_date && edits.planned_date < today) throw new Problem("date_in_past")
  return edits.status
    ? { ...edits, cancelled_at: edits.status === "cancelled" ? now : null }
    : edits
}
