import {
  branchChangeSchema,
  branchQuerySchema,
  branchSchema,
  type NewBranch,
  newBranchSchema,
  pageOf,
  Problem,
  trendPointSchema,
} from "@jawla/domain"
import * as z from "zod"
import {
  findBranch,
  grantBranch,
  insertBranch,
  listBranches,
  readTrend,
  requireBranch,
  updateBranch,
} from "../db/branches"
import type { Caller } from "../db/callers"
import type { Queryable } from "../db/connection"
import { lockOrganization } from "../db/organizations"
import { requireUser } from "../db/users"
import { idParams, parseInput } from "./input"
import type { Routes } from "./services"

async function appointManager(tx: Queryable, caller: Caller, branch: NewBranch): Promise<void> {
  if (!branch.manager_id) return
  const manager = await requireUser(tx, caller, branch.manager_id)
  if (!manager.active) throw new Problem("user_inactive")
  if (manager.role !== "branch_manager") throw new Problem("not_a_manager")
  await grantBranch(tx, manager.id, branch.id)
}

export const branchRoutes: Routes = async (app, { db }) => {
  app.get(
    "/branches",
    {
      schema: {
        summary: "List or search branches, by name or by latest score",
        querystring: branchQuerySchema,
        response: { 200: pageOf(branchSchema) },
      },
    },
    ({ caller, query }) => listBranches(db, caller, query),
  )

  app.get(
    "/branches/:id",
    { schema: { summary: "One branch", params: idParams, response: { 200: branchSchema } } },
    ({ caller, params }) => requireBranch(db, caller, params.id),
  )

  app.get(
    "/branches/:id/trend",
    {
      schema: {
        summary: "A branch's scores, oldest first",
        params: idParams,
        response: { 200: z.object({ items: z.array(trendPointSchema) }) },
      },
    },
    async ({ caller, params }) => {
      const branch = await requireBranch(db, caller, params.id)
      return { items: await readTrend(db, caller, branch.id) }
    },
  )

  app.post(
    "/branches",
    {
      config: { access: "operations" },
      schema: {
        summary: "Create a branch",
        body: newBranchSchema,
        response: { 201: branchSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const branch = await db.transaction(async (tx) => {
        await lockOrganization(tx, caller.org_id)
        if (!(await findBranch(tx, caller, body.id))) {
          await appointManager(tx, caller, body)
          await insertBranch(tx, caller, body)
        }
        return requireBranch(tx, caller, body.id)
      })
      return reply.code(201).send(branch)
    },
  )

  app.patch(
    "/branches/:id",
    {
      config: { access: "operations" },
      schema: {
        summary: "Edit, deactivate or reactivate a branch",
        params: idParams,
        body: branchChangeSchema,
        response: { 200: branchSchema },
      },
    },
    ({ caller, params, body }) =>
      db.transaction(async (tx) => {
        await lockOrganization(tx, caller.org_id)
        const before = await requireBranch(tx, caller, params.id)
        const branch = parseInput(newBranchSchema, { ...before, ...body })
        if (branch.manager_id !== before.manager_id) await appointManager(tx, caller, branch)
        await updateBranch(tx, branch)
        return requireBranch(tx, caller, branch.id)
      }),
  )
}
