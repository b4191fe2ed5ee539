import {
  canAdminister,
  pageOf,
  type Person,
  personSchema,
  Problem,
  type User,
  userChangeSchema,
  userQuerySchema,
  userSchema,
} from "@jawla/domain"
import * as z from "zod"
import { deleteSessionsOf } from "../db/accounts"
import type { Caller } from "../db/callers"
import { lockOrganization } from "../db/organizations"
import { requireBranches, vacateBranchesLeftBy } from "../db/user-branches"
import { hasOtherOperationsUser, listUsers, requireUser, updateUser } from "../db/users"
import { idParams } from "./input"
import type { Routes } from "./services"

const colleagueSchema = z.union([userSchema, personSchema])

const shownTo = (caller: Caller, user: User): User | Person =>
  canAdminister(caller) ? user : personSchema.parse(user)

const runsOrganization = (user: User) => user.active && canAdminister(user)

export const userRoutes: Routes = async (app, { db }) => {
  app.get(
    "/users",
    {
      schema: {
        summary: "List colleagues by name; only operations see their accounts",
        querystring: userQuerySchema,
        response: { 200: pageOf(colleagueSchema) },
      },
    },
    async ({ caller, query }) => {
      const page = await listUsers(db, caller, query)
      return { ...page, items: page.items.map((user) => shownTo(caller, user)) }
    },
  )

  app.get(
    "/users/:id",
    { schema: { summary: "One colleague", params: idParams, response: { 200: colleagueSchema } } },
    async ({ caller, params }) => shownTo(caller, await requireUser(db, caller, params.id)),
  )

  app.patch(
    "/users/:id",
    {
      config: { access: "operations" },
      schema: {
        summary: "Set a user's role or branches, deactivate or reactivate them",
        params: idParams,
        body: userChangeSchema,
        response: { 200: userSchema },
      },
    },
    ({ caller, params, body }) =>
      db.transaction(async (tx) => {
        await lockOrganization(tx, caller.org_id)
        const before = await requireUser(tx, caller, params.id)
        if (body.branch_ids) await requireBranches(tx, caller, body.branch_ids)
        await updateUser(tx, before.id, body)
        const user = await requireUser(tx, caller, before.id)
        const stepsDown = runsOrganization(before) && !runsOrganization(user)
        if (stepsDown && !(await hasOtherOperationsUser(tx, user))) {
          throw new Problem("last_operations_user")
        }
        await vacateBranchesLeftBy(tx, user)
        // Otherwise reactivating the user would let a lost device back in.
        if (!user.active) await deleteSessionsOf(tx, user.email)
        return user
      }),
  )
}
