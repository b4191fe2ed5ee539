import {
  assertCanInspect,
  assertSchedulable,
  dayIn,
  decideVisitChange,
  hasEdits,
  newVisitSchema,
  pageOf,
  visitChangeSchema,
  visitDetailSchema,
  visitQuerySchema,
  visitSchema,
} from "@jawla/domain"
import { requireBranch } from "../db/branches"
import { requireTemplateSummary } from "../db/templates"
import { requireUser } from "../db/users"
import { requireVisitDetail } from "../db/visit-details"
import {
  findVisit,
  insertVisit,
  listVisits,
  lockVisit,
  requireVisit,
  updateVisit,
} from "../db/visits"
import { idParams } from "./input"
import type { Routes } from "./services"

export const visitRoutes: Routes = async (app, { db, clock }) => {
  app.get(
    "/visits",
    {
      schema: {
        summary: "List visits by planned date, or completed ones from the latest",
        querystring: visitQuerySchema,
        response: { 200: pageOf(visitSchema) },
      },
    },
    ({ caller, query }) => listVisits(db, caller, query),
  )

  app.get(
    "/visits/:id",
    {
      schema: {
        summary: "One visit, with its answers, photos, action plan and earlier findings",
        params: idParams,
        response: { 200: visitDetailSchema },
      },
    },
    ({ caller, params }) => requireVisitDetail(db, caller, params.id),
  )

  app.post(
    "/visits",
    {
      config: { access: "operations" },
      schema: { summary: "Schedule a visit", body: newVisitSchema, response: { 201: visitSchema } },
    },
    async ({ caller, body }, reply) => {
      if (!(await findVisit(db, caller, body.id))) {
        const plan = {
          branch: await requireBranch(db, caller, body.branch_id),
          template: await requireTemplateSummary(db, caller, body.template_id),
          inspector: await requireUser(db, caller, body.inspector_id),
          planned_date: body.planned_date,
        }
        assertSchedulable(plan, dayIn(caller.time_zone, clock()))
        await insertVisit(db, caller, body)
      }
      return reply.code(201).send(await requireVisit(db, caller, body.id))
    },
  )

  app.patch(
    "/visits/:id",
    {
      schema: {
        summary: "Start a visit (its inspector), or cancel, restore or edit it (operations)",
        params: idParams,
        body: visitChangeSchema,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) =>
      db.transaction(async (tx) => {
        const visit = await lockVisit(tx, caller, params.id)
        const now = clock()
        const edits = decideVisitChange(caller, visit, body, {
          now,
          today: dayIn(caller.time_zone, now),
        })
        if (!hasEdits(edits)) return visit
        const successor = edits.inspector_id && (await requireUser(tx, caller, edits.inspector_id))
        if (successor) assertCanInspect(successor)
        return updateVisit(tx, { ...visit, ...edits, inspector: successor || visit.inspector })
      }),
  )
}
