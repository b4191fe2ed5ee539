import { type Answer, answerSchema, cleanText, editMatters, notAfter } from "@jawla/domain"
import * as z from "zod"
import { errorCodeOf } from "@/services/api/app-error"
import { fetchSubject } from "@/services/sync/fetching/fetch-subject"
import { answerCopy } from "@/services/sync/state/confirm"
import { keyOf } from "@/services/sync/state/keys"
import type { EntryOf } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"

type AnswerEntry = EntryOf<"answer">

const winnersSchema = z.object({ items: z.array(answerSchema) })

/**
 * No edit leaves with a time in the future. The server would date it by its arrival, and a request
 * that was held up on the way would then beat the edit that followed it.
 */
export async function editsOf(context: SyncContext, entries: AnswerEntry[]) {
  if (entries.length > 0) await context.checkClock()
  return entries.map((entry) => {
    const { visit_id: _visitId, updated_at, ...edit } = entry.answer
    const confirmed = context.copies.find("answer", keyOf(entry))?.answer
    return { ...edit, updated_at: notAfter(updated_at, context.clock.after(confirmed?.updated_at)) }
  })
}

/** The server holds this edit, or a later one. */
function isSettled({ answer }: AnswerEntry, stored: Answer | undefined): boolean {
  const cleaned = (edit: Answer) => ({ ...edit, observation: cleanText(edit.observation) })
  return !editMatters(cleaned(answer), stored && cleaned(stored))
}

async function putAnswers(context: SyncContext, visitId: string, entries: AnswerEntry[]) {
  const body = { answers: await editsOf(context, entries) }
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
