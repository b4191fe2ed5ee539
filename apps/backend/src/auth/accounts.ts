import type { Instant } from "@jawla/domain"
import type { Database } from "../db/connection"
import { createAttemptLimits } from "./attempt-limits"
import { createBetterAuth } from "./better-auth"
import { createCodes } from "./codes"
import { createPasswords } from "./passwords"
import { createSessions } from "./sessions"

export async function createAccounts(db: Database, secret: string, clock: () => Instant) {
  const auth = createBetterAuth(db, secret)
  const limits = createAttemptLimits(db)
  return {
    codes: createCodes(auth, limits),
    passwords: createPasswords(db, auth, limits),
    sessions: await createSessions({ db, auth, secret, clock }),
  }
}

export type Accounts = Awaited<ReturnType<typeof createAccounts>>
