import {
  type ActionItem,
  type ActionItemDetail,
  type ActionItemQuery,
  actionItemSchema,
  actionItemWorkflow,
  answerId,
  type Day,
  type Instant,
  type NewActionItem,
  OPEN_ITEM_STATUSES,
} from "@jawla/domain"
import { and, eq, lt, type SQL, sql } from "drizzle-orm"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { inRange, isAmong, matches } from "./filters"
import { branchLabel, personLabel } from "./labels"
import { lookups } from "./lookups"
import { columnsIn, jsonObject, oneOrNull } from "./nesting"
import { type Order, readPage } from "./paging"
import { photosOf } from "./photos"
import { actionItems } from "./schema/follow-ups"
import { hasStatus } from "./schema/record-parts"
import { criteria } from "./schema/templates"
import { answers } from "./schema/visits"
import { criterionJson } from "./templates"
import { itemVisibleTo, type Viewer } from "./visibility"

export const EARLIEST_DUE: Order = {
  keys: [
    [actionItems.due_date, "day"],
    [actionItems.serial, "serial"],
  ],
}

const itemFields = {
  ...columnsIn(actionItemSchema, actionItems),
  branch: branchLabel(actionItems.branch_id),
  creator: personLabel(actionItems.created_by),
  assignee: personLabel(actionItems.assignee_id),
}

const itsAnswer = { from: answers, where: eq(answers.id, actionItems.answer_id) }
const findingJson = jsonObject({
  criterion: criterionJson,
  value: oneOrNull(answers.value, itsAnswer),
  rating: oneOrNull(answers.rating, itsAnswer),
  observation: sql<string>`coalesce(${oneOrNull(answers.observation, itsAnswer)}, '')`,
  photos: photosOf("answer", actionItems.answer_id),
})

export const itemJson: SQL<ActionItem> = jsonObject(itemFields)
export const itemDetailJson: SQL<ActionItemDetail> = jsonObject({
  ...itemFields,
  photos: photosOf("action_item", actionItems.id),
  finding: oneOrNull(findingJson, {
    from: criteria,
    where: eq(criteria.id, actionItems.criterion_id),
  }),
})

export const {
  find: findItem,
  require: requireItem,
  lock: lockItem,
} = lookups("action_item", {
  from: actionItems,
  visibleTo: itemVisibleTo,
  json: () => itemDetailJson,
})

export const isOpenItem = hasStatus(actionItems, OPEN_ITEM_STATUSES)

export function awaitsVerificationBy(viewer: Viewer) {
  return and(
    hasStatus(actionItems, actionItemWorkflow.moves.verified?.from ?? []),
    eq(actionItems.created_by, viewer.id).if(viewer.role !== "operations"),
  )
}

export function listItems(db: Queryable, caller: Caller, query: ActionItemQuery, today: Day) {
  const where = and(
    itemVisibleTo(caller),
    matches(actionItems.assignee_id, query.assignee_id),
    matches(actionItems.branch_id, query.branch_id),
    matches(actionItems.visit_id, query.visit_id),
    matches(actionItems.status, query.status),
    inRange(actionItems.due_date, query.due_from, query.due_to),
    query.overdue ? and(isOpenItem, lt(actionItems.due_date, today)) : undefined,
    query.to_verify ? awaitsVerificationBy(caller) : undefined,
    query.my_branches ? isAmong(actionItems.branch_id, caller.branch_ids) : undefined,
  )
  return readPage(db, itemJson, { from: actionItems, where, order: EARLIEST_DUE }, query)
}

export async function insertItem(
  db: Queryable,
  caller: Caller,
  item: NewActionItem & Pick<ActionItem, "criterion_key">,
  now: Instant,
): Promise<void> {
  const answer_id = item.visit_id && item.criterion_id && answerId(item.visit_id, item.criterion_id)
  await db
    .insert(actionItems)
    .values({ ...item, answer_id, org_id: caller.org_id, created_by: caller.id, created_at: now })
    .onConflictDoNothing()
}

export async function updateItem(
  db: Queryable,
  id: string,
  edits: Partial<typeof actionItems.$inferInsert>,
): Promise<void> {
  await db.update(actionItems).set(edits).where(eq(actionItems.id, id))
}
