// What answering, photographing and submitting a visit have in common. All three hold the visit's
// lock, so no answer or photo slips in between a submit's checks and its commit.
import {
  type Answer,
  type AnswerEdit,
  answerId,
  assertVerdictFits,
  assertVisitInProgress,
  canConductVisit,
  editMatters,
  editWins,
  fault,
  type Instant,
  notAfter,
  Problem,
  type Visit,
} from "@jawla/domain"
import type { Caller } from "../db/callers"
import type { Checklist, ChecklistReader } from "../db/checklists"
import { found } from "../db/lookups"
import type { Routes } from "./services"

export type ChecklistRoutes = Routes<{ checklistOf: ChecklistReader }>

export function conductedBy(caller: Caller, visit: Visit): Visit {
  if (!canConductVisit(caller, visit)) throw new Problem("forbidden")
  return visit
}

interface Assessment {
  visit: Visit
  checklist: Checklist
  /** By criterion. */
  stored: ReadonlyMap<string, Answer>
}

/** The edits that replace what is stored, by criterion. A completed visit accepts only repeats. */
export function winningEdits(
  { visit, checklist, stored }: Assessment,
  edits: AnswerEdit[],
  now: Instant,
): Map<string, Answer> {
  const winners = new Map<string, Answer>()
  for (const edit of edits) {
    const criterion = found(checklist.get(edit.criterion_id))
    if (edit.id !== answerId(visit.id, criterion.id)) {
      throw new Problem("invalid_input", { fields: { id: fault("invalid") } })
    }
    assertVerdictFits(criterion, edit)
    const answer = { ...edit, visit_id: visit.id, updated_at: notAfter(edit.updated_at, now) }
    const standing = winners.get(criterion.id) ?? stored.get(criterion.id)
    if (visit.status === "completed" && !editMatters(answer, standing)) continue
    assertVisitInProgress(visit)
    if (editWins(answer, standing)) winners.set(criterion.id, answer)
  }
  return winners
}
