import {
  actionItemChangeSchema,
  type ActionItemQuery,
  actionItemQuerySchema,
  actionItemWorkflow,
  decideFollowUpChange,
  followUpAbilities,
  isItemOverdue,
  type NewActionItem,
  newActionItemSchema,
  notAfter,
  Problem,
} from "@jawla/domain"
import { type Context, isRepeat, parse, type Routes } from "../context"
import { matching, page, sortedBy, within } from "../lists"
import { criteriaOfVisit, itemDetail, itemView } from "../views"
import { actionItems, branches, users, visits } from "../visibility"
import { addToTimeline } from "./comments"

export function findItems(context: Context, query: Partial<ActionItemQuery>) {
  const { user, today } = context
  const { assignee_id, branch_id, visit_id, status } = query
  const found = actionItems
    .all(context)
    .filter(matching({ assignee_id, branch_id, visit_id, status }))
    .filter((item) => within(item.due_date, query.due_from, query.due_to))
    .filter((item) => !query.overdue || isItemOverdue(item, today))
    .filter((item) => !query.my_branches || user.branch_ids.includes(item.branch_id))
    .filter(
      (item) =>
        !query.to_verify ||
        followUpAbilities(actionItemWorkflow, user, item).moveTo.includes("verified"),
    )
  return sortedBy(found, (item) => item.due_date).map((item) => itemView(context.store, item))
}

function criterionKeyOf(context: Context, { branch_id, visit_id, criterion_id }: NewActionItem) {
  if (!visit_id) return null
  if (visits.find(context, visit_id).branch_id !== branch_id) throw new Problem("not_found")
  if (!criterion_id) return null
  const criterion = criteriaOfVisit(context.store, visit_id).find(({ id }) => id === criterion_id)
  if (!criterion) throw new Problem("not_found")
  return criterion.key
}

const readItem = (context: Context, id: string) =>
  itemDetail(context.store, actionItems.find(context, id))

export const actionItemRoutes: Routes = {
  "GET /action-items"(context) {
    const query = parse(actionItemQuerySchema, context.query)
    return page(findItems(context, query), query)
  },

  "GET /action-items/:id": (context) => readItem(context, context.id),

  "POST /action-items"(context) {
    const { store, user, now } = context
    const item = parse(newActionItemSchema, context.body)
    const earlier = store.actionItems.get(item.id)
    if (isRepeat(context, earlier?.created_by)) return readItem(context, item.id)
    branches.find(context, item.branch_id)
    users.find(context, item.assignee_id)
    store.actionItems.add({
      ...item,
      criterion_key: criterionKeyOf(context, item),
      org_id: user.org_id,
      created_by: user.id,
      created_at: notAfter(item.created_at, now),
      status: "open",
      closed_at: null,
    })
    return readItem(context, item.id)
  },

  "PATCH /action-items/:id"(context) {
    const { store, user, now, id } = context
    const change = parse(actionItemChangeSchema, context.body)
    const item = readItem(context, id)
    if (change.change_id && store.timeline.has(change.change_id)) return item
    const { edits, newStatus } = decideFollowUpChange(actionItemWorkflow, user, item, change)
    if (edits.assignee_id) users.find(context, edits.assignee_id)
    if (newStatus) {
      const closed_at = newStatus === "verified" ? notAfter(change.changed_at, now) : null
      store.actionItems.update(id, { status: newStatus, closed_at })
      addToTimeline(context, {
        id: change.change_id,
        parent_type: "action_item",
        parent_id: id,
        from_status: item.status,
        to_status: newStatus,
        created_at: change.changed_at,
      })
    }
    return itemDetail(store, store.actionItems.update(id, edits))
  },
}
