import { randomInt, randomUUID } from "node:crypto"
import { LIMITS, Problem, type SignedIn, type User } from "@jawla/domain"
import type { PublicContext } from "./context"
import { profileView } from "./views"

const TOKEN_MINUTES = 15
const CODE_MINUTES = 60
const CODE_TRIES = 5

function ageInMinutes({ issued_at }: { issued_at: string }, now: string) {
  return (Date.parse(now) - Date.parse(issued_at)) / 60_000
}

export function mailCode({ store, now }: PublicContext, email: string): void {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, "0")
  store.codesByEmail.set(email, { code, issued_at: now, wrong_tries: 0 })
}

export function spendCode({ store, now }: PublicContext, email: string, code: string): void {
  const mailed = store.codesByEmail.get(email)
  if (!mailed || ageInMinutes(mailed, now) > CODE_MINUTES) throw new Problem("wrong_code")
  if (mailed.code === code || ++mailed.wrong_tries === CODE_TRIES) store.codesByEmail.delete(email)
  if (mailed.code !== code) throw new Problem("wrong_code")
}

function userOfSession({ store }: PublicContext, sessionId: string): User {
  const session = store.sessions.get(sessionId)
  if (!session) throw new Problem("unauthenticated")
  return store.users.at(session.user_id)
}

export function refreshSession(context: PublicContext, session_id: string): SignedIn {
  const { store, now } = context
  const profile = profileView(store, userOfSession(context, session_id))
  const token = store.accessTokens.add({ id: randomUUID(), session_id, issued_at: now })
  return { access_token: token.id, refresh_token: session_id, server_time: now, profile }
}

export function openSession(context: PublicContext, user: User): SignedIn {
  const session = context.store.sessions.add({ id: randomUUID(), user_id: user.id })
  return refreshSession(context, session.id)
}

export function endSessions({ store }: PublicContext, user: User): void {
  for (const { id } of store.sessions.where((session) => session.user_id === user.id)) {
    store.sessions.delete(id)
  }
}

export function authenticate(context: PublicContext, accessToken = ""): User {
  const token = context.store.accessTokens.get(accessToken)
  if (!token || ageInMinutes(token, context.now) > TOKEN_MINUTES) {
    throw new Problem("unauthenticated")
  }
  return userOfSession(context, token.session_id)
}
