import type { Criterion } from "../schemas/templates"
import { isAnswered, type Verdict } from "./scoring"

type Demands = Pick<Criterion, "id" | "required" | "photo_required">

/** What keeps one criterion from being submitted. */
export interface Gap {
  criterion_id: string
  needs_answer: boolean
  needs_photo: boolean
}

/** N/A answers a criterion but does not lift its photo, which then shows why it does not apply. */
export function gapOf(
  criterion: Demands,
  verdict: Verdict | undefined,
  hasPhoto: boolean,
): Gap | null {
  const needs_answer = criterion.required && !isAnswered(verdict)
  const needs_photo = criterion.photo_required && !hasPhoto
  return needs_answer || needs_photo
    ? { criterion_id: criterion.id, needs_answer, needs_photo }
    : null
}

export function findGaps(
  criteria: readonly Demands[],
  verdictOf: (criterionId: string) => Verdict | undefined,
  hasPhoto: (criterionId: string) => boolean,
): Gap[] {
  return criteria.flatMap(
    (criterion) => gapOf(criterion, verdictOf(criterion.id), hasPhoto(criterion.id)) ?? [],
  )
}
