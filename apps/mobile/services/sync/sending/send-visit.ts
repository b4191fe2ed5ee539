import { editWins, visitSchema } from "@jawla/domain"
import * as z from "zod"
import { AppError } from "@/services/api/app-error"
import { confirmVisit } from "@/services/sync/state/confirm"
import { keyOf, photoKey } from "@/services/sync/state/keys"
import type { EntryOf } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"
import { outcomeOf } from "./outcomes"
import { editsOf, sendAnswers } from "./send-answers"

const idsSchema = z.array(z.string()).catch([])

export async function sendStart(context: SyncContext, start: EntryOf<"start">) {
  const body = { status: "in_progress", started_at: start.started_at }
  confirmVisit(context, await context.api.patch(`/visits/${start.visit_id}`, visitSchema, body))
  context.queue.remove(start)
}

/** False if the device knows nothing of one of them. */
function queueAgain({ copies, queue }: SyncContext, photoIds: string[]): boolean {
  const known = photoIds.flatMap((id) => copies.find("photo", photoKey(id)) ?? [])
  for (const copy of known) {
    copies.drop(copy)
    queue.put(copy)
  }
  return known.length > 0 && known.length === photoIds.length
}

export async function sendSubmit(
  context: SyncContext,
  submit: EntryOf<"submit">,
  answers: EntryOf<"answer">[],
) {
  const { api, copies, queue } = context
  const { visit_id, completed_at, photo_ids } = submit
  try {
    const body = { completed_at, photo_ids, answers: await editsOf(context, answers) }
    confirmVisit(context, await api.post(`/visits/${visit_id}/submit`, visitSchema, body))
  } catch (error) {
    if (!(error instanceof AppError) || outcomeOf(error) !== "refused") throw error
    // The answers were rolled back with the submit, though nothing may be wrong with them.
    if (answers.length > 0) return sendAnswers(context, visit_id, answers)
    if (queueAgain(context, idsSchema.parse(error.details.missing_photo_ids))) return
    if (error.code !== "visit_completed") throw error
    confirmVisit(context, visitSchema.parse(error.details.current))
  }
  for (const entry of answers) {
    const { answer } = entry
    if (editWins(answer, copies.find("answer", keyOf(entry))?.answer)) {
      copies.put({ kind: "answer", answer })
    }
    queue.remove(entry)
  }
  queue.remove(submit)
}
