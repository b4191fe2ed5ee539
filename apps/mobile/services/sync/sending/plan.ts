// Decides what to send next. What has failed holds back only what depends on it.
import { keyOf, ofKind, ownerKey, recordKey, subjectOf } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import type { Entry, EntryOf } from "@/services/sync/state/records"

export type Step =
  | { kind: "answers"; answers: EntryOf<"answer">[] }
  | { kind: "photos"; photos: EntryOf<"photo" | "photo_removal">[] }
  | { kind: "submit"; submit: EntryOf<"submit">; answers: EntryOf<"answer">[] }
  | { kind: "start"; start: EntryOf<"start"> }
  | { kind: "follow_up"; entry: EntryOf<"create" | "edit" | "move" | "comment"> }

// Small enough to cross a weak link within the timeout; 300 plain answers still go as one.
const BATCH_CHARACTERS = 80_000
const CHARACTERS_PER_ANSWER = 200

const isLive = (entry: Entry) => !entry.failure

function firstBatch(answers: EntryOf<"answer">[]): EntryOf<"answer">[] {
  let size = 0
  const overflow = answers.findIndex(({ answer }, index) => {
    size += CHARACTERS_PER_ANSWER + answer.observation.length
    return index > 0 && size > BATCH_CHARACTERS
  })
  return overflow === -1 ? answers : answers.slice(0, overflow)
}

export function raisedFromVisit(entry: Entry | undefined): string | null {
  return entry?.kind === "create" && "visit_id" in entry.record ? entry.record.visit_id : null
}

function hasItemsToSend({ queue }: LocalData, visitId: string): boolean {
  return queue.subjectIds().some((id) => {
    const creation = queue.find("create", recordKey(id))
    return raisedFromVisit(creation) === visitId && !creation?.failure
  })
}

/** Start, answers, photos and action items, submit. */
function nextOfVisit(local: LocalData, visitId: string, entries: Entry[]): Step | null {
  const [start] = ofKind(entries, "start")
  if (start) return isLive(start) ? { kind: "start", start } : null

  const live = entries.filter(isLive)
  const answers = firstBatch(ofKind(live, "answer"))
  const [submit] = ofKind(live, "submit")
  // The last answers ride with the submit, which saves a round trip.
  if (submit && entries.length === answers.length + 1 && !hasItemsToSend(local, visitId)) {
    return { kind: "submit", submit, answers }
  }
  if (answers.length > 0) return { kind: "answers", answers }

  // Removals go first, to make room under the limit.
  const removals = ofKind(live, "photo_removal")
  if (removals.length > 0) return { kind: "photos", photos: removals }

  const failedAnswers = ofKind(entries, "answer").map(keyOf)
  const absentOwners = new Set(failedAnswers.filter((key) => !local.copies.find("answer", key)))
  const photos = ofKind(live, "photo").filter(
    ({ photo }) => !absentOwners.has(ownerKey(photo.owner)),
  )
  return photos.length > 0 ? { kind: "photos", photos } : null
}

/** An item follows the start and the answers of the visit that it was raised from. */
function waitsForVisit({ queue }: LocalData, creation: Entry): boolean {
  const visitId = raisedFromVisit(creation)
  const ahead = visitId ? queue.entriesOf(visitId) : []
  return ahead.some((entry) => entry.kind === "start" || (entry.kind === "answer" && isLive(entry)))
}

/** The record itself, then the rest in the order in which it was done. */
function nextOfFollowUp(local: LocalData, entries: Entry[]): Step | null {
  const [creation] = ofKind(entries, "create")
  if (creation) {
    const ready = isLive(creation) && !waitsForVisit(local, creation)
    return ready ? { kind: "follow_up", entry: creation } : null
  }

  const photos: EntryOf<"photo" | "photo_removal">[] = []
  const heldKinds = new Set<Entry["kind"]>()
  for (const entry of ofKind(entries, "photo", "photo_removal", "edit", "move", "comment")) {
    // It will be tried again, and must keep its place.
    if (entry.failure && !entry.failure.refused) break
    // Each edit and each status change builds on the one before it.
    if (entry.failure && (entry.kind === "edit" || entry.kind === "move")) heldKinds.add(entry.kind)
    if (entry.failure || heldKinds.has(entry.kind)) continue
    if (photos.some(({ kind }) => kind !== entry.kind)) break
    if (!("photo" in entry)) return { kind: "follow_up", entry }
    photos.push(entry)
  }
  return photos.length > 0 ? { kind: "photos", photos } : null
}

export function nextStep(local: LocalData, subjectId: string): Step | null {
  const entries = local.queue.entriesOf(subjectId)
  const [first] = entries
  if (!first || entries.some(local.queue.isProvisional)) return null
  return subjectOf(first).type === "visit"
    ? nextOfVisit(local, subjectId, entries)
    : nextOfFollowUp(local, entries)
}
