// Creates action items and requests, each with all that is needed to draw it offline.
import {
  type BranchLabel,
  criteriaOf,
  type Finding,
  type FollowUpType,
  type NewActionItem,
  type NewRequest,
  type PersonLabel,
} from "@jawla/domain"
import { answerOwner, ofKind, ownerKey } from "@/services/sync/state/keys"
import type { AnswerOwner, FollowUp } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"
import { answerOf } from "@/services/sync/views/answers"
import { heldRecord } from "@/services/sync/views/overlay"
import { queueDraftPhotos } from "./draft-photos"

export interface Labels<Assignee> {
  branch: BranchLabel
  assignee: Assignee
}

export const labelOf = ({ id, display_name }: PersonLabel): PersonLabel => ({ id, display_name })

function origin({ profile, clock }: SyncContext) {
  const creator = labelOf(profile())
  const status = "open" as const
  return {
    org_id: profile().org_id,
    created_by: creator.id,
    creator,
    created_at: clock.now(),
    status,
  }
}

async function findingOf(context: SyncContext, item: NewActionItem): Promise<Finding | null> {
  const visit = item.visit_id && context.copies.record("visit", item.visit_id)
  if (!visit || !item.criterion_id) return null
  const template = await context.templates.load(visit.template_id)
  const criterion = criteriaOf(template).find(({ id }) => id === item.criterion_id)
  if (!criterion) return null
  return { criterion, ...answerOf(context, answerOwner(visit.id, criterion.id)), photos: [] }
}

async function create(context: SyncContext, type: FollowUpType, record: FollowUp) {
  // The first may already be on the server, which would ignore a second in its place.
  if (!heldRecord(context, type, record.id))
    await context.queue.add({ kind: "create", type, record })
  queueDraftPhotos(context)
}

/** Gives an item the photos that came too late for a criterion, and clears the late answer. */
function moveLateWork({ queue }: SyncContext, from: AnswerOwner, itemId: string) {
  for (const entry of ofKind(queue.photosOf(from), "photo")) {
    queue.remove(entry)
    queue.put({
      kind: "photo",
      photo: { ...entry.photo, owner: { type: "action_item", id: itemId } },
    })
  }
  const answer = queue.find("answer", ownerKey(from))
  if (answer) queue.remove(answer)
}

export async function raiseActionItem(
  context: SyncContext,
  item: NewActionItem,
  { branch, assignee }: Labels<PersonLabel>,
  { fromLateWork = false } = {},
) {
  const finding = await findingOf(context, item)
  await create(context, "action_item", {
    ...item,
    ...origin(context),
    branch,
    assignee: labelOf(assignee),
    finding,
    criterion_key: finding?.criterion.key ?? null,
    closed_at: null,
  })
  if (fromLateWork && item.visit_id && item.criterion_id) {
    moveLateWork(context, answerOwner(item.visit_id, item.criterion_id), item.id)
  }
}

export function raiseRequest(
  context: SyncContext,
  request: NewRequest,
  { branch, assignee }: Labels<PersonLabel | null>,
) {
  const labels = { branch, assignee: assignee && labelOf(assignee) }
  return create(context, "request", { ...request, ...origin(context), ...labels })
}
