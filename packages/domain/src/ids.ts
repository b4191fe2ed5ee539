import { v5 } from "uuid"

/** Derived rather than random, so that two devices answering one criterion write one record. */
export function answerId(visitId: string, criterionId: string): string {
  return v5(criterionId, visitId)
}
