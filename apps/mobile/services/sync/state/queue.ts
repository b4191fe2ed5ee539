import type { RecordStore } from "@/services/sync/storage/record-store"
import { createGrouping } from "./grouping"
import { keyOf, ofKind, ownerKey, subjectOf } from "./keys"
import type { Entry, Failure, PhotoOwner, Work } from "./records"
import type { Signals } from "./signals"

export type SyncState = "synced" | "pending" | "failed"
export type Queue = ReturnType<typeof createQueue>

const byRevision = (a: Entry, b: Entry) => a.revision - b.revision

/** The unsent work. Changing one entry costs the same however many there are. */
export function createQueue(
  store: RecordStore,
  signals: Signals,
  onChange: (key: string, subjectId: string) => void,
) {
  const bySubject = createGrouping<Entry>((entry) => subjectOf(entry).id)
  const failed = createGrouping<Entry>((entry) => (entry.failure ? subjectOf(entry).id : null))
  const refused = createGrouping<Entry>((entry) =>
    entry.failure?.refused ? subjectOf(entry).id : null,
  )
  const photos = createGrouping<Entry>((entry) =>
    "photo" in entry ? ownerKey(entry.photo.owner) : null,
  )
  const groupings = [bySubject, failed, refused, photos]
  const provisional = new Set<number>()
  let lastRevision = 0

  for (const entry of store
    .all()
    .flatMap(({ unsent }) => unsent ?? [])
    .sort(byRevision)) {
    groupings.forEach((grouping) => grouping.replace(keyOf(entry), undefined, entry))
    lastRevision = entry.revision
  }

  const at = (key: string) => store.get(key)?.unsent
  const isCurrent = (entry: Entry) => at(keyOf(entry))?.revision === entry.revision

  function stateOf(subjectId: string): SyncState {
    if (failed.has(subjectId)) return "failed"
    return bySubject.has(subjectId) ? "pending" : "synced"
  }

  function replace(work: Work, entry: Entry | undefined) {
    const key = keyOf(work)
    const subjectId = subjectOf(work).id
    const stateBefore = stateOf(subjectId)
    groupings.forEach((grouping) => grouping.replace(key, at(key), entry))
    store.update(key, { unsent: entry })
    onChange(key, subjectId)
    signals.announce(work)
    signals.emitAfterPaint("queue")
    if (stateOf(subjectId) !== stateBefore) signals.emitAfterPaint("sync_states")
  }

  return {
    stateOf,
    isCurrent,
    subjectIds: bySubject.names,
    has: bySubject.has,
    hasRefusal: refused.has,
    counts: () => ({ waiting: bySubject.size(), failed: failed.size() }),
    find: <Kind extends Work["kind"]>(kind: Kind, key: string) => ofKind([at(key)], kind)[0],
    /** Oldest first. */
    entriesOf: (subjectId: string) => bySubject.members(subjectId).sort(byRevision),
    failures: () => failed.names().flatMap(failed.members),
    photosOf: (owner: PhotoOwner) =>
      ofKind(photos.members(ownerKey(owner)), "photo", "photo_removal"),
    /** Not yet stored, and so liable to be taken back. */
    isProvisional: (entry: Entry) => provisional.has(entry.revision),

    /** Queues work that stays, in memory at least, even if it cannot be stored. */
    put(work: Work) {
      replace(work, { ...work, revision: ++lastRevision })
      signals.emit("queued", work.kind)
    },

    /** Queues work and waits until it is stored. If it cannot be, it is taken back unsent. */
    async add(work: Work) {
      const before = at(keyOf(work))
      const entry = { ...work, revision: ++lastRevision }
      provisional.add(entry.revision)
      replace(work, entry)
      try {
        await store.saved(keyOf(work))
      } catch (error) {
        if (isCurrent(entry)) replace(work, before)
        throw error
      } finally {
        provisional.delete(entry.revision)
        signals.emit("queued", work.kind)
      }
    },

    /** Removes that revision only: an edit made while it was on its way stays. */
    remove(entry: Entry) {
      if (isCurrent(entry)) replace(entry, undefined)
    },

    setFailure(entry: Entry, failure: Failure | undefined) {
      if (isCurrent(entry)) replace(entry, { ...entry, failure })
    },
  }
}
