import { Problem } from "../problems"
import type { Answer } from "../schemas/answers"
import { fault } from "../schemas/fields"
import type { Criterion } from "../schemas/templates"
import type { Verdict } from "./scoring"

type Content = Pick<Answer, "value" | "rating" | "observation">
type Edit = Content & Pick<Answer, "updated_at">

const BLANK: Content = { value: null, rating: null, observation: "" }

export function assertVerdictFits(
  { max_rating }: Pick<Criterion, "max_rating">,
  { value, rating }: Verdict,
): void {
  if (max_rating !== null && value !== null && value !== "na") {
    throw new Problem("invalid_input", { fields: { value: fault("invalid") } })
  }
  if (rating === null) return
  if (max_rating === null || value !== null) {
    throw new Problem("invalid_input", { fields: { rating: fault("invalid") } })
  }
  if (rating > max_rating) {
    throw new Problem("invalid_input", { fields: { rating: fault("out_of_range", 0, max_rating) } })
  }
}

/** The last `updated_at` wins. On a tie the stored answer stays, so a repeat changes nothing. */
export function editWins(edit: Edit, stored: Edit | undefined): boolean {
  return !stored || edit.updated_at > stored.updated_at
}

/** Whether a visit that can no longer be edited would lose anything by ignoring this edit. */
export function editMatters(edit: Edit, stored: Edit | undefined): boolean {
  const { value, rating, observation } = stored ?? BLANK
  const differs = edit.value !== value || edit.rating !== rating || edit.observation !== observation
  return differs && editWins(edit, stored)
}
