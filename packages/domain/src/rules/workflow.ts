import type { Instant } from "../dates"
import { Problem } from "../problems"
import type { Actor } from "./actor"
import { effectiveEdits, hasEdits } from "./changes"

/** How an action item or a request moves between statuses, and who may change it. */
export interface Workflow<Subject extends { status: string }> {
  /** By the status that each move leads to. */
  moves: Partial<Record<Subject["status"], Move<Subject>>>
  /** In this status the record's fields and photos are fixed. */
  closedStatus: Subject["status"]
  mayEdit: (actor: Actor, subject: Subject) => boolean
  /** Comments and photos. */
  mayContribute: (actor: Actor, subject: Subject) => boolean
}

interface Move<Subject extends { status: string }> {
  from: readonly Subject["status"][]
  by: (actor: Actor, subject: Subject) => boolean
}

export interface StatusChange<Status> {
  status?: Status
  from_status?: string
  change_id?: string
  changed_at?: Instant
}

export function followUpAbilities<Subject extends { status: string }>(
  workflow: Workflow<Subject>,
  actor: Actor,
  subject: NoInfer<Subject>,
) {
  const open = subject.status !== workflow.closedStatus
  const comment = workflow.mayContribute(actor, subject)
  const targets = Object.keys(workflow.moves) as Subject["status"][]
  return {
    moveTo: targets.filter((status) => {
      const move = workflow.moves[status]
      return move?.from.includes(subject.status) && move.by(actor, subject)
    }),
    edit: open && workflow.mayEdit(actor, subject),
    comment,
    changePhotos: open && comment,
  }
}

export function assertCanChangePhotos<Subject extends { status: string }>(
  workflow: Workflow<Subject>,
  actor: Actor,
  subject: NoInfer<Subject>,
): void {
  const { comment, changePhotos } = followUpAbilities(workflow, actor, subject)
  if (!comment) throw new Problem("forbidden")
  if (!changePhotos) throw new Problem("record_closed", { current: subject })
}

/**
 * The fields to write for a change, or a thrown `Problem`. The caller first answers a change whose
 * `change_id` is already in the timeline, since that one has taken effect.
 */
export function decideFollowUpChange<
  Subject extends { status: string },
  Change extends StatusChange<Subject["status"]>,
>(workflow: Workflow<Subject>, actor: Actor, subject: NoInfer<Subject>, change: Change) {
  const {
    status,
    from_status = subject.status,
    change_id: _id,
    changed_at: _at,
    ...fields
  } = change
  const edits = effectiveEdits(subject as object, fields)
  if (hasEdits(edits)) {
    if (!workflow.mayEdit(actor, subject)) throw new Problem("forbidden")
    if (subject.status === workflow.closedStatus) {
      throw new Problem("record_closed", { current: subject })
    }
  }

  const move = status && workflow.moves[status]
  if (move && !move.by(actor, subject)) throw new Problem("forbidden")
  if (status === undefined || status === subject.status) return { edits, newStatus: null }
  if (from_status !== subject.status || !move || !move.from.includes(subject.status)) {
    throw new Problem("status_changed", { current: subject })
  }
  return { edits, newStatus: status }
}
