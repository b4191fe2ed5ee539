import { createHmac } from "node:crypto"
import { LIMITS } from "@jawla/domain"
import { drizzleAdapter } from "better-auth/adapters/drizzle"
import { betterAuth } from "better-auth/minimal"
import { bearer } from "better-auth/plugins/bearer"
import { emailOTP } from "better-auth/plugins/email-otp"
import type { Database } from "../db/connection"
import { authAccounts, authSessions, authUsers, authVerifications } from "../db/schema/accounts"

const HOUR = 3600
const DAY = 24 * HOUR

/** Only its server-side calls are used: none of its own routes is mounted. */
export function createBetterAuth(db: Database, secret: string) {
  return betterAuth({
    secret,
    database: drizzleAdapter(db, {
      provider: "pg",
      transaction: true,
      schema: {
        user: authUsers,
        session: authSessions,
        account: authAccounts,
        verification: authVerifications,
      },
    }),
    emailAndPassword: {
      enabled: true,
      revokeSessionsOnPasswordReset: true,
      minPasswordLength: LIMITS.passwordLength.min,
      // It counts UTF-16 units, of which a character may take two.
      maxPasswordLength: 2 * LIMITS.passwordLength.max,
    },
    session: { expiresIn: 60 * DAY, updateAge: DAY },
    plugins: [
      bearer(),
      emailOTP({
        otpLength: LIMITS.codeDigits,
        expiresIn: HOUR,
        allowedAttempts: 5,
        // Keyed, since a plain hash of eight digits is undone in seconds.
        storeOTP: {
          hash: async (code) => createHmac("sha256", secret).update(code).digest("base64url"),
        },
        // It would hide a failure to send, so the routes mail the codes themselves.
        sendVerificationOTP: async () => {},
      }),
    ],
    // Its lines quote failed queries with their values. What it throws is logged without them.
    logger: { disabled: true },
    telemetry: { enabled: false },
  }).api
}

export type BetterAuth = ReturnType<typeof createBetterAuth>
