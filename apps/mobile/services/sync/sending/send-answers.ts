import { type Answer, answerSchema, cleanText, editMatters } from "@jawla/domain"
import * as z from "zod"
import { errorCodeOf } from "@/services/api/app-error"
import { fetchSubject } from "@/services/sync/fetching/fetch-subject"
import { answerCopy } from "@/services/sync/state/confirm"
import { keyOf } from "@/services/sync/state/keys"
import type { EntryOf } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"

type AnswerEntry = EntryOf<"answer">

const winnersSchema = z.object({ items: z.array(answerSchema) })

export function editsOf(entries: AnswerEntry[]) {
  return entries.map(({ answer: { visit_id: _visitId, ...edit } }) => edit)
}

/** The server holds this edit, or a later one. */
function isSettled({ answer }: AnswerEntry, stored: Answer | undefined): boolean {
  const cleaned = (edit: Answer) => ({ ...edit, observation: cleanText(edit.observation) })
  return !editMatters(cleaned(answer), stored && cleaned(stored))
}

async function putAnswers(context: SyncContext, visitId: string, entries: AnswerEntry[]) {
  const body = { answers: editsOf(entries) }
  const { items } = await context.api.put(`/visits/${visitId}/answers`, winnersSchema, body)
  const winners = new Map(items.map((winner) => [winner.id, winner]))
  for (const entry of entries) {
    const winner = winners.get(entry.answer.id)
    if (!winner) continue
    context.copies.put(answerCopy(context, winner))
    if (isSettled(entry, winner)) context.queue.remove(entry)
  }
}

/** Of the edits that a completed visit turned away, only those that it lacks have failed. */
async function dropWhatArrived(context: SyncContext, visitId: string, entries: AnswerEntry[]) {
  await fetchSubject(context, { type: "visit", id: visitId })
  for (const entry of entries) {
    const stored = context.copies.find("answer", keyOf(entry))?.answer
    if (isSettled(entry, stored)) context.queue.remove(entry)
  }
}

export async function sendAnswers(context: SyncContext, visitId: string, entries: AnswerEntry[]) {
  try {
    await putAnswers(context, visitId, entries)
  } catch (error) {
    if (errorCodeOf(error) === "visit_completed") await dropWhatArrived(context, visitId, entries)
    throw error
  }
}
