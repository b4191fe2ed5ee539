import {
  type BranchRequest,
  type BranchRequestDetail,
  type Instant,
  type NewRequest,
  type RequestQuery,
  requestSchema,
} from "@jawla/domain"
import { and, eq, type SQL } from "drizzle-orm"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { matches } from "./filters"
import { branchLabel, optionalPersonLabel, personLabel } from "./labels"
import { lookups } from "./lookups"
import { columnsIn, jsonObject } from "./nesting"
import { type Order, readPage } from "./paging"
import { photosOf } from "./photos"
import { requests } from "./schema/follow-ups"
import { requestVisibleTo } from "./visibility"

export const LATEST_RAISED: Order = {
  keys: [
    [requests.created_at, "instant"],
    [requests.serial, "serial"],
  ],
  descending: true,
}

const requestFields = {
  ...columnsIn(requestSchema, requests),
  branch: branchLabel(requests.branch_id),
  creator: personLabel(requests.created_by),
  assignee: optionalPersonLabel(requests.assignee_id),
}

const requestJson: SQL<BranchRequest> = jsonObject(requestFields)
export const requestDetailJson: SQL<BranchRequestDetail> = jsonObject({
  ...requestFields,
  photos: photosOf("request", requests.id),
})

export const {
  find: findRequest,
  require: requireRequest,
  lock: lockRequest,
} = lookups("request", {
  from: requests,
  visibleTo: requestVisibleTo,
  json: () => requestDetailJson,
})

export function listRequests(db: Queryable, caller: Caller, query: RequestQuery) {
  const where = and(
    requestVisibleTo(caller),
    matches(requests.type, query.type),
    matches(requests.branch_id, query.branch_id),
    matches(requests.status, query.status),
  )
  return readPage(db, requestJson, { from: requests, where, order: LATEST_RAISED }, query)
}

export async function insertRequest(
  db: Queryable,
  caller: Caller,
  request: NewRequest,
  now: Instant,
): Promise<void> {
  await db
    .insert(requests)
    .values({ ...request, org_id: caller.org_id, created_by: caller.id, created_at: now })
    .onConflictDoNothing()
}

export async function updateRequest(
  db: Queryable,
  id: string,
  edits: Partial<typeof requests.$inferInsert>,
): Promise<void> {
  await db.update(requests).set(edits).where(eq(requests.id, id))
}
