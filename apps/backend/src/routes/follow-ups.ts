// What the routes of action items and of requests have in common.
import { randomUUID } from "node:crypto"
import {
  actionItemWorkflow,
  assertCanChangePhotos,
  decideFollowUpChange,
  hasEdits,
  type Instant,
  notAfter,
  Problem,
  requestWorkflow,
  type StatusChange,
  type TimelineEntry,
  type Workflow,
} from "@jawla/domain"
import { lockItem } from "../db/action-items"
import type { Caller } from "../db/callers"
import { findEntry, insertEntry, type Parent } from "../db/comments"
import type { Queryable } from "../db/connection"
import { lockRequest } from "../db/requests"

type Status = NonNullable<TimelineEntry["to_status"]>

/** A create is a repeat only if the record with its id is the caller's own. */
export function madeBy<Made extends { created_by: string }>(caller: Caller, record: Made): Made {
  if (record.created_by !== caller.id) throw new Problem("not_found")
  return record
}

/** Locks an item or a request, and tells what the caller may add to it. */
export async function lockFollowUp(
  tx: Queryable,
  caller: Caller,
  { parent_type, parent_id }: Parent,
) {
  const rightsOn = <Subject extends { status: Status }>(
    workflow: Workflow<Subject>,
    subject: NoInfer<Subject>,
  ) => ({
    mayComment: workflow.mayContribute(caller, subject),
    assertPhotosMayChange: () => assertCanChangePhotos(workflow, caller, subject),
  })
  return parent_type === "action_item"
    ? rightsOn(actionItemWorkflow, await lockItem(tx, caller, parent_id))
    : rightsOn(requestWorkflow, await lockRequest(tx, caller, parent_id))
}

/**
 * Decides a change to a locked record, and enters its move in the timeline. Gives the fields to
 * write, or nothing for a change that has already taken effect.
 */
export async function acceptChange<
  Subject extends { status: Status },
  Change extends StatusChange<Subject["status"]>,
>(
  tx: Queryable,
  caller: Caller,
  {
    workflow,
    subject,
    ...parent
  }: Parent & { workflow: Workflow<Subject>; subject: NoInfer<Subject> },
  change: Change,
  now: Instant,
) {
  if (change.change_id && (await findEntry(tx, parent, change.change_id))) return undefined
  const { edits, newStatus } = decideFollowUpChange(workflow, caller, subject, change)
  if (newStatus) {
    await insertEntry(tx, {
      ...parent,
      id: change.change_id ?? randomUUID(),
      author_id: caller.id,
      from_status: subject.status,
      to_status: newStatus,
      created_at: notAfter(change.changed_at, now),
    })
  }
  const fields = { ...edits, status: newStatus ?? undefined }
  return hasEdits(fields) ? fields : undefined
}
