// Who sees what: one condition for each resource, shared by its list, its detail and its children.
import {
  ACTION_ITEM_STATUSES,
  actionItemWorkflow,
  OPEN_VISIT_STATUSES,
  type Role,
} from "@jawla/domain"
import { and, eq, or, type Placeholder, type SQL, sql } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"
import { isAmong } from "./filters"
import { anyRow, arrayOf } from "./nesting"
import { branches } from "./schema/branches"
import { actionItems, requests } from "./schema/follow-ups"
import { photos } from "./schema/photos"
import { hasStatus } from "./schema/record-parts"
import { templates } from "./schema/templates"
import { answers, visits } from "./schema/visits"

/** The caller, or the places for a caller's values in a prepared statement. */
export interface Viewer {
  role: Role
  id: string | Placeholder
  org_id: string | Placeholder
  branch_ids: string[] | Placeholder
}

/** Operations see the whole organization, and the other roles their share of it. */
function scoped(table: { org_id: PgColumn }, viewer: Viewer, share: SQL | undefined) {
  const inOrganization = eq(table.org_id, viewer.org_id)
  // "is true" keeps the planner off the indexes that span the organization, so that reading a
  // share costs the same in a chain of any size.
  return viewer.role === "operations"
    ? inOrganization
    : and(sql`(${inOrganization}) is true`, share)
}

export function involves(table: typeof actionItems | typeof requests, viewer: Viewer) {
  return or(eq(table.assignee_id, viewer.id), eq(table.created_by, viewer.id))
}

export function isOpenVisitOf(viewer: Viewer) {
  return and(eq(visits.inspector_id, viewer.id), hasStatus(visits, OPEN_VISIT_STATUSES))
}

export const isUnverified = hasStatus(
  actionItems,
  ACTION_ITEM_STATUSES.filter((status) => status !== actionItemWorkflow.closedStatus),
)

export function visitVisibleTo(
  viewer: Viewer,
  table: Record<"org_id" | "inspector_id" | "branch_id", PgColumn> = visits,
) {
  const share =
    viewer.role === "inspector"
      ? eq(table.inspector_id, viewer.id)
      : isAmong(table.branch_id, viewer.branch_ids)
  return scoped(table, viewer, share)
}

export function itemVisibleTo(viewer: Viewer) {
  const dueBranches = arrayOf(visits.branch_id, { from: visits, where: isOpenVisitOf(viewer) })
  const byBranch =
    viewer.role === "inspector"
      ? and(sql`${actionItems.branch_id} = any(${dueBranches})`, isUnverified)
      : isAmong(actionItems.branch_id, viewer.branch_ids)
  return scoped(actionItems, viewer, or(involves(actionItems, viewer), byBranch))
}

export function requestVisibleTo(viewer: Viewer) {
  const byBranch = isAmong(requests.branch_id, viewer.branch_ids)
  return scoped(requests, viewer, or(involves(requests, viewer), byBranch))
}

export function templateVisibleTo(viewer: Viewer) {
  const itsVisits = and(eq(visits.template_id, templates.id), visitVisibleTo(viewer))
  return scoped(templates, viewer, anyRow({ from: visits, where: itsVisits }))
}

/** An array of the viewer's `branch_ids`, and of the branches of the records that these select. */
export function branchIdsWith(
  viewer: Viewer,
  work: Record<"visits" | "items" | "requests", SQL | undefined>,
): SQL {
  const lists = [
    sql`${sql.param(viewer.branch_ids)}::uuid[]`,
    arrayOf(visits.branch_id, { from: visits, where: work.visits }),
    arrayOf(actionItems.branch_id, { from: actionItems, where: work.items }),
    arrayOf(requests.branch_id, { from: requests, where: work.requests }),
  ]
  return sql`array(select distinct unnest(${sql.join(lists, sql` || `)}))`
}

export function branchVisibleTo(viewer: Viewer) {
  const ids = branchIdsWith(viewer, {
    visits: visitVisibleTo(viewer),
    items: involves(actionItems, viewer),
    requests: involves(requests, viewer),
  })
  return scoped(branches, viewer, sql`${branches.id} = any(${ids})`)
}

/** A photo follows its owner, and whoever sees an action item sees the finding behind it. */
export function photoVisibleTo(viewer: Viewer) {
  const seesItem = (which: SQL | undefined) =>
    anyRow({ from: actionItems, where: and(which, itemVisibleTo(viewer)) })
  const seesAnswer = or(
    anyRow({ from: visits, where: and(eq(visits.id, answers.visit_id), visitVisibleTo(viewer)) }),
    seesItem(
      and(
        eq(actionItems.visit_id, answers.visit_id),
        eq(actionItems.criterion_id, answers.criterion_id),
      ),
    ),
  )
  const seesOwner = or(
    anyRow({ from: answers, where: and(eq(answers.id, photos.answer_id), seesAnswer) }),
    seesItem(eq(actionItems.id, photos.action_item_id)),
    anyRow({
      from: requests,
      where: and(eq(requests.id, photos.request_id), requestVisibleTo(viewer)),
    }),
  )
  return scoped(photos, viewer, seesOwner)
}
