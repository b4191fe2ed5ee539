// What can be done to an action item or a request that exists, here or on the server.
import { cleanText, effectiveEdits, hasEdits, type TimelineEntry } from "@jawla/domain"
import { AppError } from "@/services/api/app-error"
import { ofKind, recordKey } from "@/services/sync/state/keys"
import type { Entry, EntryOf, FollowUp, FollowUpSubject } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"
import { followUpOf } from "@/services/sync/views/details"
import { labelOf } from "./raise-follow-up"

type Edit = Pick<EntryOf<"edit">, "edits" | "labels">

function shown(context: SyncContext, { type, id }: FollowUpSubject): FollowUp {
  const record = followUpOf(context, type, id)
  if (!record) throw new AppError("not_found")
  return record
}

/** The first refused entry of a kind, and those that it holds back. */
function refusedChain<Kind extends "edit" | "move">(
  { queue }: SyncContext,
  id: string,
  kind: Kind,
) {
  const entries = ofKind(queue.entriesOf(id), kind)
  const first = entries.findIndex((entry: Entry) => entry.failure?.refused)
  return first === -1 ? [] : entries.slice(first)
}

function newEvent(context: SyncContext, { type, id }: FollowUpSubject): TimelineEntry {
  const author = labelOf(context.profile())
  return {
    id: context.device.newId(),
    parent_type: type,
    parent_id: id,
    author_id: author.id,
    author,
    body: "",
    from_status: null,
    to_status: null,
    created_at: context.clock.now(),
  }
}

function labelsFor({ directory }: SyncContext, { edits, labels }: Edit): Edit["labels"] {
  const id = edits.assignee_id
  if (!id) return id === null ? { assignee: null } : {}
  const person = [labels.assignee, ...directory.people()].find((known) => known?.id === id)
  return { assignee: { id, display_name: person?.display_name ?? "" } }
}

function merge(parts: Edit[]): Edit {
  return {
    edits: Object.assign({}, ...parts.map(({ edits }) => edits)),
    labels: Object.assign({}, ...parts.map(({ labels }) => labels)),
  }
}

/**
 * Only the fields that changed are sent, so that someone else's edit of another field stays. What
 * the server has refused is corrected by the edit, and sent again with it.
 */
export async function editFollowUp(context: SyncContext, subject: FollowUpSubject, given: Edit) {
  const { queue, device } = context
  const edits = effectiveEdits(shown(context, subject), given.edits)
  const creation = queue.find("create", recordKey(subject.id))
  const refusedRecord = creation?.failure?.refused && creation.record
  const replaced = refusedRecord
    ? ofKind(queue.entriesOf(subject.id), "edit")
    : refusedChain(context, subject.id, "edit")
  const edit = merge([...replaced, { edits, labels: labelsFor(context, { ...given, edits }) }])

  if (refusedRecord) {
    const record = Object.assign({ ...refusedRecord }, edit.edits, edit.labels)
    await queue.add({ kind: "create", type: subject.type, record })
  } else if (hasEdits(edit.edits)) {
    await queue.add({ kind: "edit", id: device.newId(), subject, ...edit })
  }
  replaced.forEach(queue.remove)
}

export async function moveFollowUp(
  context: SyncContext,
  subject: FollowUpSubject,
  to_status: FollowUp["status"],
) {
  const from_status = shown(context, subject).status
  if (from_status === to_status) return
  refusedChain(context, subject.id, "move").forEach(context.queue.remove)
  await context.queue.add({
    kind: "move",
    event: { ...newEvent(context, subject), from_status, to_status },
  })
}

export function addComment(context: SyncContext, subject: FollowUpSubject, body: string) {
  return context.queue.add({
    kind: "comment",
    event: { ...newEvent(context, subject), body: cleanText(body) },
  })
}
