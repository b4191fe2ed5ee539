import { LOCALES, ROLES } from "@jawla/domain"
import { boolean, index, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core"
import { authUsers } from "./accounts"
import { inAlphabetOf, instant } from "./columns"

export const role = pgEnum("role", ROLES)
export const locale = pgEnum("locale", LOCALES)

export const organizations = pgTable("organizations", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  time_zone: text().notNull(),
  created_at: instant().notNull(),
})

export const orgId = () =>
  uuid()
    .notNull()
    .references(() => organizations.id)

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey(),
    org_id: orgId(),
    external_id: text()
      .notNull()
      .unique()
      .references(() => authUsers.id),
    email: text().notNull().unique(),
    display_name: text().notNull(),
    /** The name in the form that a search compares. */
    search_name: text().notNull(),
    role: role().notNull(),
    // An array, since every request reads it whole. Branches are never deleted, so none dangles.
    branch_ids: uuid().array().notNull(),
    locale: locale().notNull(),
    active: boolean().notNull().default(true),
    invitation_pending: boolean().notNull(),
  },
  (table) => [
    unique().on(table.org_id, table.id),
    ...LOCALES.map((language) =>
      index(`users_by_name_${language}`).on(
        table.org_id,
        inAlphabetOf(language, table.display_name),
        table.id,
      ),
    ),
  ],
)
