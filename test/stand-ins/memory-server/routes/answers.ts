import {
  type AnswerEdit,
  answerBatchSchema,
  answerId,
  assertVerdictFits,
  assertVisitInProgress,
  canConductVisit,
  editMatters,
  editWins,
  fault,
  findGaps,
  notAfter,
  Problem,
  scoreOf,
  singleAnswerSchema,
  submissionSchema,
  type Visit,
} from "@jawla/domain"
import { type Context, parse, type Routes } from "../context"
import { answersByCriterion, criteriaOfVisit, visitView } from "../views"
import { visits } from "../visibility"

export function visitToConduct(context: Context, id: string): Visit {
  const visit = visitView(context.store, visits.find(context, id))
  if (!canConductVisit(context.user, visit)) throw new Problem("forbidden")
  return visit
}

/** The visit's answers, by criterion, as they would be after the edits. It stores nothing. */
function withEdits({ store, now }: Context, visit: Visit, edits: AnswerEdit[]) {
  const criteria = new Map(criteriaOfVisit(store, visit.id).map((row) => [row.id, row]))
  const answers = answersByCriterion(store, visit.id)
  for (const edit of edits) {
    const criterion = criteria.get(edit.criterion_id)
    if (!criterion) throw new Problem("not_found")
    if (edit.id !== answerId(visit.id, criterion.id)) {
      throw new Problem("invalid_input", { fields: { id: fault("invalid") } })
    }
    assertVerdictFits(criterion, edit)
    const answer = { ...edit, visit_id: visit.id, updated_at: notAfter(edit.updated_at, now) }
    const stored = answers.get(criterion.id)
    if (visit.status === "completed" && !editMatters(answer, stored)) continue
    assertVisitInProgress(visit)
    if (editWins(answer, stored)) answers.set(criterion.id, answer)
  }
  return answers
}

function saveEdits(context: Context, visitId: string, edits: AnswerEdit[]) {
  const answers = withEdits(context, visitToConduct(context, visitId), edits)
  for (const answer of answers.values()) context.store.answers.add(answer)
  return [
    ...new Set(
      edits.map((edit) => answers.get(edit.criterion_id) ?? { ...edit, visit_id: visitId }),
    ),
  ]
}

export const answerRoutes: Routes = {
  "PUT /answers/:id"(context) {
    const { visit_id, ...edit } = parse(singleAnswerSchema, context.body)
    return saveEdits(context, visit_id, [{ ...edit, id: context.id }])[0]
  },

  "PUT /visits/:id/answers": (context) => ({
    items: saveEdits(context, context.id, parse(answerBatchSchema, context.body).answers),
  }),

  "POST /visits/:id/submit"(context) {
    const { store, user, now } = context
    const submission = parse(submissionSchema, context.body)
    const visit = visitToConduct(context, context.id)
    const answers = withEdits(context, visit, submission.answers)
    const missing_photo_ids = submission.photo_ids.filter(
      (id) => !store.photos.has(id) && store.photoRemovers.get(id) !== user.id,
    )
    if (visit.status === "completed" && missing_photo_ids.length === 0) return visit
    assertVisitInProgress(visit)
    if (missing_photo_ids.length > 0) {
      throw new Problem("photos_missing", { current: visit, missing_photo_ids })
    }

    const criteria = criteriaOfVisit(store, visit.id)
    const verdictOf = (criterionId: string) => answers.get(criterionId)
    const owners = new Set<unknown>(Array.from(store.photos.values(), (photo) => photo.owner_id))
    const gaps = findGaps(criteria, verdictOf, (id) => owners.has(answers.get(id)?.id))
    if (gaps.length > 0) throw new Problem("visit_has_gaps", { gaps })

    for (const answer of answers.values()) store.answers.add(answer)
    const completed = store.visits.update(visit.id, {
      status: "completed",
      completed_at: notAfter(submission.completed_at, now),
      score: scoreOf(criteria, verdictOf),
    })
    return visitView(store, completed)
  },
}
