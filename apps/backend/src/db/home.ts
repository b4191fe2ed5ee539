import {
  type Day,
  type Home,
  HOME_COUNT_CAP,
  OPEN_REQUEST_STATUSES,
  OPEN_VISIT_STATUSES,
} from "@jawla/domain"
import { and, eq, gt, lt, type SQL, sql } from "drizzle-orm"
import { awaitsVerificationBy, EARLIEST_DUE, isOpenItem } from "./action-items"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { overview } from "./lookups"
import { countOf, jsonObject, many, type Rows } from "./nesting"
import { sortedBy } from "./paging"
import { LATEST_RAISED } from "./requests"
import { actionItems, requests } from "./schema/follow-ups"
import { hasStatus } from "./schema/record-parts"
import { visits } from "./schema/visits"
import { itemVisibleTo, requestVisibleTo, visitVisibleTo } from "./visibility"
import { EARLIEST_PLANNED, visitJson } from "./visits"

const VISITS_SHOWN = 20

const firstVisits = (rows: Rows) => many(visitJson, { ...rows, limit: VISITS_SHOWN })
/** Counting in the order of a list keeps the count on that list's index. */
const cappedCount = (rows: Rows) => countOf({ ...rows, limit: HOME_COUNT_CAP })

const read = overview("home", (viewer) => {
  const openVisits = (compare: typeof eq) => ({
    from: visits,
    where: and(
      visitVisibleTo(viewer),
      hasStatus(visits, OPEN_VISIT_STATUSES),
      compare(visits.planned_date, sql.placeholder("today")),
    ),
    orderBy: sortedBy(EARLIEST_PLANNED),
  })
  const items = (which: SQL | undefined) => ({
    from: actionItems,
    where: and(itemVisibleTo(viewer), which),
    orderBy: sortedBy(EARLIEST_DUE),
  })
  return jsonObject({
    overdue_visits: firstVisits(openVisits(lt)),
    today_visits: firstVisits(openVisits(eq)),
    upcoming_visits: firstVisits(openVisits(gt)),
    counts: jsonObject({
      overdue_visits: cappedCount(openVisits(lt)),
      today_visits: cappedCount(openVisits(eq)),
      my_open_items: cappedCount(items(and(eq(actionItems.assignee_id, viewer.id), isOpenItem))),
      items_to_verify: cappedCount(items(awaitsVerificationBy(viewer))),
      open_requests: cappedCount({
        from: requests,
        where: and(requestVisibleTo(viewer), hasStatus(requests, OPEN_REQUEST_STATUSES)),
        orderBy: sortedBy(LATEST_RAISED),
      }),
    }),
  })
})

export async function readHome(db: Queryable, caller: Caller, today: Day): Promise<Home> {
  return { today, ...(await read(db, caller, { today })) }
}
