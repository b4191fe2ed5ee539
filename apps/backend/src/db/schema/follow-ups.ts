import {
  ACTION_ITEM_STATUSES,
  OPEN_ITEM_STATUSES,
  OPEN_REQUEST_STATUSES,
  PRIORITIES,
  REQUEST_STATUSES,
  REQUEST_TYPES,
} from "@jawla/domain"
import { sql } from "drizzle-orm"
import {
  type AnyPgColumn,
  check,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { branches } from "./branches"
import { day, instant } from "./columns"
import { hasStatus, serial, withinOrganization } from "./record-parts"
import { criteria } from "./templates"
import { users } from "./users"
import { visits } from "./visits"

export const priority = pgEnum("priority", PRIORITIES)
export const actionItemStatus = pgEnum("action_item_status", ACTION_ITEM_STATUSES)
export const requestType = pgEnum("request_type", REQUEST_TYPES)
export const requestStatus = pgEnum("request_status", REQUEST_STATUSES)

export const UNVERIFIED_STATUSES = ACTION_ITEM_STATUSES.filter((status) => status !== "verified")

const followUpColumns = () => ({
  id: uuid().primaryKey(),
  serial: serial(),
  org_id: uuid().notNull(),
  branch_id: uuid().notNull(),
  title: text().notNull(),
  description: text().notNull(),
  priority: priority().notNull(),
  created_by: uuid().notNull(),
  created_at: instant().notNull(),
})

const followUpKeys = (
  table: Record<"org_id" | "branch_id" | "created_by" | "assignee_id", AnyPgColumn>,
) => [
  withinOrganization(table, table.branch_id, branches),
  withinOrganization(table, table.created_by, users),
  withinOrganization(table, table.assignee_id, users),
]

export const actionItems = pgTable(
  "action_items",
  {
    ...followUpColumns(),
    visit_id: uuid(),
    criterion_id: uuid().references(() => criteria.id),
    criterion_key: uuid(),
    /** No foreign key, since an item can be raised on a criterion that has no answer yet. */
    answer_id: uuid(),
    assignee_id: uuid().notNull(),
    due_date: day().notNull(),
    status: actionItemStatus().notNull().default("open"),
    closed_at: instant(),
  },
  (table) => {
    const byDueDate = [table.due_date, table.serial]
    return [
      ...followUpKeys(table),
      foreignKey({
        columns: [table.branch_id, table.visit_id],
        foreignColumns: [visits.branch_id, visits.id],
      }),
      check(
        "action_items_finding",
        sql`${table.criterion_id} is null or ${table.visit_id} is not null`,
      ),
      check(
        "action_items_closed",
        sql`(${table.status} = 'verified') = (${table.closed_at} is not null)`,
      ),
      index("action_items_by_due_date").on(table.org_id, ...byDueDate),
      index("action_items_by_status").on(table.org_id, table.status, ...byDueDate),
      index("action_items_open")
        .on(table.org_id, ...byDueDate)
        .where(hasStatus(table, OPEN_ITEM_STATUSES)),
      index("action_items_unverified")
        .on(table.org_id, ...byDueDate)
        .where(hasStatus(table, UNVERIFIED_STATUSES)),
      index("action_items_of_assignee").on(table.assignee_id, table.status, table.branch_id),
      index("action_items_of_creator").on(table.created_by, table.status, table.branch_id),
      index("action_items_of_branch").on(table.branch_id, table.status),
      index("action_items_of_visit").on(table.visit_id),
    ]
  },
)

export const requests = pgTable(
  "requests",
  {
    ...followUpColumns(),
    type: requestType().notNull(),
    category: text(),
    assignee_id: uuid(),
    due_date: day(),
    status: requestStatus().notNull().default("open"),
  },
  (table) => {
    const byAge = [table.created_at, table.serial]
    return [
      ...followUpKeys(table),
      check("requests_category", sql`${table.type} = 'maintenance' or ${table.category} is null`),
      index("requests_by_age").on(table.org_id, ...byAge),
      index("requests_by_status").on(table.org_id, table.status, ...byAge),
      index("requests_open")
        .on(table.org_id, ...byAge)
        .where(hasStatus(table, OPEN_REQUEST_STATUSES)),
      index("requests_of_assignee").on(table.assignee_id, table.status, table.branch_id),
      index("requests_of_creator").on(table.created_by, table.status, table.branch_id),
      index("requests_of_branch").on(table.branch_id, table.status),
    ]
  },
)
