// What an inspector does to a visit. All of it goes through the queue, online too.
import { criteriaOf, findGaps, scoreOf } from "@jawla/domain"
import { AppError } from "@/services/api/app-error"
import { emptyAnswer, knownAnswers } from "@/services/sync/state/answers"
import { submitKey } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import type { AnswerOwner } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"
import { answersOf } from "@/services/sync/views/answers"
import { visitOf } from "@/services/sync/views/details"
import type { AnswerView, VisitView } from "@/services/sync/views/types"

function shownVisit(context: SyncContext, visitId: string): VisitView {
  const visit = visitOf(context, visitId)
  if (!visit) throw new AppError("not_found")
  return visit
}

/** A reopened visit that is being corrected must not complete itself halfway through. */
export function withdrawRefusedSubmit({ queue }: LocalData, visitId: string) {
  const submit = queue.hasRefusal(visitId) && queue.find("submit", submitKey(visitId))
  if (submit) queue.remove(submit)
}

export async function startVisit(context: SyncContext, visitId: string) {
  const { status } = shownVisit(context, visitId)
  if (status === "cancelled") throw new AppError("visit_cancelled")
  if (status !== "scheduled") return
  await context.queue.add({ kind: "start", visit_id: visitId, started_at: context.clock.now() })
}

/** The path of every tap and keystroke: it reads and writes this one answer, and nothing else. */
export function editAnswer(context: SyncContext, owner: AnswerOwner, change: Partial<AnswerView>) {
  const { unsent, confirmed, latest = emptyAnswer(owner) } = knownAnswers(context, owner)
  const { value = latest.value, rating = latest.rating, observation = latest.observation } = change
  if (value === latest.value && rating === latest.rating && observation === latest.observation)
    return

  const updated_at = context.clock.after(unsent?.updated_at, confirmed?.updated_at)
  withdrawRefusedSubmit(context, owner.visit_id)
  context.queue.put({
    kind: "answer",
    answer: { ...latest, value, rating, observation, updated_at },
  })
}

export async function submitVisit(context: SyncContext, visitId: string) {
  const { queue, store, templates } = context
  const criteria = criteriaOf(await templates.load(shownVisit(context, visitId).template_id))
  // A stored submit must never outlive an answer that was not stored.
  await store.flush()

  const visit = shownVisit(context, visitId)
  if (visit.status === "completed") return
  const answers = answersOf(context, visitId)
  const verdictOf = (criterionId: string) => answers[criterionId]
  const gaps = findGaps(criteria, verdictOf, (id) => Boolean(answers[id]?.photos.length))
  if (gaps.length > 0) throw new AppError("visit_has_gaps", { details: { gaps } })

  for (const entry of queue.entriesOf(visitId))
    if (entry.failure) queue.setFailure(entry, undefined)
  await queue.add({
    kind: "submit",
    visit_id: visitId,
    completed_at: context.clock.after(visit.started_at),
    photo_ids: Object.values(answers).flatMap(({ photos }) => photos.map(({ id }) => id)),
    score: scoreOf(criteria, verdictOf),
  })
}
