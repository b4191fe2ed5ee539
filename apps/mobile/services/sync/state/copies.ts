import type { RecordStore } from "@/services/sync/storage/record-store"
import { fitToKey } from "./fit-to-key"
import { createGrouping } from "./grouping"
import { keyOf, ofKind, ownerKey, recordKey, subjectOf } from "./keys"
import type { Copy, PhotoOwner, Subject, SubjectRecords } from "./records"
import type { Signals } from "./signals"

/** Orders what was heard from the server, which a clock that can be set back cannot do. */
export type Moment = number
export type Copies = ReturnType<typeof createCopies>

/**
 * What the server has confirmed. Every copy is held in memory; those of a kept subject are also
 * stored, for a day without signal.
 */
export function createCopies(store: RecordStore, signals: Signals) {
  const copies = new Map<string, Copy>()
  const heardAt = new Map<string, Moment>()
  const bySubject = createGrouping<Copy>((copy) => subjectOf(copy).id)
  const photos = createGrouping<Copy>((copy) =>
    "photo" in copy ? ownerKey(copy.photo.owner) : null,
  )
  let lastMoment: Moment = 0

  function hold(key: string, copy: Copy | undefined) {
    bySubject.replace(key, copies.get(key), copy)
    photos.replace(key, copies.get(key), copy)
    if (copy) copies.set(key, copy)
    else copies.delete(key)
  }

  for (const { confirmed } of store.all()) if (confirmed) hold(keyOf(confirmed), confirmed)
  const kept = new Set(bySubject.names())

  /** A fetch dates from when it was asked for, so a slow one cannot undo an acknowledgement. */
  function replace(part: Copy, copy: Copy | undefined, asOf: Moment = ++lastMoment) {
    const key = keyOf(part)
    if ((heardAt.get(key) ?? 0) > asOf) return
    heardAt.set(key, asOf)
    if (JSON.stringify(copy) === JSON.stringify(copies.get(key))) return
    hold(key, copy)
    if (kept.has(subjectOf(part).id)) store.update(key, { confirmed: copy && fitToKey(copy) })
    signals.announce(part)
  }

  function record<Type extends Subject["type"]>(type: Type, id: string) {
    const copy = copies.get(recordKey(id))
    const found = copy?.kind === "record" && copy.type === type
    return found ? (copy.record as SubjectRecords[Type]) : undefined
  }

  /** Takes a subject's copies out of the store. They stay in memory. */
  function release(subjectId: string) {
    if (!kept.delete(subjectId)) return
    for (const copy of bySubject.members(subjectId)) {
      store.update(keyOf(copy), { confirmed: undefined })
    }
  }

  return {
    record,
    release,
    now: (): Moment => ++lastMoment,
    /** Zero for what was heard before this launch. */
    heardAt: (key: string): Moment => heardAt.get(key) ?? 0,
    subjectIds: bySubject.names,
    partsOf: bySubject.members,
    isKept: (subjectId: string) => kept.has(subjectId),
    find: <Kind extends Copy["kind"]>(kind: Kind, key: string) =>
      ofKind([copies.get(key)], kind)[0],
    photosOf: (owner: PhotoOwner) => ofKind(photos.members(ownerKey(owner)), "photo"),

    put: (copy: Copy, asOf?: Moment) => replace(copy, copy, asOf),
    drop: (copy: Copy, asOf?: Moment) => replace(copy, undefined, asOf),

    keep(subjectId: string) {
      if (kept.has(subjectId)) return
      kept.add(subjectId)
      for (const copy of bySubject.members(subjectId)) {
        store.update(keyOf(copy), { confirmed: fitToKey(copy) })
      }
    },

    forget(subjectId: string) {
      release(subjectId)
      for (const copy of bySubject.members(subjectId)) {
        hold(keyOf(copy), undefined)
        heardAt.delete(keyOf(copy))
        signals.announce(copy)
      }
    },
  }
}
