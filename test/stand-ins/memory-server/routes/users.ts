import { randomUUID } from "node:crypto"
import {
  canAdminister,
  inviteUserSchema,
  managesBranch,
  personSchema,
  Problem,
  profileChangeSchema,
  type User,
  userChangeSchema,
  userQuerySchema,
} from "@jawla/domain"
import { assertAdministers, type Context, parse, type Routes } from "../context"
import { matching, mentions, page, sortedBy } from "../lists"
import { endSessions, mailCode } from "../sessions"
import type { Store } from "../store"
import { profileView } from "../views"
import { branches, users } from "../visibility"

export function assertEmailFree(store: Store, email: string): void {
  if (store.users.where((user) => user.email === email).length > 0) {
    throw new Problem("duplicate_email")
  }
}

function userView(context: Context, user: User) {
  return canAdminister(context.user) ? user : personSchema.parse(user)
}

export const userRoutes: Routes = {
  "GET /me": ({ store, user }) => profileView(store, user),

  "PATCH /me": ({ store, user, body }) =>
    profileView(store, store.users.update(user.id, parse(profileChangeSchema, body))),

  "GET /users"(context) {
    const { q, role, active, branch_id, locale, ...paging } = parse(userQuerySchema, context.query)
    const found = users
      .all(context)
      .filter(matching({ role, active }))
      .filter((user) => !branch_id || user.branch_ids.includes(branch_id))
      .map((user) => userView(context, user))
      .filter((user) => mentions([user.display_name, "email" in user ? String(user.email) : ""], q))
    return page(
      sortedBy(found, (user) => user.display_name, locale ?? context.user.locale),
      paging,
    )
  },

  "GET /users/:id": (context) => userView(context, users.find(context, context.id)),

  "POST /users/invite"(context) {
    const { store, user, body } = context
    assertAdministers(context)
    const invited = parse(inviteUserSchema, body)
    if (store.users.has(invited.id)) return users.find(context, invited.id)
    for (const id of invited.branch_ids) branches.find(context, id)
    assertEmailFree(store, invited.email)
    mailCode(context, invited.email)
    return store.users.add({
      ...invited,
      org_id: user.org_id,
      external_id: randomUUID(),
      active: true,
      invitation_pending: true,
    })
  },

  "POST /users/:id/invite"(context) {
    assertAdministers(context)
    const user = users.find(context, context.id)
    if (!user.active) throw new Problem("user_inactive")
    if (!user.invitation_pending) throw new Problem("status_changed", { current: user })
    mailCode(context, user.email)
    return user
  },

  "PATCH /users/:id"(context) {
    assertAdministers(context)
    const change = parse(userChangeSchema, context.body)
    const changed = { ...users.find(context, context.id), ...change }
    for (const id of changed.branch_ids) branches.find(context, id)
    const everyone = users.all(context).map((user) => (user.id === changed.id ? changed : user))
    if (!everyone.some((user) => user.active && !user.invitation_pending && canAdminister(user))) {
      throw new Problem("last_operations_user")
    }
    if (!changed.active) endSessions(context, changed)
    for (const { id } of context.store.branches.where(matching({ manager_id: changed.id }))) {
      if (!managesBranch(changed, id)) context.store.branches.update(id, { manager_id: null })
    }
    return context.store.users.add(changed)
  },
}
