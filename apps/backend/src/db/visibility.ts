// Who sees what: one condition for each resource, shared by its list, its detail and its children.
import { OPEN_VISIT_STATUSES, type Role } from "@jawla/domain"
import { and, eq, or, type Placeholder, type SQL, sql } from "drizzle-orm"
import type { PgColumn, PgTable } from "drizzle-orm/pg-core"
import { isAmong } from "./filters"
import { anyRow, arrayOf, distinctOf } from "./nesting"
import { branches } from "./schema/branches"
import { actionItems, requests, UNVERIFIED_STATUSES } from "./schema/follow-ups"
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

export function branchIdsOf(from: PgTable & { branch_id: PgColumn }, where: SQL | undefined) {
  return arrayOf(from.branch_id, { from, where })
}

export function involves(table: typeof actionItems | typeof requests, viewer: Viewer) {
  return or(eq(table.assignee_id, viewer.id), eq(table.created_by, viewer.id))
}

export function isOpenVisitOf(viewer: Viewer) {
  return and(eq(visits.inspector_id, viewer.id), hasStatus(visits, OPEN_VISIT_STATUSES))
}

export const isUnverified = hasStatus(actionItems, UNVERIFIED_STATUSES)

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
  const dueBranches = branchIdsOf(visits, isOpenVisitOf(viewer))
  const byBranch =
    viewer.role === "inspector"
      ? and(isAmong(actionItems.branch_id, dueBranches), isUnverified)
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

export function branchVisibleTo(viewer: Viewer) {
  // One list for each column, since each can then be read from an index alone.
  const ofFollowUps = [actionItems, requests].flatMap((table) =>
    [table.assignee_id, table.created_by].map((person) =>
      branchIdsOf(table, eq(person, viewer.id)),
    ),
  )
  const ofVisits =
    viewer.role === "inspector" ? [branchIdsOf(visits, eq(visits.inspector_id, viewer.id))] : []
  const ofWork = distinctOf([...ofVisits, ...ofFollowUps])
  return scoped(
    branches,
    viewer,
    or(isAmong(branches.id, viewer.branch_ids), isAmong(branches.id, ofWork)),
  )
}

/** A photo follows its owner, and whoever sees an action item sees the finding behind it. */
export function photoVisibleTo(viewer: Viewer) {
  const seesItem = (which: SQL | undefined) =>
    anyRow({ from: actionItems, where: and(which, itemVisibleTo(viewer)) })
  const seesAnswer = or(
    anyRow({ from: visits, where: and(eq(visits.id, answers.visit_id), visitVisibleTo(viewer)) }),
    seesItem(
      and(eq(actionItems.visit_id, answers.visit_id), eq(actionItems.answer_id, answers.id)),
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
