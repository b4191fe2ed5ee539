import { AppError, type ErrorCode, isTurnedAway } from "@/services/api/app-error"
import type { Failure } from "@/services/sync/state/records"

/** Waiting spends no retry, retrying spends one, and a refusal stands until something changes. */
type Outcome = "wait" | "retry" | "refused"

// The store that fails here is the keychain of a locked phone.
const WAIT_CODES: ErrorCode[] = ["offline", "storage_failed"]
const ACCESS_CODES: ErrorCode[] = ["not_found", "forbidden", "visit_cancelled"]
const PASSING_STATUSES = [408, 429]

export function outcomeOf(error: unknown): Outcome {
  if (!(error instanceof AppError)) return "retry"
  const { code, status } = error
  if (WAIT_CODES.includes(code) || isTurnedAway(error)) return "wait"
  if (code === "photo_file_missing") return "refused"
  return status === null || status >= 500 || PASSING_STATUSES.includes(status) ? "retry" : "refused"
}

/** The record was cancelled or given to someone else, which only operations can undo. */
export function isAccessRefusal(failure: Failure | undefined): boolean {
  return failure !== undefined && ACCESS_CODES.includes(failure.code)
}
