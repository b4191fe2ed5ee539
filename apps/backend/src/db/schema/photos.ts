import { PHOTO_OWNER_TYPES } from "@jawla/domain"
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "./columns"
import { actionItems, requests } from "./follow-ups"
import { referenceOfType, serial, withinOrganization } from "./record-parts"
import { users } from "./users"
import { answers } from "./visits"

export const photoOwnerType = pgEnum("photo_owner_type", PHOTO_OWNER_TYPES)

export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey(),
    serial: serial(),
    org_id: uuid().notNull(),
    owner_type: photoOwnerType().notNull(),
    owner_id: uuid().notNull(),
    answer_id: referenceOfType("owner", "answer", answers.id),
    action_item_id: referenceOfType("owner", "action_item", actionItems.id),
    request_id: referenceOfType("owner", "request", requests.id),
    storage_key: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    taken_at: instant().notNull(),
    created_by: uuid().notNull(),
    /** The row outlives its file, so that a repeated upload does not bring the photo back. */
    removed_at: instant(),
  },
  (table) => [
    withinOrganization(table, table.created_by, users),
    index("photos_of_owner").on(table.owner_id),
  ],
)

/** Removals that overtook their upload. Each binds only its own user's photo. */
export const earlyRemovals = pgTable(
  "early_photo_removals",
  {
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    photo_id: uuid().notNull(),
    removed_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.photo_id] })],
)
