import { randomUUID } from "node:crypto"
import {
  newOrganizationSchema,
  Problem,
  refreshTokenSchema,
  requestCodeSchema,
  setPasswordSchema,
  signInSchema,
  signUpSchema,
} from "@jawla/domain"
import { parse, type PublicContext, type Routes } from "../context"
import { endSessions, mailCode, openSession, refreshSession, spendCode } from "../sessions"
import type { Store } from "../store"
import { assertEmailFree } from "./users"

function userWithEmail(store: Store, email: string) {
  return store.users.where((user) => user.email === email)[0]
}

/** Sign-up is always open, as on a backend with `ALLOW_NEW_ORGANIZATIONS`. */
export const accountRoutes: Routes<PublicContext> = {
  "GET /health": () => ({ status: "ok" }),

  "GET /auth/sign-up": () => ({ open: true }),

  "POST /auth/sign-up"(context) {
    mailCode(context, parse(signUpSchema, context.body).email)
    return 202
  },

  "POST /organizations"(context) {
    const { store, body } = context
    const { code, password, name, time_zone, ...founder } = parse(newOrganizationSchema, body)
    spendCode(context, founder.email, code)
    assertEmailFree(store, founder.email)
    store.passwordsByEmail.set(founder.email, password)
    const user = store.users.add({
      ...founder,
      id: randomUUID(),
      org_id: store.organizations.add({ id: randomUUID(), name, time_zone }).id,
      external_id: randomUUID(),
      role: "operations",
      branch_ids: [],
      active: true,
      invitation_pending: false,
    })
    return openSession(context, user)
  },

  "POST /auth/sign-in"(context) {
    const { email, password } = parse(signInSchema, context.body)
    const user = userWithEmail(context.store, email)
    if (!user || context.store.passwordsByEmail.get(email) !== password) {
      throw new Problem("wrong_credentials")
    }
    if (!user.active) throw new Problem("account_deactivated")
    return openSession(context, user)
  },

  "POST /auth/refresh": (context) =>
    refreshSession(context, parse(refreshTokenSchema, context.body).refresh_token),

  "POST /auth/sign-out"({ store, body }) {
    store.sessions.delete(parse(refreshTokenSchema, body).refresh_token)
    return 204
  },

  "POST /auth/request-code"(context) {
    const { email } = parse(requestCodeSchema, context.body)
    if (userWithEmail(context.store, email)?.active) mailCode(context, email)
    return 202
  },

  "POST /auth/set-password"(context) {
    const { store, body } = context
    const { email, code, password } = parse(setPasswordSchema, body)
    const user = userWithEmail(store, email)
    if (!user?.active) throw new Problem("wrong_code")
    spendCode(context, email, code)
    store.passwordsByEmail.set(email, password)
    endSessions(context, user)
    return openSession(context, store.users.update(user.id, { invitation_pending: false }))
  },
}
