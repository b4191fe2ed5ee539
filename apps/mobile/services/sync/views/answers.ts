import { BLANK_ANSWER, knownAnswers } from "@/services/sync/state/answers"
import { answerOwner, ofKind, ownerOf } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import type { AnswerOwner, Copy, Work } from "@/services/sync/state/records"
import { isCompletedOnServer, photosOf, unsentPhoto } from "./photos"
import type { AnswerView, AnswerWithPhotosView, LateWork } from "./types"

const contentOf = ({ value, rating, observation }: AnswerView = BLANK_ANSWER): AnswerView => ({
  value,
  rating,
  observation,
})

function criterionOf(part: Work | Copy): string | null {
  const owner = ownerOf(part)
  return owner?.type === "answer" ? owner.criterion_id : null
}

const criteriaIn = (parts: (Work | Copy)[]) => [
  ...new Set(parts.flatMap((part) => criterionOf(part) ?? [])),
]

const partsOf = ({ copies, queue }: LocalData, visitId: string) => [
  ...copies.partsOf(visitId),
  ...queue.entriesOf(visitId),
]

export function answerOf(local: LocalData, owner: AnswerOwner): AnswerView {
  const { confirmed, latest } = knownAnswers(local, owner)
  return contentOf(isCompletedOnServer(local, owner.visit_id) ? confirmed : latest)
}

export function answerWithPhotos(local: LocalData, owner: AnswerOwner): AnswerWithPhotosView {
  return { ...answerOf(local, owner), photos: photosOf(local, owner) }
}

/** By criterion id. An untouched criterion is absent. */
export function answersOf(local: LocalData, visitId: string): Record<string, AnswerWithPhotosView> {
  const ids = criteriaIn(partsOf(local, visitId))
  return Object.fromEntries(
    ids.map((id) => [id, answerWithPhotos(local, answerOwner(visitId, id))]),
  )
}

/** What this device holds for a visit that another device has completed. */
export function lateWorkOf(local: LocalData, visitId: string): LateWork[] {
  if (!isCompletedOnServer(local, visitId)) return []
  const unsent = ofKind(local.queue.entriesOf(visitId), "answer", "photo")
  return criteriaIn(unsent.filter((entry) => entry.failure?.refused)).map((criterion_id) => {
    const owner = answerOwner(visitId, criterion_id)
    const photos = ofKind(local.queue.photosOf(owner), "photo")
    return {
      criterion_id,
      ...contentOf(knownAnswers(local, owner).latest),
      photos: photos.map((entry) => unsentPhoto(local, entry)),
    }
  })
}

/** Read off the work itself, so that a tap has no second record to write. */
export function lastTouchedCriterion(local: LocalData, visitId: string): string | null {
  let last = { at: "", criterionId: null as string | null }
  for (const part of ofKind(partsOf(local, visitId), "answer", "photo")) {
    const at = part.kind === "answer" ? part.answer.updated_at : part.photo.taken_at
    if (at >= last.at) last = { at, criterionId: criterionOf(part) }
  }
  return last.criterionId
}
