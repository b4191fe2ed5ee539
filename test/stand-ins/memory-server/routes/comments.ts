import { randomUUID } from "node:crypto"
import {
  actionItemWorkflow,
  commentQuerySchema,
  newCommentSchema,
  notAfter,
  Problem,
  requestWorkflow,
  type TimelineEntry,
} from "@jawla/domain"
import { type Context, isRepeat, parse, type Routes } from "../context"
import { matching, page } from "../lists"
import type { Row, Store } from "../store"
import { personLabel } from "../views"
import { actionItems, requests } from "../visibility"

type Parent = Pick<TimelineEntry, "parent_type" | "parent_id">

/** Adds a comment, or a status change, by the caller. */
export function addToTimeline(context: Context, entry: Parent & Partial<Row<TimelineEntry>>) {
  return context.store.timeline.add({
    body: "",
    from_status: null,
    to_status: null,
    ...entry,
    id: entry.id ?? randomUUID(),
    author_id: context.user.id,
    created_at: notAfter(entry.created_at, context.now),
  })
}

function entryView(store: Store, entry: Row<TimelineEntry>): TimelineEntry {
  return { ...entry, author: personLabel(store, entry.author_id) }
}

function openTimeline(context: Context, { parent_type, parent_id }: Parent) {
  const mayComment =
    parent_type === "action_item"
      ? actionItemWorkflow.mayContribute(context.user, actionItems.find(context, parent_id))
      : requestWorkflow.mayContribute(context.user, requests.find(context, parent_id))
  return { mayComment, entries: context.store.timeline.where(matching({ parent_id })) }
}

export const commentRoutes: Routes = {
  "GET /comments"(context) {
    const query = parse(commentQuerySchema, context.query)
    const { entries } = openTimeline(context, query)
    return page(
      entries.map((entry) => entryView(context.store, entry)),
      query,
    )
  },

  "POST /comments"(context) {
    const comment = parse(newCommentSchema, context.body)
    const { mayComment } = openTimeline(context, comment)
    const earlier = context.store.timeline.get(comment.id)
    if (earlier && isRepeat(context, earlier.author_id)) return entryView(context.store, earlier)
    if (!mayComment) throw new Problem("forbidden")
    return entryView(context.store, addToTimeline(context, comment))
  },
}
