import { useRef } from "react"
import { AlbumView, type AlbumViewProps } from "@/components/photos/album-view"
import {
  addPhoto,
  type Album,
  closePhotoFlow,
  type PhotoHolder,
} from "@/components/photos/photo-flows"
import { Overlay } from "@/components/ui/overlay"
import { usePhotos } from "@/hooks/use-photos"
import { useTranslation } from "react-i18next"
import { toast } from "@/components/ui/toast"
import { errorCodeOf } from "@/services/api/app-error"

interface PhotoViewerProps {
  open: boolean
  album: Album
  startIndex: number
}

export function PhotoViewer({ open, album, startIndex }: PhotoViewerProps) {
  const { t } = useTranslation()
  const retakeFor = useRef<PhotoHolder>(null)

  function closeToRetake(holder: PhotoHolder) {
    retakeFor.current = holder
    closePhotoFlow()
  }

  function startRetake() {
    if (retakeFor.current) addPhoto(retakeFor.current)
    retakeFor.current = null
  }

  return (
    <Overlay open={open} title={t("photos.viewer")} onClose={closePhotoFlow} onClosed={startRetake}>
      {"photos" in album ? (
        <AlbumView photos={album.photos} startIndex={startIndex} />
      ) : (
        <OwnedAlbum {...album} startIndex={startIndex} onRetake={closeToRetake} />
      )}
    </Overlay>
  )
}

interface OwnedAlbumProps extends PhotoHolder, Pick<AlbumViewProps, "startIndex"> {
  editable?: boolean
  onRetake: (holder: PhotoHolder) => void
}

function OwnedAlbum({ owner, draft, editable, startIndex, onRetake }: OwnedAlbumProps) {
  const { t } = useTranslation()
  const { photos, remove } = usePhotos(owner, { draft })

  function showFailure(error: unknown) {
    // The viewer would hide the message.
    closePhotoFlow()
    toast(t(`errors.${errorCodeOf(error)}`), "error")
  }

  const changes = {
    remove: (id: string) => void remove(id).catch(showFailure),
    retake: (id: string) => {
      onRetake({ owner, draft })
      void remove(id).catch(showFailure)
    },
  }
  return (
    <AlbumView photos={photos} startIndex={startIndex} changes={editable ? changes : undefined} />
  )
}
