// Turns what the server says into copies.
import {
  type ActionItemDetail,
  type Answer,
  type BranchRequestDetail,
  cleanText,
  type FollowUpType,
  type Photo,
  type Visit,
  type VisitDetail,
} from "@jawla/domain"
import { knownAnswers } from "./answers"
import type { Moment } from "./copies"
import { answerOwner, keyOf, ofKind } from "./keys"
import type { LocalData } from "./local-data"
import type { Copy, PhotoOwner } from "./records"

function photoCopies(photos: Photo[], owner: PhotoOwner): Copy[] {
  return photos.map(({ id, width, height, taken_at, created_by }) => ({
    kind: "photo",
    photo: { id, width, height, taken_at, created_by, owner },
  }))
}

/** The server trims an observation, but the space that was just typed must stay in the field. */
export function answerCopy(local: LocalData, answer: Answer): Copy {
  const owner = answerOwner(answer.visit_id, answer.criterion_id)
  const typed = knownAnswers(local, owner).latest?.observation ?? ""
  const observation = cleanText(typed) === answer.observation ? typed : answer.observation
  return { kind: "answer", answer: { ...answer, observation } }
}

function replaceParts({ copies }: LocalData, subjectId: string, parts: Copy[], asOf?: Moment) {
  const keys = new Set(parts.map(keyOf))
  for (const held of ofKind(copies.partsOf(subjectId), "answer", "photo")) {
    if (!keys.has(keyOf(held))) copies.drop(held, asOf)
  }
  for (const part of parts) copies.put(part, asOf)
}

export function confirmVisit({ copies }: LocalData, visit: Visit) {
  const held = copies.record("visit", visit.id)
  const record = { action_items: [], earlier_items: [], previous: null, ...held, ...visit }
  copies.put({ kind: "record", type: "visit", record })
}

export function confirmVisitDetail(local: LocalData, detail: VisitDetail, asOf: Moment) {
  const { answers, ...record } = detail
  const parts = answers.flatMap(({ photos, ...answer }) => [
    answerCopy(local, answer),
    ...photoCopies(photos, answerOwner(record.id, answer.criterion_id)),
  ])
  replaceParts(local, record.id, [{ kind: "record", type: "visit", record }, ...parts], asOf)
}

export function confirmFollowUp(
  local: LocalData,
  type: FollowUpType,
  { photos, ...record }: ActionItemDetail | BranchRequestDetail,
  asOf?: Moment,
) {
  const parts = photoCopies(photos, { type, id: record.id })
  replaceParts(local, record.id, [{ kind: "record", type, record }, ...parts], asOf)
}
