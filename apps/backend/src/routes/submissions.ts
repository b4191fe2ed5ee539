import {
  assertVisitInProgress,
  findGaps,
  LIMITS,
  notAfter,
  Problem,
  scoreOf,
  submissionSchema,
  type Visit,
  visitSchema,
} from "@jawla/domain"
import { readAnswers } from "../db/answers"
import { findMissingPhotos } from "../db/photos"
import { completeVisit, lockVisit } from "../db/visits"
import { type ChecklistRoutes, conductedBy, winningEdits } from "./conducting"
import { idParams } from "./input"

export const submissionRoutes: ChecklistRoutes = async (app, { db, clock, checklistOf }) => {
  app.post(
    "/visits/:id/submit",
    {
      bodyLimit: LIMITS.largeBodyBytes,
      schema: {
        summary: "Save the last answers, then score and complete the visit, in one transaction",
        params: idParams,
        body: submissionSchema,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) =>
      db.transaction(async (tx) => {
        const visit = conductedBy(caller, await lockVisit(tx, caller, params.id))
        const now = clock()
        const checklist = await checklistOf(tx, visit)
        const stored = await readAnswers(tx, visit.id)
        const winners = winningEdits({ visit, checklist, stored }, body.answers, now)

        const held = new Set(
          [...stored.values()].flatMap(({ photos }) => photos.map(({ id }) => id)),
        )
        const notHeld = body.photo_ids.filter((id) => !held.has(id))
        const missing_photo_ids = await findMissingPhotos(tx, caller, visit.id, notHeld)
        if (visit.status === "completed" && missing_photo_ids.length === 0) return visit
        assertVisitInProgress(visit)
        if (missing_photo_ids.length > 0)
          throw new Problem("photos_missing", { current: visit, missing_photo_ids })

        const criteria = [...checklist.values()]
        const verdictOf = (id: string) => winners.get(id) ?? stored.get(id)
        const gaps = findGaps(criteria, verdictOf, (id) => Boolean(stored.get(id)?.photos.length))
        if (gaps.length > 0) throw new Problem("visit_has_gaps", { gaps })

        const completed: Visit = {
          ...visit,
          status: "completed",
          completed_at: notAfter(body.completed_at, now),
          score: scoreOf(criteria, verdictOf),
        }
        return completeVisit(tx, completed, [...winners.values()])
      }),
  )
}
