import { LIMITS, oneAtATime } from "@jawla/domain"
import { ownerKey } from "@/services/sync/state/keys"
import type { PhotoOwner } from "@/services/sync/state/records"
import { ownerTopic } from "@/services/sync/state/signals"
import type { SyncContext } from "@/services/sync/sync-context"
import { photosOf, uploadedPhoto } from "@/services/sync/views/photos"
import type { PhotoProblem, PhotoView } from "@/services/sync/views/types"
import { addDraftPhoto, draftPhotos, ownerExists } from "@/services/sync/work/draft-photos"
import { queuePhoto } from "@/services/sync/work/photo-work"

export interface PhotoTarget {
  owner: PhotoOwner
  /** The owner is still a form, which may be abandoned. */
  draft: boolean
}

export type Intake = ReturnType<typeof createIntake>

/** Takes picked images in: compresses each, moves it into the documents folder, then records it. */
export function createIntake(context: SyncContext) {
  const { device, photoFiles, signals } = context
  const preparing = new Map<string, number>()
  // One at a time, because a decoded camera image takes tens of megabytes.
  const inTurn = oneAtATime()
  // It counts as being prepared, and is not shown, until its record is stored.
  let recording: string | null = null

  function countPreparing(owner: PhotoOwner, change: number) {
    const count = (preparing.get(ownerKey(owner)) ?? 0) + change
    if (count > 0) preparing.set(ownerKey(owner), count)
    else preparing.delete(ownerKey(owner))
    signals.emit(ownerTopic(owner))
  }

  function holdings({ owner, draft }: PhotoTarget) {
    const drafts = (draft ? draftPhotos(context, owner) : []).map((photo): PhotoView => ({
      ...uploadedPhoto(photo),
      upload_state: "local",
    }))
    const photos = [...photosOf(context, owner), ...drafts].filter(({ id }) => id !== recording)
    const count = preparing.get(ownerKey(owner)) ?? 0
    return {
      photos,
      preparing: count,
      room: Math.max(0, LIMITS.photosPerOwner - photos.length - count),
    }
  }

  async function takeIn({ owner, draft }: PhotoTarget, uri: string): Promise<PhotoProblem | null> {
    const id = device.newId()
    try {
      const image = await device.photoSource.compress(uri)
      if (!image) return "not_an_image"
      await photoFiles.keep(image.uri, id)
      const { width, height } = image
      const photo = {
        id,
        width,
        height,
        taken_at: context.clock.now(),
        created_by: context.userId,
        owner,
      }
      recording = id
      await (draft && !ownerExists(context, owner) ? addDraftPhoto : queuePhoto)(context, photo)
      return null
    } catch {
      await photoFiles.remove([id])
      return "storage_failed"
    } finally {
      recording = null
      countPreparing(owner, -1)
    }
  }

  return {
    holdings,
    /** Resolves once every image handed in so far is recorded or refused. */
    settled: () => inTurn(async () => {}),

    async add(target: PhotoTarget, uris: string[]) {
      const accepted = uris.slice(0, holdings(target).room)
      countPreparing(target.owner, accepted.length)
      const results = await Promise.all(accepted.map((uri) => inTurn(() => takeIn(target, uri))))
      const problems = results.filter((problem) => problem !== null)
      const overflow = accepted.length < uris.length ? "too_many_photos" : null
      return { added: accepted.length - problems.length, problem: problems[0] ?? overflow }
    },
  }
}
