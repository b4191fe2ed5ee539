import { actionItemSchema, type FollowUpType, timelineEntrySchema } from "@jawla/domain"
import { FOLLOW_UP_ROUTES } from "@/services/sync/follow-up-routes"
import { confirmFollowUp } from "@/services/sync/state/confirm"
import type { EntryOf, FollowUp } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"

type Change = EntryOf<"create" | "edit" | "move">

function typeOf(entry: Change): FollowUpType {
  if (entry.kind === "create") return entry.type
  return entry.kind === "edit" ? entry.subject.type : entry.event.parent_type
}

function request({ api }: SyncContext, entry: Change) {
  const { path, detailSchema, fields } = FOLLOW_UP_ROUTES[typeOf(entry)]
  if (entry.kind === "create") {
    const given = Object.entries(entry.record).filter(([field]) => fields.includes(field))
    return api.post(path, detailSchema, Object.fromEntries(given))
  }
  if (entry.kind === "edit") {
    return api.patch(`${path}/${entry.subject.id}`, detailSchema, entry.edits)
  }
  const { id, parent_id, from_status, to_status, created_at } = entry.event
  const move = { status: to_status, from_status, change_id: id, changed_at: created_at }
  return api.patch(`${path}/${parent_id}`, detailSchema, move)
}

/** A visit's copy carries its action plan, which would otherwise wait for the next fetch. */
function updateActionPlan({ copies }: SyncContext, record: FollowUp) {
  const visit = "visit_id" in record && record.visit_id && copies.record("visit", record.visit_id)
  if (!visit) return
  const others = visit.action_items.filter(({ id }) => id !== record.id)
  const action_items = [...others, actionItemSchema.parse(record)]
  copies.put({ kind: "record", type: "visit", record: { ...visit, action_items } })
}

export async function sendFollowUp(context: SyncContext, entry: Change | EntryOf<"comment">) {
  const { api, copies, queue, superseded } = context
  if (entry.kind === "comment") {
    const { id, parent_type, parent_id, body, created_at } = entry.event
    const comment = { id, parent_type, parent_id, body, created_at }
    copies.put({ kind: "event", event: await api.post("/comments", timelineEntrySchema, comment) })
  } else {
    const type = typeOf(entry)
    const detail = await request(context, entry)
    superseded.push({ id: detail.id, until: copies.now(), record: copies.record(type, detail.id) })
    confirmFollowUp(context, type, detail)
    updateActionPlan(context, detail)
    if (entry.kind === "move") copies.put({ kind: "event", event: entry.event })
  }
  queue.remove(entry)
}
