import type { ErrorCode } from "@/services/api/app-error"
import { isAccessRefusal } from "@/services/sync/sending/outcomes"
import { keyOf, ofKind, subjectOf } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import type { Entry, Failure } from "@/services/sync/state/records"
import { lateWorkOf } from "./answers"
import { heldRecord, withUnsentWork } from "./overlay"
import { photosOfSubject } from "./photos"
import type { QueueRow } from "./types"

const MOVED_ON_CODES: ErrorCode[] = ["visit_completed", "status_changed", "record_closed"]

function explain(local: LocalData, subjectId: string, failure: Failure): QueueRow["failure"] {
  const { code, refused } = failure
  if (!refused) return { code, remedy: "retry" }
  // Whatever got it refused at first, what now stands in its way is the completed visit.
  if (lateWorkOf(local, subjectId).length > 0) {
    return { code: "visit_completed", remedy: "raise_item" }
  }
  if (isAccessRefusal(failure)) return { code, remedy: "ask_operations" }
  return { code, remedy: MOVED_ON_CODES.includes(code) ? "discard" : "correct" }
}

export function queueRowOf(local: LocalData, id: string): QueueRow | null {
  const entries = local.queue.entriesOf(id)
  if (!entries[0]) return null
  const { type } = subjectOf(entries[0])
  const held = heldRecord(local, type, id)
  const record = held && withUnsentWork(local, type, held)
  const count = (...kinds: Entry["kind"][]) => ofKind(entries, ...kinds).length

  const failures = entries.flatMap((entry) => entry.failure ?? [])
  const failure = failures.find(({ refused }) => refused) ?? failures[0]
  const underWay = entries.some((entry) => local.sending.has(keyOf(entry))) ? "sending" : "waiting"
  const sent = photosOfSubject(local, id).filter(
    (photo) => photo.upload_state === "uploaded",
  ).length

  return {
    type,
    id,
    branch: record?.branch ?? null,
    title: record && "title" in record ? record.title : "",
    state: failure ? "failed" : underWay,
    photos: { sent, total: sent + count("photo") },
    unsent: {
      answers: count("answer"),
      photos: count("photo"),
      comments: count("comment"),
      changes: count("edit", "move", "photo_removal"),
      creation: count("create", "start") > 0,
      submit: count("submit") > 0,
    },
    failure: failure ? explain(local, id, failure) : null,
  }
}

export function queueRows(local: LocalData): QueueRow[] {
  return local.queue.subjectIds().flatMap((id) => queueRowOf(local, id) ?? [])
}
