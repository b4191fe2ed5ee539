import { keyOf, recordKey, subjectOf } from "@/services/sync/state/keys"
import type { StoredRecord } from "@/services/sync/state/records"
import { singleFlight } from "@/services/sync/single-flight"
import type { JsonFolder } from "./json-folder"
import type { RecordStore } from "./record-store"

/** A store without this key is new, or Android has deleted it. */
const INTACT_KEY = "intact"
const DELAY_MS = 500

/** Puts the backed-up records back if the store has lost any. Call it before reading the store. */
export async function restoreBackup(store: RecordStore, folder: JsonFolder<StoredRecord>) {
  if (store.get(INTACT_KEY) && !store.damaged) return
  for (const key of await folder.names()) {
    const record = await folder.read(key)
    if (record && !store.get(key)) store.update(key, record)
  }
}

interface BackupOptions {
  store: RecordStore
  folder: JsonFolder<StoredRecord>
  hasUnsentWork(subjectId: string): boolean
}

export type Backup = Awaited<ReturnType<typeof startBackup>>

/** Mirrors unsent records, and the visits, items and requests that they belong to, in files. */
export async function startBackup({ store, folder, hasUnsentWork }: BackupOptions) {
  // A kill may have left any file behind its record, so none is trusted at launch.
  const mirrored = new Map<string, StoredRecord | "unknown">(
    (await folder.names()).map((key) => [key, "unknown"]),
  )
  const outdated = new Set(mirrored.keys())
  let timer: ReturnType<typeof setTimeout> | undefined
  let stopped = false

  function wanted(key: string): StoredRecord | undefined {
    const record = store.get(key)
    if (record?.unsent) return record
    const subjectId = record?.confirmed && subjectOf(record.confirmed).id
    return subjectId && key === recordKey(subjectId) && hasUnsentWork(subjectId)
      ? record
      : undefined
  }

  async function isFiled(key: string, record: StoredRecord) {
    return JSON.stringify(await folder.read(key)) === JSON.stringify(record)
  }

  async function mirror(key: string) {
    const record = wanted(key)
    const before = mirrored.get(key)
    if (record === before) return
    mirrored.set(key, "unknown")
    if (record) {
      if (before !== "unknown" || !(await isFiled(key, record))) await folder.write(key, record)
      mirrored.set(key, record)
    } else {
      await folder.remove(key)
      mirrored.delete(key)
    }
  }

  async function markIntact() {
    if (store.get(INTACT_KEY)) return
    await store.flush()
    store.update(INTACT_KEY, { note: { kind: "intact" } })
  }

  const flush = singleFlight(async () => {
    clearTimeout(timer)
    timer = undefined
    if (stopped) return
    await markIntact().catch(() => undefined)
    const keys = [...outdated]
    outdated.clear()
    for (const key of keys) await mirror(key).catch(() => outdated.add(key))
  })

  function touch(key: string, subjectId: string) {
    outdated.add(recordKey(subjectId)).add(key)
    if (!stopped) timer ??= setTimeout(flush, DELAY_MS)
  }

  for (const { unsent } of store.all()) if (unsent) touch(keyOf(unsent), subjectOf(unsent).id)
  void flush()

  return {
    touch,
    flush,
    async stop() {
      await flush()
      stopped = true
    },
  }
}
