import { useWorkspace } from "@/context/session"
import { ownerTopic } from "@/services/sync/state/signals"
import type { PhotoOwner } from "@/services/sync/views/types"
import { discardDraftPhotos, draftPhotos } from "@/services/sync/work/draft-photos"
import { removePhoto } from "@/services/sync/work/photo-work"
import { useLive } from "./use-live"

/** With `draft`, the owner is a form: its photos are queued once a record with its id is created. */
export function usePhotos(owner: PhotoOwner, options?: { draft?: boolean }) {
  const workspace = useWorkspace()
  const target = { owner, draft: options?.draft ?? false }
  const holdings = useLive([ownerTopic(owner)], ({ intake }) => intake.holdings(target))
  return {
    ...holdings,
    add: (from: "camera" | "gallery") => workspace.picker.pick(target, from),
    remove: (photoId: string) => removePhoto(workspace, photoId),
    discardDraft: () =>
      workspace.intake
        .settled()
        .then(() => discardDraftPhotos(workspace, draftPhotos(workspace, owner))),
  }
}

/** Says what the camera was open for, if Android ended the app behind it. */
export function useInterruptedPhoto() {
  const dismiss = useWorkspace().picker.dismissInterruption
  return {
    interrupted: useLive(["interrupted_photo"], ({ picker }) => picker.interruption()),
    dismiss,
  }
}
