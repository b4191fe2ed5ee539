// Lays the queue over one record.
import { ofKind, recordKey, startKey, submitKey } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import type { Subject, SubjectRecords } from "@/services/sync/state/records"
import type { Synced } from "./types"

/** The record as the server last confirmed it or, failing that, as it was created here. */
export function heldRecord<Type extends Subject["type"]>(local: LocalData, type: Type, id: string) {
  const creation = local.queue.find("create", recordKey(id))
  const created = creation?.type === type ? (creation.record as SubjectRecords[Type]) : undefined
  return local.copies.record(type, id) ?? created
}

function visitChanges({ queue }: LocalData, { id, status }: { id: string; status: string }) {
  if (status === "completed") return {}
  const start = queue.find("start", startKey(id))
  // A refusal of the submit, or of anything that it waits for, reopens the visit.
  const submit = queue.hasRefusal(id) ? undefined : queue.find("submit", submitKey(id))
  return {
    status: submit ? "completed" : "in_progress",
    ...(start && status !== "in_progress" && { started_at: start.started_at }),
    ...(submit && { completed_at: submit.completed_at, score: submit.score }),
  }
}

function followUpChanges({ queue }: LocalData, id: string) {
  const entries = queue.entriesOf(id)
  const changes = {}
  for (const { edits, labels } of ofKind(entries, "edit")) Object.assign(changes, edits, labels)
  // Refused words stay readable, but a refused status would offer the wrong next steps.
  for (const { event, failure } of ofKind(entries, "move")) {
    if (failure?.refused) break
    const closing = event.to_status === "verified" && { closed_at: event.created_at }
    Object.assign(changes, { status: event.to_status }, closing)
  }
  return changes
}

export function withUnsentWork<Row extends { id: string; status: string }>(
  local: LocalData,
  type: Subject["type"],
  row: Row,
): Synced<Row> {
  const sync_state = local.queue.stateOf(row.id)
  if (sync_state === "synced") return { ...row, sync_state }
  const changes = type === "visit" ? visitChanges(local, row) : followUpChanges(local, row.id)
  return { ...row, ...changes, sync_state }
}
