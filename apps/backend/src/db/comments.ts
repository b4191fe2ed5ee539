import { type CommentQuery, type TimelineEntry, timelineEntrySchema } from "@jawla/domain"
import { and, eq, type SQL } from "drizzle-orm"
import type { Queryable } from "./connection"
import { personLabel } from "./labels"
import { found } from "./lookups"
import { columnsIn, jsonObject } from "./nesting"
import { type Order, readPage } from "./paging"
import { comments } from "./schema/comments"

/** A timeline follows its parent, so each of these takes a parent that the caller is known to see. */
export type Parent = Pick<TimelineEntry, "parent_type" | "parent_id">

const OLDEST_FIRST: Order = { keys: [[comments.serial, "serial"]] }

const entryJson: SQL<TimelineEntry> = jsonObject({
  ...columnsIn(timelineEntrySchema, comments),
  author: personLabel(comments.author_id),
})

const belongsTo = ({ parent_type, parent_id }: Parent) =>
  and(eq(comments.parent_id, parent_id), eq(comments.parent_type, parent_type))

export function listTimeline(db: Queryable, query: CommentQuery) {
  return readPage(
    db,
    entryJson,
    { from: comments, where: belongsTo(query), order: OLDEST_FIRST },
    query,
  )
}

export async function findEntry(db: Queryable, parent: Parent, id: string) {
  const [row] = await db
    .select({ entry: entryJson })
    .from(comments)
    .where(and(eq(comments.id, id), belongsTo(parent)))
  return row?.entry
}

/** Refuses an id that is taken, without saying by what. */
export async function insertEntry(db: Queryable, entry: typeof comments.$inferInsert) {
  const [row] = await db
    .insert(comments)
    .values(entry)
    .onConflictDoNothing()
    .returning({ entry: entryJson })
  return found(row).entry
}
