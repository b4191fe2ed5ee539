import { useRef } from "react"
import { useTranslation } from "react-i18next"
import { AlbumView } from "@/components/photos/album-view"
import { OwnedAlbum } from "@/components/photos/owned-album"
import {
  addPhoto,
  type Album,
  closePhotoFlow,
  type PhotoHolder,
} from "@/components/photos/photo-flows"
import { Overlay } from "@/components/ui/overlay"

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
