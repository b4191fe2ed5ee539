import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { AlbumView } from "@/components/photos/album-view"
import { closePhotoFlow, type PhotoHolder } from "@/components/photos/photo-flows"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { toast } from "@/components/ui/toast"
import { usePhotos } from "@/hooks/use-photos"
import { errorCodeOf } from "@/services/api/app-error"

interface OwnedAlbumProps extends PhotoHolder {
  startIndex: number
  editable?: boolean
  onRetake: (holder: PhotoHolder) => void
}

/** The viewer on one owner's photos, with their removal. */
export function OwnedAlbum({ owner, draft, editable, startIndex, onRetake }: OwnedAlbumProps) {
  const { t } = useTranslation()
  const { photos, remove } = usePhotos(owner, { draft })
  const [askedId, setAskedId] = useState<string | null>(null)
  const confirmedId = useRef<string>(null)

  function showFailure(error: unknown) {
    // The viewer would hide the message.
    closePhotoFlow()
    toast(t(`errors.${errorCodeOf(error)}`), "error")
  }

  function retake(photoId: string) {
    onRetake({ owner, draft })
    remove(photoId).catch(showFailure)
  }

  // Removing the last photo closes the viewer, which iOS cannot do while a dialog is leaving it.
  function removeConfirmed() {
    if (confirmedId.current) remove(confirmedId.current).catch(showFailure)
    confirmedId.current = null
  }

  return (
    <>
      <AlbumView
        photos={photos}
        startIndex={startIndex}
        changes={editable ? { remove: setAskedId, retake } : undefined}
      />
      <ConfirmDialog
        destructive
        open={askedId !== null}
        title={t("photos.remove.title")}
        message={t("photos.remove.message")}
        confirmLabel={t("common.remove")}
        onConfirm={() => (confirmedId.current = askedId)}
        onClose={() => setAskedId(null)}
        onClosed={removeConfirmed}
      />
    </>
  )
}
