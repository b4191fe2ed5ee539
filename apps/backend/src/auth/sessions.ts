import { type Instant, Problem, type SignedIn } from "@jawla/domain"
import { deleteSession } from "../db/accounts"
import { type Caller, prepareCallerLookup } from "../db/callers"
import type { Database } from "../db/connection"
import { findProfile } from "../db/users"
import type { BetterAuth } from "./better-auth"
import { refuseAs } from "./refusals"
import { createTokenSigner } from "./tokens"

const ACCESS_TOKEN_LIFETIME = "15 minutes"

interface SessionOptions {
  db: Database
  auth: BetterAuth
  secret: string
  clock: () => Instant
}

export async function createSessions({ db, auth, secret, clock }: SessionOptions) {
  const accessTokens = await createTokenSigner(secret, "access", ACCESS_TOKEN_LIFETIME)
  // A session's token is stored as it is. Handing it out signed makes a database dump useless.
  const refreshTokens = await createTokenSigner(secret, "refresh")
  const findCaller = prepareCallerLookup(db)

  async function describe(sessionToken: string): Promise<SignedIn> {
    const found = await auth
      .getSession({ headers: new Headers({ authorization: `Bearer ${sessionToken}` }) })
      .catch(refuseAs("unauthenticated"))
    const profile = found && (await findProfile(db, { email: found.user.email }))
    if (!found || !profile?.active) throw new Problem("unauthenticated")
    return {
      access_token: await accessTokens.sign(found.session.id),
      refresh_token: await refreshTokens.sign(sessionToken),
      server_time: clock(),
      profile,
    }
  }

  return {
    describe,
    async callerOf(accessToken: string): Promise<Caller | undefined> {
      const sessionId = await accessTokens.subjectOf(accessToken)
      return sessionId ? findCaller(sessionId) : undefined
    },
    /** The refresh token stays the same, so a device that lost the reply can ask again. */
    async refresh(refreshToken: string): Promise<SignedIn> {
      const sessionToken = await refreshTokens.subjectOf(refreshToken)
      if (!sessionToken) throw new Problem("unauthenticated")
      return describe(sessionToken)
    },
    async end(refreshToken: string): Promise<void> {
      const sessionToken = await refreshTokens.subjectOf(refreshToken)
      if (sessionToken) await deleteSession(db, sessionToken)
    },
  }
}
