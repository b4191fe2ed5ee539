import type { Answer } from "../schemas/answers"
import type { Criterion } from "../schemas/templates"

export type Verdict = Pick<Answer, "value" | "rating">
type Scale = Pick<Criterion, "max_rating">

// The least common multiple of 2 to 10: every rating is a whole number of these parts.
const PARTS = 2520

/** Null when the criterion takes no part in the score: unanswered, or not applicable. */
function earnedParts({ max_rating }: Scale, verdict: Verdict | undefined): number | null {
  if (!verdict || verdict.value === "na") return null
  if (verdict.value) return verdict.value === "pass" ? PARTS : 0
  return verdict.rating === null || !max_rating ? null : (verdict.rating * PARTS) / max_rating
}

/** A visit's or a section's score, 0 to 100 with one decimal, rounded half up in integers. */
export function scoreOf(
  criteria: Iterable<Pick<Criterion, "id" | "weight" | "max_rating">>,
  verdictOf: (criterionId: string) => Verdict | undefined,
): number | null {
  let earned = 0
  let possible = 0
  for (const criterion of criteria) {
    const parts = earnedParts(criterion, verdictOf(criterion.id))
    if (parts === null) continue
    earned += criterion.weight * parts
    possible += criterion.weight * PARTS
  }
  if (possible === 0) return null
  const halfUp = 2000 * earned + possible
  return (halfUp - (halfUp % (2 * possible))) / (2 * possible) / 10
}

/** Null for a null score, which neither passes nor fails. */
export function passes(score: number | null, passThreshold: number): boolean | null {
  return score === null ? null : score >= passThreshold
}

export function isAnswered(verdict: Verdict | undefined): boolean {
  return verdict !== undefined && (verdict.value !== null || verdict.rating !== null)
}

export function isFailure(
  scale: Scale,
  verdict: Verdict | undefined,
  passThreshold: number,
): boolean {
  const parts = earnedParts(scale, verdict)
  return verdict?.value === "fail" || (parts !== null && parts * 100 < passThreshold * PARTS)
}

export function scoreChange(score: number | null, earlier: number | null): number | null {
  return score === null || earlier === null ? null : Math.round((score - earlier) * 10) / 10
}
