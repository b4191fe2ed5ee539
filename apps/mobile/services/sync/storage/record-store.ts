import { throwStorageFailed } from "@/services/api/app-error"
import type { DeviceServices } from "@/services/device/device-services"
import type { StoredRecord } from "@/services/sync/state/records"
import { createRecordWriter } from "./record-writer"
import { decode, encode } from "./stored-format"

export type RecordStore = Awaited<ReturnType<typeof openRecordStore>>

/**
 * One user's records, one to a key, read once and then served from memory. Rejects when the store
 * cannot be read, since carrying on would show unsent work as gone.
 */
export async function openRecordStore(
  { storage, crashes }: Pick<DeviceServices, "storage" | "crashes">,
  userId: string,
  onSaveState: () => void,
) {
  const prefix = `jawla/${userId}/`
  const records = new Map<string, StoredRecord>()
  let closed = false

  const stored = await storage
    .getAllKeys()
    .then((keys) => storage.multiGet(keys.filter((key) => key.startsWith(prefix))))
    .catch(throwStorageFailed)
  for (const [key, text] of stored) {
    const record = decode<StoredRecord>(text ?? "")
    if (record) records.set(key.slice(prefix.length), record)
  }
  const damaged = records.size < stored.length
  if (damaged) crashes.reportError("stored_record_unreadable")

  const { touch, ...writer } = createRecordWriter(async (key) => {
    const record = records.get(key)
    if (closed) throwStorageFailed()
    await (record
      ? storage.setItem(prefix + key, encode(record))
      : storage.removeItem(prefix + key))
  }, onSaveState)

  return {
    ...writer,
    /** Some key held text that is not a record. It is left as it is. */
    damaged,
    get: (key: string) => records.get(key),
    all: () => [...records.values()],

    /** Sets some of a record's parts. The key goes when its last part is set to undefined. */
    update(key: string, parts: StoredRecord) {
      const record = { ...records.get(key), ...parts }
      if (Object.values(record).some(Boolean)) records.set(key, record)
      else if (!records.delete(key)) return
      touch(key)
    },

    /** A late reply must not write behind the back of this user's next sign-in. */
    close() {
      closed = true
    },
  }
}
