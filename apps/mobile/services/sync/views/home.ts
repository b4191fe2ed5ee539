import {
  addDays,
  type Day,
  type FollowUpType,
  type Home,
  HOME_COUNT_CAP,
  OPEN_ITEM_STATUSES,
  OPEN_REQUEST_STATUSES,
  OPEN_VISIT_STATUSES,
  type Profile,
  type Visit,
} from "@jawla/domain"
import type { Moment } from "@/services/sync/state/copies"
import type { LocalData } from "@/services/sync/state/local-data"
import type { FollowUp } from "@/services/sync/state/records"
import { followUpOf } from "./details"
import { actionItemRule, requestRule, type VisitFilters, visitRule } from "./list-rules"
import { listOf, type ListRule } from "./lists"
import type { HomeView } from "./types"

export type FetchedHome = Home & { asOf: Moment }

const VISITS_PER_LIST = 20

function adjusted(count: number, change: number): number {
  return count >= HOME_COUNT_CAP ? count : Math.min(HOME_COUNT_CAP, Math.max(0, count + change))
}

/** How much this device's own work has changed a count since the server made it. */
function changeSince(local: LocalData, rule: ListRule<FollowUpType>, asOf: Moment): number {
  const recent = local.superseded.filter(({ until }) => until > asOf)
  const counts = (record: FollowUp | undefined) => Number(record ? rule.matches(record) : false)
  let change = 0
  for (const id of new Set([...recent.map((past) => past.id), ...local.queue.subjectIds()])) {
    const now = followUpOf(local, rule.type, id)
    const past = recent.find((candidate) => candidate.id === id)
    if (now) change += counts(now) - counts(past ? past.record : local.copies.record(rule.type, id))
  }
  return change
}

/** The server's Home with this device's work laid over it, or one made from the device's data. */
export function homeOf(
  local: LocalData,
  profile: Profile,
  today: Day,
  home?: FetchedHome,
): HomeView {
  const items = home ? [...home.overdue_visits, ...home.today_visits, ...home.upcoming_visits] : []

  function visits(days: VisitFilters, listed: Visit[] = [], count = 0) {
    const rule = visitRule({ status: OPEN_VISIT_STATUSES, ...days }, profile)
    const page = { items: items.filter(rule.matches), hasMore: listed.length >= VISITS_PER_LIST }
    const rows = listOf(local, rule, home ? [{ ...page, asOf: home.asOf }] : [])
    return {
      rows: rows.slice(0, VISITS_PER_LIST),
      count: adjusted(count, rows.length - listed.length),
    }
  }

  function followUps(rule: ListRule<FollowUpType>, name: keyof Home["counts"]) {
    if (!home) return adjusted(0, listOf(local, rule, []).length)
    return adjusted(home.counts[name], changeSince(local, rule, home.asOf))
  }

  const overdue = visits(
    { to: addDays(today, -1) },
    home?.overdue_visits,
    home?.counts.overdue_visits,
  )
  const due = visits({ from: today, to: today }, home?.today_visits, home?.counts.today_visits)
  const mine = { assignee_id: profile.id, status: OPEN_ITEM_STATUSES }
  return {
    today,
    overdue_visits: overdue.rows,
    today_visits: due.rows,
    upcoming_visits: visits({ from: addDays(today, 1) }, home?.upcoming_visits).rows,
    counts: {
      overdue_visits: overdue.count,
      today_visits: due.count,
      my_open_items: followUps(actionItemRule(mine, profile, today), "my_open_items"),
      items_to_verify: followUps(
        actionItemRule({ to_verify: true }, profile, today),
        "items_to_verify",
      ),
      open_requests: followUps(requestRule({ status: OPEN_REQUEST_STATUSES }), "open_requests"),
    },
  }
}
