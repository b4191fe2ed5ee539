import { type Answer, answerId } from "@jawla/domain"
import { ownerKey } from "./keys"
import type { LocalData } from "./local-data"
import type { AnswerOwner } from "./records"

export const BLANK_ANSWER = { value: null, rating: null, observation: "" } as const

const BEFORE_ANY_EDIT = new Date(0).toISOString()

/** It loses to any real answer, such as one that another device has sent. */
export function emptyAnswer({ visit_id, criterion_id }: AnswerOwner): Answer {
  const id = answerId(visit_id, criterion_id)
  return { id, visit_id, criterion_id, ...BLANK_ANSWER, updated_at: BEFORE_ANY_EDIT }
}

export function knownAnswers({ queue, copies }: LocalData, owner: AnswerOwner) {
  const key = ownerKey(owner)
  const unsent = queue.find("answer", key)?.answer
  const confirmed = copies.find("answer", key)?.answer
  const edited = unsent?.updated_at === BEFORE_ANY_EDIT ? undefined : unsent
  return { unsent, confirmed, latest: edited ?? confirmed ?? unsent }
}

/** A photo needs an answer as its owner, even on a criterion that has not been answered. */
export function ensureAnswer(local: LocalData, owner: AnswerOwner) {
  if (!knownAnswers(local, owner).latest)
    local.queue.put({ kind: "answer", answer: emptyAnswer(owner) })
}
