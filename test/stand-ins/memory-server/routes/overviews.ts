import {
  canAdminister,
  type Home,
  HOME_COUNT_CAP,
  type OfflinePack,
  OPEN_ITEM_STATUSES,
  OPEN_REQUEST_STATUSES,
  OPEN_VISIT_STATUSES,
  personSchema,
} from "@jawla/domain"
import type { Context, Routes } from "../context"
import { matching, sortedBy } from "../lists"
import { itemDetail, profileView, requestDetail, visitView } from "../views"
import { involves, users, visits } from "../visibility"
import { findItems } from "./action-items"
import { branchView } from "./branches"
import { findRequests } from "./requests"
import { visitDetail } from "./visits"

const VISITS_SHOWN = 20

const count = (records: unknown[]) => Math.min(records.length, HOME_COUNT_CAP)

function openVisits(context: Context) {
  return sortedBy(visits.all(context), (visit) => visit.planned_date)
    .filter((visit) => OPEN_VISIT_STATUSES.includes(visit.status))
    .map((visit) => visitView(context.store, visit))
}

export const overviewRoutes: Routes = {
  "GET /home"(context): Home {
    const { user, today } = context
    const open = openVisits(context)
    const overdue = open.filter((visit) => visit.planned_date < today)
    const todays = open.filter((visit) => visit.planned_date === today)
    const mine = { assignee_id: user.id, status: [...OPEN_ITEM_STATUSES] }
    return {
      today,
      overdue_visits: overdue.slice(0, VISITS_SHOWN),
      today_visits: todays.slice(0, VISITS_SHOWN),
      upcoming_visits: open.filter((visit) => visit.planned_date > today).slice(0, VISITS_SHOWN),
      counts: {
        overdue_visits: count(overdue),
        today_visits: count(todays),
        my_open_items: count(findItems(context, mine)),
        items_to_verify: count(findItems(context, { to_verify: true })),
        open_requests: count(findRequests(context, { status: [...OPEN_REQUEST_STATUSES] })),
      },
    }
  },

  "GET /offline"(context): OfflinePack {
    const { store, user, now } = context
    const work = {
      visits: openVisits(context)
        .filter(matching({ inspector_id: user.id }))
        .map((visit) => visitDetail(context, visit)),
      action_items: store.actionItems
        .where((item) => involves(context, item) && item.status !== "verified")
        .map((item) => itemDetail(store, item)),
      requests: store.requests
        .where((request) => involves(context, request) && request.status !== "closed")
        .map((request) => requestDetail(store, request)),
    }
    const workplaces = Object.values(work)
      .flatMap((rows) => rows.map((row) => row.branch_id))
      .concat(user.branch_ids)
    return {
      ...work,
      server_time: now,
      profile: profileView(store, user),
      branches: store.branches
        .where(matching({ id: workplaces }))
        .map((branch) => branchView(context, branch)),
      people: users
        .all(context)
        .filter((person) => person.active)
        .filter(
          (person) =>
            person.id === user.id ||
            canAdminister(person) ||
            person.branch_ids.some((id) => workplaces.includes(id)),
        )
        .map((person) => personSchema.parse(person)),
    }
  },
}
