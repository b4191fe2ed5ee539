import { personSchema, requestWorkflow } from "@jawla/domain"
import { and, arrayOverlaps, eq, ne, or } from "drizzle-orm"
import { EARLIEST_DUE, itemDetailJson } from "./action-items"
import { branchJson } from "./branches"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { idArray, isAmong } from "./filters"
import { overview } from "./lookups"
import { columnsIn, distinctOf, jsonObject, many } from "./nesting"
import { sortedBy } from "./paging"
import { LATEST_RAISED, requestDetailJson } from "./requests"
import { branches } from "./schema/branches"
import { actionItems, requests } from "./schema/follow-ups"
import { users } from "./schema/users"
import { visits } from "./schema/visits"
import { branchIdsOf, involves, isOpenVisitOf, isUnverified, visitVisibleTo } from "./visibility"
import { toVisitDetail, wholeVisitJson } from "./visit-details"
import { EARLIEST_PLANNED } from "./visits"

const read = overview("offline", (viewer) => {
  const own = {
    visits: and(isOpenVisitOf(viewer), visitVisibleTo(viewer)),
    items: and(involves(actionItems, viewer), isUnverified),
    requests: and(involves(requests, viewer), ne(requests.status, requestWorkflow.closedStatus)),
  }
  const workplaces = distinctOf([
    idArray(viewer.branch_ids),
    branchIdsOf(visits, own.visits),
    branchIdsOf(actionItems, own.items),
    branchIdsOf(requests, own.requests),
  ])
  const isLikelyAssignee = or(
    arrayOverlaps(users.branch_ids, workplaces),
    eq(users.role, "operations").inlineParams(),
    eq(users.id, viewer.id),
  )
  return jsonObject({
    visits: many(wholeVisitJson(viewer), {
      from: visits,
      where: own.visits,
      orderBy: sortedBy(EARLIEST_PLANNED),
    }),
    action_items: many(itemDetailJson, {
      from: actionItems,
      where: own.items,
      orderBy: sortedBy(EARLIEST_DUE),
    }),
    requests: many(requestDetailJson, {
      from: requests,
      where: own.requests,
      orderBy: sortedBy(LATEST_RAISED),
    }),
    branches: many(branchJson(viewer), {
      from: branches,
      where: isAmong(branches.id, workplaces),
      orderBy: [branches.code],
    }),
    people: many(jsonObject(columnsIn(personSchema, users)), {
      from: users,
      where: and(eq(users.org_id, viewer.org_id), users.active, isLikelyAssignee),
      orderBy: [users.display_name, users.id],
    }),
  })
})

/** The caller's own unfinished work, with its branches and the people to assign there. */
export async function readOwnWork(db: Queryable, caller: Caller) {
  const work = await read(db, caller)
  return { ...work, visits: work.visits.map(toVisitDetail) }
}
