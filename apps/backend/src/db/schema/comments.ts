import { FOLLOW_UP_TYPES, type TimelineEntry } from "@jawla/domain"
import { sql } from "drizzle-orm"
import { check, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "./columns"
import { actionItems, requests } from "./follow-ups"
import { referenceOfType, serial } from "./record-parts"
import { users } from "./users"

export const followUpType = pgEnum("follow_up_type", FOLLOW_UP_TYPES)

const status = () => text().$type<TimelineEntry["to_status"]>()

/** A follow-up's timeline: its comments and its status changes. */
export const comments = pgTable(
  "comments",
  {
    id: uuid().primaryKey(),
    serial: serial(),
    parent_type: followUpType().notNull(),
    parent_id: uuid().notNull(),
    action_item_id: referenceOfType("parent", "action_item", actionItems.id),
    request_id: referenceOfType("parent", "request", requests.id),
    author_id: uuid()
      .notNull()
      .references(() => users.id),
    body: text().notNull().default(""),
    from_status: status(),
    to_status: status(),
    created_at: instant().notNull(),
  },
  (table) => [
    check("comments_text_or_change", sql`(${table.body} = '') = (${table.to_status} is not null)`),
    check(
      "comments_both_statuses",
      sql`(${table.from_status} is null) = (${table.to_status} is null)`,
    ),
    index("comments_of_parent").on(table.parent_id, table.serial),
  ],
)
