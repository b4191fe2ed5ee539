import type { AnswerOwner, Copy, PhotoOwner, Subject, Work } from "./records"

export const recordKey = (subjectId: string) => `record.${subjectId}`
export const startKey = (visitId: string) => `start.${visitId}`
export const submitKey = (visitId: string) => `submit.${visitId}`
export const photoKey = (photoId: string) => `photo.${photoId}`

export function answerOwner(visitId: string, criterionId: string): AnswerOwner {
  return { type: "answer", visit_id: visitId, criterion_id: criterionId }
}

/** The key of the answer, item or request itself. */
export function ownerKey(owner: PhotoOwner): string {
  return owner.type === "answer"
    ? `answer.${owner.visit_id}.${owner.criterion_id}`
    : recordKey(owner.id)
}

/** Work under one key replaces the work before it: a newer answer, or a photo's removal. */
export function keyOf(part: Work | Copy): string {
  switch (part.kind) {
    case "record":
    case "create":
      return recordKey(part.record.id)
    case "start":
      return startKey(part.visit_id)
    case "submit":
      return submitKey(part.visit_id)
    case "answer":
      return ownerKey(answerOwner(part.answer.visit_id, part.answer.criterion_id))
    case "photo":
    case "photo_removal":
      return photoKey(part.photo.id)
    case "edit":
      return `edit.${part.id}`
    case "event":
    case "move":
    case "comment":
      return `event.${part.event.id}`
  }
}

/** The criterion, item or request that an answer or a photo is drawn under. */
export function ownerOf(part: Work | Copy): PhotoOwner | null {
  if ("answer" in part) return answerOwner(part.answer.visit_id, part.answer.criterion_id)
  return "photo" in part ? part.photo.owner : null
}

export function subjectOfOwner(owner: PhotoOwner): Subject {
  return owner.type === "answer" ? { type: "visit", id: owner.visit_id } : owner
}

export function subjectOf(part: Work | Copy): Subject {
  if ("record" in part) return { type: part.type, id: part.record.id }
  if ("answer" in part) return { type: "visit", id: part.answer.visit_id }
  if ("photo" in part) return subjectOfOwner(part.photo.owner)
  if ("event" in part) return { type: part.event.parent_type, id: part.event.parent_id }
  return "subject" in part ? part.subject : { type: "visit", id: part.visit_id }
}

export function ofKind<Part extends { kind: string }, Kind extends Part["kind"]>(
  parts: readonly (Part | undefined)[],
  ...kinds: Kind[]
): Extract<Part, { kind: Kind }>[] {
  return parts.filter((part): part is Extract<Part, { kind: Kind }> =>
    kinds.some((kind) => kind === part?.kind),
  )
}
