import { singleFlight } from "@/services/sync/single-flight"
import { subjectOf } from "@/services/sync/state/keys"
import { isOwnOpenVisit, prune } from "@/services/sync/state/prune"
import type { EntryOf, Subject } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"
import { createAttempt } from "./attempt"
import { nextStep, type Step } from "./plan"
import { createRetries } from "./retries"
import { sendAnswers } from "./send-answers"
import { sendFollowUp } from "./send-follow-up"
import { sendPhoto } from "./send-photo"
import { sendStart, sendSubmit } from "./send-visit"

const PHOTOS_AT_ONCE = 4

/** Works through the queue, one run at a time, until nothing is ready or the server is gone. */
export function createSender(context: SyncContext, stopped: AbortSignal) {
  const { queue, signals } = context
  const retries = createRetries(() => void run())
  // It goes last in the next run, in case it is the request itself that breaks the connection.
  let cutOff: string | null = null

  async function sendPhotos(subject: Subject, photos: EntryOf<"photo" | "photo_removal">[]) {
    const attempt = createAttempt(context, retries, subject)
    const waiting = photos.values()
    let reachable = true

    async function takeTurns() {
      for (const entry of waiting) {
        if (!reachable || retries.isResting(subject.id)) return
        if (!queue.isCurrent(entry)) continue
        if (!(await attempt([entry], () => sendPhoto(context, entry)))) reachable = false
      }
    }

    await Promise.all(Array.from({ length: PHOTOS_AT_ONCE }, takeTurns))
    return reachable
  }

  function take(subject: Subject, step: Step): Promise<boolean> {
    const attempt = createAttempt(context, retries, subject)
    switch (step.kind) {
      case "start":
        return attempt([step.start], () => sendStart(context, step.start))
      case "answers":
        return attempt(step.answers, (answers) => sendAnswers(context, subject.id, answers))
      case "photos":
        return sendPhotos(subject, step.photos)
      case "submit":
        return attempt([step.submit], () => sendSubmit(context, step.submit, step.answers))
      case "follow_up":
        return attempt([step.entry], () => sendFollowUp(context, step.entry))
    }
  }

  function next(): { subject: Subject; step: Step } | null {
    const ids = queue.subjectIds().filter((id) => id !== cutOff)
    for (const id of cutOff ? [...ids, cutOff] : ids) {
      const step = retries.isResting(id) ? null : nextStep(context, id)
      const [entry] = step ? queue.entriesOf(id) : []
      if (step && entry) return { subject: subjectOf(entry), step }
    }
    return null
  }

  const run = singleFlight(async () => {
    let listsChanged = false
    for (let turn = next(); turn && !stopped.aborted; turn = next()) {
      const { subject, step } = turn
      if (!(await take(subject, step))) {
        cutOff = subject.id
        break
      }
      listsChanged ||= step.kind !== "answers" && step.kind !== "photos"
      const finished = subject.type === "visit" && !isOwnOpenVisit(context, subject.id)
      if (finished) void prune(context, subject.id)
    }
    if (listsChanged) signals.emit("delivered")
  })

  stopped.addEventListener("abort", retries.reset)
  return { run, resetRetries: retries.reset }
}
