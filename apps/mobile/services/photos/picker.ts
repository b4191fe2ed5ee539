import type { PhotoPick } from "@/services/device/photo-source"
import { subjectOfOwner } from "@/services/sync/state/keys"
import type { PhotoOwner } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"
import type { PhotoIntake } from "@/services/sync/views/types"
import {
  discardDraftPhotos,
  draftPhotos,
  queueDraftPhotos,
} from "@/services/sync/work/draft-photos"
import type { Intake, PhotoTarget } from "./intake"

const NOTE_KEY = "picker"
const ABANDONED_AFTER_MS = 7 * 86_400_000

/** Android ended the app while the camera was open. */
interface Interruption {
  owner: PhotoOwner
  recovered: boolean
}

/** Opens the camera or the gallery, and finds the way back if Android ends the app behind it. */
export function createPicker(context: SyncContext, intake: Intake) {
  const { store, signals } = context
  const { photoSource } = context.device
  let interruption: Interruption | null = null

  function setInterruption(next: Interruption | null) {
    interruption = next
    signals.emit("interrupted_photo")
  }

  async function open(from: "camera" | "gallery", room: number): Promise<PhotoPick> {
    try {
      return await (from === "camera" ? photoSource.takePhoto() : photoSource.pickFromGallery(room))
    } catch {
      return { outcome: "denied", canAskAgain: false }
    }
  }

  /** Holds the note until `work` is done, unless a later pick has replaced it by then. */
  async function whileNoted<Result>(target: PhotoTarget, work: () => Promise<Result>) {
    const note = { kind: "picker_open", ...target } as const
    store.update(NOTE_KEY, { note })
    try {
      return await work()
    } finally {
      if (store.get(NOTE_KEY)?.note === note) store.update(NOTE_KEY, { note: undefined })
    }
  }

  return {
    interruption: () => interruption,
    dismissInterruption: () => setInterruption(null),

    async pick(target: PhotoTarget, from: "camera" | "gallery"): Promise<PhotoIntake> {
      const { room } = intake.holdings(target)
      if (room === 0) return { outcome: "added", added: 0, problem: "too_many_photos" }
      // A recovered photo needs its item or request on the device, to be shown and named.
      if (!target.draft) context.copies.keep(subjectOfOwner(target.owner).id)
      return whileNoted(target, async (): Promise<PhotoIntake> => {
        try {
          // With an older note left in the store, a recovered photo would go to the wrong owner.
          await store.saved(NOTE_KEY)
        } catch {
          return { outcome: "added", added: 0, problem: "storage_failed" }
        }
        const pick = await open(from, room)
        if (pick.outcome === "picked")
          return { outcome: "added", ...(await intake.add(target, pick.uris)) }
        return pick.outcome === "not_an_image"
          ? { outcome: "added", added: 0, problem: pick.outcome }
          : pick
      })
    },

    /** Finishes what the last launch left undone. */
    async recover() {
      queueDraftPhotos(context)
      const note = store.get(NOTE_KEY)?.note
      if (note?.kind === "picker_open") {
        const { added } = await whileNoted(note, async () =>
          intake.add(note, await photoSource.recoverInterrupted().catch(() => [])),
        )
        setInterruption({ owner: note.owner, recovered: added > 0 })
      }
      const cutOff = Date.parse(context.clock.now()) - ABANDONED_AFTER_MS
      const abandoned = draftPhotos(context).filter(({ taken_at }) => Date.parse(taken_at) < cutOff)
      await discardDraftPhotos(context, abandoned)
    },
  }
}
