import { visitSchema } from "@jawla/domain"
import { AppError, type ErrorCode, errorCodeOf } from "@/services/api/app-error"
import { FOLLOW_UP_ROUTES } from "@/services/sync/follow-up-routes"
import { confirmFollowUp, confirmVisit } from "@/services/sync/state/confirm"
import { keyOf } from "@/services/sync/state/keys"
import type { Entry, Failure, Subject } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"
import { outcomeOf } from "./outcomes"
import type { Retries } from "./retries"

/** Sends some entries in one request. False means that the server is out of reach. */
export type Attempt = <Sent extends Entry>(
  entries: Sent[],
  send: (entries: Sent[]) => Promise<void>,
) => Promise<boolean>

/** One bad answer gets its whole batch refused with these. */
const BATCH_CODES: ErrorCode[] = ["invalid_input", "too_large"]

/** A conflict comes with the record as it now is. */
function confirmCurrent(context: SyncContext, { type }: Subject, error: unknown) {
  const current = error instanceof AppError && error.details.current
  if (type === "visit") {
    const visit = visitSchema.safeParse(current).data
    if (visit) confirmVisit(context, visit)
  } else {
    const detail = FOLLOW_UP_ROUTES[type].detailSchema.safeParse(current).data
    if (detail) confirmFollowUp(context, type, detail)
  }
}

/** Decides what each kind of reply means for the entries that were sent. */
export function createAttempt(context: SyncContext, retries: Retries, subject: Subject): Attempt {
  const { queue, signals, sending } = context

  function showSending(entries: Entry[], isSending: boolean) {
    for (const entry of entries) {
      if (isSending) sending.add(keyOf(entry))
      else sending.delete(keyOf(entry))
      if (entry.kind === "photo") signals.announce(entry)
    }
    signals.emitAfterPaint("queue")
  }

  function fail(entries: Entry[], failure: Failure) {
    const failed = entries.filter(queue.isCurrent)
    retries.forget(entries)
    failed.forEach((entry) => queue.setFailure(entry, failure))
    if (failed.length > 0) context.device.crashes.reportError(`sync_${failure.code}`)
  }

  function retryWhatIsLeft(entries: Entry[], code: ErrorCode) {
    const left = entries.filter(queue.isCurrent)
    if (left.length > 0) fail(retries.spend(subject.id, left), { code, refused: false })
    else retries.forget(entries)
  }

  const attempt: Attempt = async (entries, send) => {
    showSending(entries, true)
    try {
      await send(entries)
      // What a reply left unsettled also spends a retry, so that nothing loops for ever.
      retryWhatIsLeft(entries, "unexpected")
    } catch (error) {
      const outcome = outcomeOf(error)
      const code = errorCodeOf(error)
      if (outcome === "wait") return false
      confirmCurrent(context, subject, error)

      if (code === "visit_not_started") {
        queue.put({ kind: "start", visit_id: subject.id, started_at: context.clock.now() })
        retryWhatIsLeft(entries, code)
      } else if (outcome === "retry") {
        fail(retries.spend(subject.id, entries), { code, refused: false })
      } else if (BATCH_CODES.includes(code) && entries.length > 1) {
        const half = Math.ceil(entries.length / 2)
        return (await attempt(entries.slice(0, half), send)) && attempt(entries.slice(half), send)
      } else {
        fail(entries, { code, refused: true })
      }
    } finally {
      showSending(entries, false)
    }
    return true
  }

  return attempt
}
