import {
  addDays,
  type Answer,
  type NewVisit,
  type Visit,
  type VisitQuery,
  visitSchema,
  type VisitState,
} from "@jawla/domain"
import { and, eq, gte, isNotNull, isNull, lt, lte, or, type SQL, sql } from "drizzle-orm"
import { upsertAnswers } from "./answers"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { startOfDay } from "./days"
import { inRange, matches } from "./filters"
import { branchLabel, personLabel, templateLabel } from "./labels"
import { lookups } from "./lookups"
import { columnsIn, jsonObject, one } from "./nesting"
import { type Order, readPage } from "./paging"
import { placeholders, prepared } from "./prepared"
import { branches } from "./schema/branches"
import { answers, visits } from "./schema/visits"
import { visitVisibleTo } from "./visibility"

export const EARLIEST_PLANNED: Order = {
  keys: [
    [visits.planned_date, "day"],
    [visits.serial, "serial"],
  ],
}
export const LATEST_COMPLETED: Order = {
  keys: [
    [visits.completed_at, "instant"],
    [visits.serial, "serial"],
  ],
  descending: true,
}

export const visitFields = {
  ...columnsIn(visitSchema, visits),
  branch: branchLabel(visits.branch_id),
  template: templateLabel(visits.template_id),
  inspector: personLabel(visits.inspector_id),
}
export const visitJson: SQL<Visit> = jsonObject(visitFields)

export const {
  find: findVisit,
  require: requireVisit,
  lock: lockVisit,
} = lookups("visit", {
  from: visits,
  visibleTo: visitVisibleTo,
  json: () => visitJson,
})

export const { lock: lockVisitOfAnswer } = lookups("visit_of_answer", {
  from: visits,
  visibleTo: visitVisibleTo,
  json: () => visitJson,
  via: (id) => one(answers.visit_id, { from: answers, where: eq(answers.id, id) }),
})

function completedWithin(
  timeZone: string,
  { completed_from: first, completed_to: last }: VisitQuery,
) {
  if (!first && !last) return undefined
  return and(
    eq(visits.status, "completed"),
    first ? gte(visits.completed_at, startOfDay(timeZone, first)) : undefined,
    last ? lt(visits.completed_at, startOfDay(timeZone, addDays(last, 1))) : undefined,
  )
}

export function listVisits(db: Queryable, caller: Caller, query: VisitQuery) {
  const where = and(
    visitVisibleTo(caller),
    matches(visits.status, query.status),
    matches(visits.branch_id, query.branch_id),
    inRange(visits.planned_date, query.from, query.to),
    completedWithin(caller.time_zone, query),
  )
  const isHistory = query.status?.every((status) => status === "completed")
  const order = isHistory ? LATEST_COMPLETED : EARLIEST_PLANNED
  return readPage(db, visitJson, { from: visits, where, order }, query)
}

export async function insertVisit(db: Queryable, caller: Caller, visit: NewVisit): Promise<void> {
  await db
    .insert(visits)
    .values({ ...visit, org_id: caller.org_id })
    .onConflictDoNothing()
}

const isThisVisit = eq(visits.id, sql.placeholder("id"))

const STATE = [
  "status",
  "inspector_id",
  "planned_date",
  "started_at",
  "cancelled_at",
  "notes",
] as const satisfies (keyof VisitState)[]

const writeState = prepared("write_visit", (db) => {
  const unchanged = STATE.map(
    (name) => sql`${visits[name]} is not distinct from ${sql.placeholder(`old_${name}`)}`,
  )
  return db
    .update(visits)
    .set(placeholders(...STATE))
    .where(and(isThisVisit, ...unchanged))
})

const writeCompletion = prepared("complete_visit", (db) => {
  const { branch_id, completed_at, score } = visits
  const visit = db.$with("visit").as(
    db
      .update(visits)
      .set(placeholders("status", "completed_at", "score"))
      .where(isThisVisit)
      .returning({ branch_id, completed_at, score }),
  )
  const isLatest = or(isNull(branches.scored_at), lte(branches.scored_at, visit.completed_at))
  return db
    .with(db.$with("saved").as(upsertAnswers(db)), visit)
    .update(branches)
    .set({ latest_score: sql`${visit.score}`, scored_at: sql`${visit.completed_at}` })
    .from(visit)
    .where(and(eq(branches.id, visit.branch_id), isNotNull(visit.score), isLatest))
})

/** False, with nothing written, if the visit has changed since it was read as `before`. */
export async function updateVisit(db: Queryable, before: Visit, after: Visit): Promise<boolean> {
  const old = Object.fromEntries(STATE.map((name) => [`old_${name}`, before[name]]))
  const { rowCount } = await writeState(db, { ...old, ...after })
  return rowCount === 1
}

/** Also makes the score its branch's latest, unless a later visit arrived first. */
export async function completeVisit(
  tx: Queryable,
  visit: Visit,
  lastAnswers: Answer[],
): Promise<Visit> {
  await writeCompletion(tx, { ...visit, rows: JSON.stringify(lastAnswers) })
  return visit
}
