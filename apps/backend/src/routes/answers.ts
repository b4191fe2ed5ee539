import {
  type Answer,
  answerBatchSchema,
  type AnswerEdit,
  answerSchema,
  LIMITS,
  singleAnswerSchema,
} from "@jawla/domain"
import * as z from "zod"
import { readAnswers, saveAnswers } from "../db/answers"
import type { Caller } from "../db/callers"
import { found } from "../db/lookups"
import { lockVisit } from "../db/visits"
import { type ChecklistRoutes, conductedBy, winningEdits } from "./conducting"
import { idParams } from "./input"

export const answerRoutes: ChecklistRoutes = async (app, { db, clock, checklistOf }) => {
  /** Gives, for each criterion that was edited, the answer that now stands. */
  const applyEdits = (caller: Caller, visitId: string, edits: AnswerEdit[]): Promise<Answer[]> =>
    db.transaction(async (tx) => {
      const visit = conductedBy(caller, await lockVisit(tx, caller, visitId))
      const checklist = await checklistOf(tx, visit)
      const ids = edits.map((edit) => edit.id)
      const stored = await readAnswers(tx, visit.id, ids)
      const winners = winningEdits({ visit, checklist, stored }, edits, clock())
      await saveAnswers(tx, [...winners.values()])
      // A blank edit of a completed visit is stored nowhere, and is given back as it came.
      const sent = edits.map(
        (edit) => [edit.criterion_id, { ...edit, visit_id: visit.id }] as const,
      )
      return [...new Map([...sent, ...stored, ...winners]).values()]
    })

  app.put(
    "/answers/:id",
    {
      schema: {
        summary: "Save one answer; the later updated_at wins",
        params: idParams,
        body: singleAnswerSchema,
        response: { 200: answerSchema },
      },
    },
    async ({ caller, params, body: { visit_id, ...edit } }) => {
      const [answer] = await applyEdits(caller, visit_id, [{ ...edit, id: params.id }])
      return found(answer)
    },
  )

  app.put(
    "/visits/:id/answers",
    {
      bodyLimit: LIMITS.largeBodyBytes,
      schema: {
        summary: "Save several answers, all or none",
        params: idParams,
        body: answerBatchSchema,
        response: { 200: z.object({ items: z.array(answerSchema) }) },
      },
    },
    async ({ caller, params, body }) => ({
      items: await applyEdits(caller, params.id, body.answers),
    }),
  )
}
