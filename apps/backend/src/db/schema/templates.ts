import { ANSWER_TYPES, LIMITS, TEMPLATE_STATUSES } from "@jawla/domain"
import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "./columns"
import { hasStatus, isBetween, serial, withinOrganization } from "./record-parts"
import { orgId } from "./users"

export const templateStatus = pgEnum("template_status", TEMPLATE_STATUSES)
export const answerType = pgEnum("answer_type", ANSWER_TYPES)

export const templates = pgTable(
  "templates",
  {
    id: uuid().primaryKey(),
    serial: serial(),
    org_id: orgId(),
    /** The id of the family's first version. */
    family_id: uuid().notNull(),
    version: integer().notNull(),
    revision: integer().notNull().default(1),
    status: templateStatus().notNull().default("draft"),
    name_ar: text().notNull(),
    name_en: text().notNull(),
    pass_threshold: integer().notNull(),
    section_count: integer().notNull(),
    criterion_count: integer().notNull(),
    published_at: instant(),
  },
  (table) => [
    unique().on(table.org_id, table.id),
    unique().on(table.family_id, table.version),
    withinOrganization(table, table.family_id, table),
    check("templates_threshold", isBetween(table.pass_threshold, LIMITS.passThreshold)),
    uniqueIndex("templates_one_draft_and_one_published")
      .on(table.family_id, table.status)
      .where(hasStatus(table, ["draft", "published"])),
    index("templates_by_age").on(table.org_id, table.serial),
  ],
)

export const sections = pgTable(
  "sections",
  {
    id: uuid().primaryKey(),
    template_id: uuid()
      .notNull()
      .references(() => templates.id),
    title_ar: text().notNull(),
    title_en: text().notNull(),
    order: integer().notNull(),
  },
  (table) => [unique().on(table.template_id, table.order)],
)

export const criteria = pgTable(
  "criteria",
  {
    id: uuid().primaryKey(),
    key: uuid().notNull(),
    section_id: uuid()
      .notNull()
      .references(() => sections.id, { onDelete: "cascade" }),
    text_ar: text().notNull(),
    text_en: text().notNull(),
    answer_type: answerType().notNull(),
    max_rating: integer(),
    weight: integer().notNull(),
    required: boolean().notNull(),
    photo_required: boolean().notNull(),
    order: integer().notNull(),
  },
  (table) => [
    unique().on(table.section_id, table.order),
    check("criteria_weight", isBetween(table.weight, LIMITS.weight)),
    check("criteria_max_rating", isBetween(table.max_rating, LIMITS.maxRating)),
    check(
      "criteria_scale",
      sql`(${table.answer_type} = 'rating') = (${table.max_rating} is not null)`,
    ),
  ],
)
