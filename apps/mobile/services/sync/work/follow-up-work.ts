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
  if (edits.assignee_id === undefined) return {}
  const person = [labels.assignee, ...directory.people()].find(
    (known) => known?.id === edits.assignee_id,
  )
  return {
    assignee: edits.assignee_id
      ? labelOf(person ?? { id: edits.assignee_id, display_name: "" })
      : null,
  }
}

/** Only the fields that changed are sent, so that someone else's edit of another field stays. */
export async function editFollowUp(context: SyncContext, subject: FollowUpSubject, edit: Edit) {
  const { queue, device } = context
  const edits = effectiveEdits(shown(context, subject), edit.edits)
  const labels = labelsFor(context, { ...edit, edits })

  const creation = queue.find("create", recordKey(subject.id))
  if (creation?.failure?.refused) {
    const record = Object.assign({ ...creation.record }, edits, labels)
    await queue.add({ kind: "create", type: subject.type, record })
    // Edits made before the refusal would otherwise land on top of the correction.
    if (ofKind(queue.entriesOf(subject.id), "edit").length === 0) return
  }

  const corrected = refusedChain(context, subject.id, "edit")
  const merged: Edit = { edits: {}, labels: {} }
  for (const part of [...corrected, { edits, labels }]) {
    Object.assign(merged.edits, part.edits)
    Object.assign(merged.labels, part.labels)
  }
  if (hasEdits(merged.edits))
    await queue.add({ kind: "edit", id: device.newId(), subject, ...merged })
  corrected.forEach(queue.remove)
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
