import type { ActionItem, BranchRequest, FollowUpType, TimelineEntry } from "@jawla/domain"
import { answerOwner, keyOf, ofKind, recordKey } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import { answerWithPhotos } from "./answers"
import { byText, type Fetched, listOf } from "./lists"
import { heldRecord, withUnsentWork } from "./overlay"
import { uploadedPhoto } from "./photos"
import type { ActionItemView, Synced, VisitView } from "./types"

/** Without answers and sync state, so that it stays the same while the visit is being answered. */
export function visitOf(local: LocalData, id: string): VisitView | undefined {
  const held = local.copies.record("visit", id)
  if (!held) return undefined
  const { sync_state: _syncState, ...visit } = withUnsentWork(local, "visit", held)
  const asOf = local.copies.heardAt(recordKey(id))
  const itemList = (items: ActionItem[], matches: (item: ActionItem) => boolean) =>
    listOf(
      local,
      { type: "action_item", matches, compare: byText((item) => item.due_date + item.id) },
      [{ items, asOf, hasMore: false }],
    )

  return {
    ...visit,
    action_items: itemList(held.action_items, (item) => item.visit_id === id),
    earlier_items: itemList(
      held.earlier_items,
      (item) =>
        held.status !== "completed" &&
        item.branch_id === held.branch_id &&
        item.visit_id !== id &&
        item.criterion_key !== null &&
        item.status !== "verified",
    ),
  }
}

export function followUpOf<Type extends FollowUpType>(local: LocalData, type: Type, id: string) {
  const held = heldRecord(local, type, id)
  return held && withUnsentWork(local, type, held)
}

export function requestOf(local: LocalData, id: string): Synced<BranchRequest> | undefined {
  return followUpOf(local, "request", id)
}

export function actionItemOf(local: LocalData, id: string): ActionItemView | undefined {
  const item = followUpOf(local, "action_item", id)
  if (!item) return undefined
  const { finding, visit_id } = item
  if (!finding) return { ...item, finding }
  // While its visit is on this device, the evidence here is newer than the server's.
  const evidence =
    visit_id && local.copies.isKept(visit_id)
      ? answerWithPhotos(local, answerOwner(visit_id, finding.criterion.id))
      : { photos: finding.photos.map(uploadedPhoto) }
  return { ...item, finding: { ...finding, ...evidence } }
}

/** The server's timeline, then what it has acknowledged since, then what is unsent. */
export function timelineOf(
  { copies, queue }: LocalData,
  id: string,
  fetched: Pick<Fetched<TimelineEntry>, "items" | "asOf"> = { items: [], asOf: 0 },
): Synced<TimelineEntry>[] {
  const acknowledged = ofKind(copies.partsOf(id), "event")
    .filter((copy) => copies.heardAt(keyOf(copy)) >= fetched.asOf)
    .map(({ event }) => event)
    .sort(byText((event) => event.created_at))

  const events = new Map<string, Synced<TimelineEntry>>()
  const append = (event: Synced<TimelineEntry>) =>
    events.has(event.id) || events.set(event.id, event)
  for (const event of [...fetched.items, ...acknowledged])
    append({ ...event, sync_state: "synced" })
  for (const { event, failure } of ofKind(queue.entriesOf(id), "move", "comment")) {
    append({ ...event, sync_state: failure ? "failed" : "pending" })
  }
  return [...events.values()]
}
