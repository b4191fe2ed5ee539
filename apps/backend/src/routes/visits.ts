import {
  assertCanInspect,
  assertSchedulable,
  dayIn,
  decideVisitChange,
  hasEdits,
  newVisitSchema,
  pageOf,
  type Visit,
  type VisitChange,
  visitChangeSchema,
  visitDetailSchema,
  visitQuerySchema,
  visitSchema,
} from "@jawla/domain"
import { requireBranch } from "../db/branches"
import type { Caller } from "../db/callers"
import { requireTemplateSummary } from "../db/templates"
import { requireUser } from "../db/users"
import { requireVisitDetail } from "../db/visit-details"
import { findVisit, insertVisit, listVisits, requireVisit, updateVisit } from "../db/visits"
import { idParams } from "./input"
import type { Routes } from "./services"

export const visitRoutes: Routes = async (app, { db, clock }) => {
  /** Takes no lock, which halves a start's round trips. A change that is overtaken is decided anew. */
  async function changeVisit(caller: Caller, id: string, change: VisitChange): Promise<Visit> {
    const visit = await requireVisit(db, caller, id)
    const now = clock()
    const today = dayIn(caller.time_zone, now)
    const edits = decideVisitChange(caller, visit, change, { now, today })
    if (!hasEdits(edits)) return visit
    const successor = edits.inspector_id && (await requireUser(db, caller, edits.inspector_id))
    if (successor) assertCanInspect(successor)
    const changed = { ...visit, ...edits, inspector: successor || visit.inspector }
    return (await updateVisit(db, visit, changed)) ? changed : changeVisit(caller, id, change)
  }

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
    ({ caller, params, body }) => changeVisit(caller, params.id, body),
  )
}
