import type { DeviceServices } from "@/services/device/device-services"
import { type Backup, restoreBackup, startBackup } from "@/services/sync/storage/backup"
import { openJsonFolder } from "@/services/sync/storage/json-folder"
import { openPhotoFiles, type PhotoFiles } from "@/services/sync/storage/photo-files"
import { openRecordStore, type RecordStore } from "@/services/sync/storage/record-store"
import { type Copies, createCopies, type Moment } from "./copies"
import { createQueue, type Queue } from "./queue"
import type { FollowUp, StoredRecord } from "./records"
import { createSignals, type Signals } from "./signals"

/** Everything that the device holds for one user. */
export interface LocalData {
  userId: string
  signals: Signals
  store: RecordStore
  backup: Backup
  queue: Queue
  copies: Copies
  photoFiles: PhotoFiles
  /** The keys of the entries that are on their way now. */
  sending: Set<string>
  /** Items and requests as they were before each recent acknowledgement, oldest first. */
  superseded: { id: string; until: Moment; record: FollowUp | undefined }[]
}

export async function openLocalData(device: DeviceServices, userId: string): Promise<LocalData> {
  const signals = createSignals()
  const photoFiles = await openPhotoFiles(device.files, `${userId}/photos`, signals)
  const store = await openRecordStore(device, userId, () => signals.emit("save_state"))
  const folder = openJsonFolder<StoredRecord>(device.files, `${userId}/unsent`)
  await restoreBackup(store, folder)

  const copies = createCopies(store, signals)
  const queue = createQueue(store, signals, (key, subjectId) => {
    if (queue.has(subjectId)) copies.keep(subjectId)
    backup.touch(key, subjectId)
  })
  queue.subjectIds().forEach(copies.keep)
  const backup = await startBackup({ store, folder, hasUnsentWork: queue.has })

  const passing = { sending: new Set<string>(), superseded: [] }
  return { userId, signals, store, backup, queue, copies, photoFiles, ...passing }
}
