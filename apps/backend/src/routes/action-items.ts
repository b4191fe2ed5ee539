import {
  actionItemChangeSchema,
  actionItemDetailSchema,
  actionItemQuerySchema,
  actionItemSchema,
  actionItemWorkflow,
  dayIn,
  type NewActionItem,
  newActionItemSchema,
  notAfter,
  pageOf,
  Problem,
} from "@jawla/domain"
import {
  findItem,
  insertItem,
  listItems,
  lockItem,
  requireItem,
  updateItem,
} from "../db/action-items"
import { requireBranch } from "../db/branches"
import type { Caller } from "../db/callers"
import { found } from "../db/lookups"
import { requireUser } from "../db/users"
import { requireVisit } from "../db/visits"
import type { ChecklistRoutes } from "./conducting"
import { acceptChange, madeBy } from "./follow-ups"
import { idParams } from "./input"

const KIND = { parent_type: "action_item", workflow: actionItemWorkflow } as const

export const actionItemRoutes: ChecklistRoutes = async (app, { db, clock, checklistOf }) => {
  /** Refuses a visit to another branch, and a criterion that is not of that visit. */
  async function criterionKeyOf(
    caller: Caller,
    { branch_id, visit_id, criterion_id }: NewActionItem,
  ) {
    if (!visit_id) return null
    const visit = await requireVisit(db, caller, visit_id)
    if (visit.branch_id !== branch_id) throw new Problem("not_found")
    return criterion_id && found((await checklistOf(db, visit)).get(criterion_id)).key
  }

  app.get(
    "/action-items",
    {
      schema: {
        summary: "List action items by due date",
        querystring: actionItemQuerySchema,
        response: { 200: pageOf(actionItemSchema) },
      },
    },
    ({ caller, query }) => listItems(db, caller, query, dayIn(caller.time_zone, clock())),
  )

  app.get(
    "/action-items/:id",
    {
      schema: {
        summary: "One action item, with its photos and the finding behind it",
        params: idParams,
        response: { 200: actionItemDetailSchema },
      },
    },
    ({ caller, params }) => requireItem(db, caller, params.id),
  )

  app.post(
    "/action-items",
    {
      schema: {
        summary: "Raise an action item, with or without a visit",
        body: newActionItemSchema,
        response: { 201: actionItemDetailSchema },
      },
    },
    async ({ caller, body }, reply) => {
      if (!(await findItem(db, caller, body.id))) {
        await requireBranch(db, caller, body.branch_id)
        await requireUser(db, caller, body.assignee_id)
        const criterion_key = await criterionKeyOf(caller, body)
        await insertItem(db, caller, { ...body, criterion_key }, notAfter(body.created_at, clock()))
      }
      return reply.code(201).send(madeBy(caller, await requireItem(db, caller, body.id)))
    },
  )

  app.patch(
    "/action-items/:id",
    {
      schema: {
        summary: "Edit or reassign an action item, or change its status",
        params: idParams,
        body: actionItemChangeSchema,
        response: { 200: actionItemDetailSchema },
      },
    },
    ({ caller, params: { id }, body }) =>
      db.transaction(async (tx) => {
        const subject = await lockItem(tx, caller, id)
        const now = clock()
        const edits = await acceptChange(tx, caller, { ...KIND, parent_id: id, subject }, body, now)
        if (!edits) return subject
        if (edits.assignee_id) await requireUser(tx, caller, edits.assignee_id)
        const closed_at =
          edits.status === actionItemWorkflow.closedStatus
            ? notAfter(body.changed_at, now)
            : undefined
        await updateItem(tx, id, { ...edits, closed_at })
        return requireItem(tx, caller, id)
      }),
  )
}
