import { bigint, boolean, index, integer, pgTable, text, timestamp } from "drizzle-orm/pg-core"

// better-auth dictates the fields of the four auth tables, and reads their times as Dates.
const moment = (name: string) => timestamp(name, { withTimezone: true })
const commonFields = {
  id: text().primaryKey(),
  createdAt: moment("created_at").notNull().defaultNow(),
  updatedAt: moment("updated_at").notNull().defaultNow(),
}

export const authUsers = pgTable("auth_users", {
  ...commonFields,
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean("email_verified").notNull().default(false),
  image: text(),
})

const authUserId = () =>
  text("user_id")
    .notNull()
    .references(() => authUsers.id, { onDelete: "cascade" })

export const authSessions = pgTable(
  "auth_sessions",
  {
    ...commonFields,
    userId: authUserId(),
    token: text().notNull().unique(),
    expiresAt: moment("expires_at").notNull(),
    ipAddress: text("ip_address"),
    userAgent: text("user_agent"),
  },
  (table) => [index().on(table.userId)],
)

export const authAccounts = pgTable(
  "auth_accounts",
  {
    ...commonFields,
    userId: authUserId(),
    accountId: text("account_id").notNull(),
    providerId: text("provider_id").notNull(),
    password: text(),
    accessToken: text("access_token"),
    refreshToken: text("refresh_token"),
    idToken: text("id_token"),
    accessTokenExpiresAt: moment("access_token_expires_at"),
    refreshTokenExpiresAt: moment("refresh_token_expires_at"),
    scope: text(),
  },
  (table) => [index().on(table.userId)],
)

export const authVerifications = pgTable(
  "auth_verifications",
  {
    ...commonFields,
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: moment("expires_at").notNull(),
  },
  (table) => [index().on(table.identifier)],
)

/** rate-limiter-flexible dictates these columns and their order. */
export const attempts = pgTable("attempts", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
})
