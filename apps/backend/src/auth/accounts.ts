import type { Instant } from "@jawla/domain"
import type { Database } from "../db/connection"
import { createBetterAuth } from "./better-auth"
import { createCodes } from "./codes"
import { createPasswords } from "./passwords"
import { createSessions } from "./sessions"

export async function createAccounts(db: Database, secret: string, clock: () => Instant) {
  const auth = createBetterAuth(db, secret)
  return {
    codes: createCodes(db, auth),
    passwords: createPasswords(db, auth),
    sessions: await createSessions({ db, auth, secret, clock }),
  }
}

export type Accounts = Awaited<ReturnType<typeof createAccounts>>
