import {
  newRequestSchema,
  notAfter,
  pageOf,
  requestChangeSchema,
  requestDetailSchema,
  requestQuerySchema,
  requestSchema,
  requestWorkflow,
} from "@jawla/domain"
import { requireBranch } from "../db/branches"
import {
  findRequest,
  insertRequest,
  listRequests,
  lockRequest,
  requireRequest,
  updateRequest,
} from "../db/requests"
import { requireUser } from "../db/users"
import { acceptChange, madeBy } from "./follow-ups"
import { idParams } from "./input"
import type { Routes } from "./services"

const KIND = { parent_type: "request", workflow: requestWorkflow } as const

export const requestRoutes: Routes = async (app, { db, clock }) => {
  app.get(
    "/requests",
    {
      schema: {
        summary: "List tasks and maintenance requests, newest first",
        querystring: requestQuerySchema,
        response: { 200: pageOf(requestSchema) },
      },
    },
    ({ caller, query }) => listRequests(db, caller, query),
  )

  app.get(
    "/requests/:id",
    {
      schema: {
        summary: "One request, with its photos",
        params: idParams,
        response: { 200: requestDetailSchema },
      },
    },
    ({ caller, params }) => requireRequest(db, caller, params.id),
  )

  app.post(
    "/requests",
    {
      schema: {
        summary: "Raise a task or a maintenance request",
        body: newRequestSchema,
        response: { 201: requestDetailSchema },
      },
    },
    async ({ caller, body }, reply) => {
      if (!(await findRequest(db, caller, body.id))) {
        await requireBranch(db, caller, body.branch_id)
        if (body.assignee_id) await requireUser(db, caller, body.assignee_id)
        await insertRequest(db, caller, body, notAfter(body.created_at, clock()))
      }
      return reply.code(201).send(madeBy(caller, await requireRequest(db, caller, body.id)))
    },
  )

  app.patch(
    "/requests/:id",
    {
      schema: {
        summary: "Edit or assign a request, or change its status",
        params: idParams,
        body: requestChangeSchema,
        response: { 200: requestDetailSchema },
      },
    },
    ({ caller, params: { id }, body }) =>
      db.transaction(async (tx) => {
        const subject = await lockRequest(tx, caller, id)
        const change = subject.type === "task" ? { ...body, category: null } : body
        const edits = await acceptChange(
          tx,
          caller,
          { ...KIND, parent_id: id, subject },
          change,
          clock(),
        )
        if (!edits) return subject
        if (edits.assignee_id) await requireUser(tx, caller, edits.assignee_id)
        await updateRequest(tx, id, edits)
        return requireRequest(tx, caller, id)
      }),
  )
}
