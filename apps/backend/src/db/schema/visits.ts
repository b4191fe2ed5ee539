import { ANSWER_VALUES, LIMITS, OPEN_VISIT_STATUSES, VISIT_STATUSES } from "@jawla/domain"
import { sql } from "drizzle-orm"
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core"
import { branches, score } from "./branches"
import { day, instant } from "./columns"
import { hasStatus, isBetween, serial, withinOrganization } from "./record-parts"
import { criteria, templates } from "./templates"
import { users } from "./users"

export const visitStatus = pgEnum("visit_status", VISIT_STATUSES)
export const answerValue = pgEnum("answer_value", ANSWER_VALUES)

export const visits = pgTable(
  "visits",
  {
    id: uuid().primaryKey(),
    serial: serial(),
    org_id: uuid().notNull(),
    branch_id: uuid().notNull(),
    template_id: uuid().notNull(),
    inspector_id: uuid().notNull(),
    planned_date: day().notNull(),
    started_at: instant(),
    completed_at: instant(),
    cancelled_at: instant(),
    status: visitStatus().notNull().default("scheduled"),
    score: score(),
    notes: text().notNull(),
  },
  (table) => {
    const open = hasStatus(table, OPEN_VISIT_STATUSES)
    const started = hasStatus(table, ["in_progress", "completed"])
    const completed = hasStatus(table, ["completed"])
    const cancelled = hasStatus(table, ["cancelled"])
    const byPlan = [table.planned_date, table.serial]
    const byCompletion = [table.completed_at, table.serial]
    return [
      unique().on(table.branch_id, table.id),
      withinOrganization(table, table.branch_id, branches),
      withinOrganization(table, table.template_id, templates),
      withinOrganization(table, table.inspector_id, users),
      check("visits_started", sql`(${started}) = (${table.started_at} is not null)`),
      check("visits_completed", sql`(${completed}) = (${table.completed_at} is not null)`),
      check("visits_cancelled", sql`(${cancelled}) = (${table.cancelled_at} is not null)`),
      check("visits_scored", sql`${completed} or ${table.score} is null`),
      check("visits_score", isBetween(table.score, { min: 0, max: 100 })),
      index("visits_by_plan").on(table.org_id, ...byPlan),
      index("visits_by_status").on(table.org_id, table.status, ...byPlan),
      index("visits_open")
        .on(table.org_id, ...byPlan)
        .where(open),
      index("visits_by_completion")
        .on(table.org_id, ...byCompletion)
        .where(completed),
      index("visits_of_inspector").on(table.inspector_id, ...byPlan),
      index("visits_of_inspector_at_branch").on(
        table.inspector_id,
        table.branch_id,
        ...byCompletion,
      ),
      index("visits_of_inspector_open")
        .on(table.inspector_id, ...byPlan)
        .where(open),
      index("visits_of_inspector_completed")
        .on(table.inspector_id, ...byCompletion)
        .where(completed),
      index("visits_of_branch_completed")
        .on(table.branch_id, ...byCompletion)
        .where(completed),
    ]
  },
)

export const answers = pgTable(
  "answers",
  {
    /** Derived from the visit and the criterion, so the key also keeps that pair unique. */
    id: uuid().primaryKey(),
    visit_id: uuid()
      .notNull()
      .references(() => visits.id),
    criterion_id: uuid()
      .notNull()
      .references(() => criteria.id),
    value: answerValue(),
    rating: integer(),
    observation: text().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    check("answers_one_verdict", sql`${table.value} is null or ${table.rating} is null`),
    check("answers_rating", isBetween(table.rating, { min: 0, max: LIMITS.maxRating.max })),
    index("answers_of_visit").on(table.visit_id),
  ],
)
