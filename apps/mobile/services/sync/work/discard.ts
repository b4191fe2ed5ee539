import { ofKind } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import { removePhotoFiles } from "@/services/sync/state/prune"

/** Drops all the unsent work of one visit, item or request. Only its owner may ask for this. */
export async function discardUnsent(local: LocalData, subjectId: string) {
  const entries = local.queue.entriesOf(subjectId)
  // Newest first: a kill halfway must not leave a submit without the answers that it followed.
  entries.reverse().forEach(local.queue.remove)
  await local.store.flush()
  await local.backup.flush()
  await removePhotoFiles(
    local,
    ofKind(entries, "photo").map(({ photo }) => photo.id),
  )
}
