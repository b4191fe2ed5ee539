import type { ReactNode } from "react"
import { View } from "react-native"
import { type Album, viewPhotos } from "@/components/photos/photo-flows"
import { Thumbnail, type TileSize } from "@/components/photos/thumbnail"
import { useProfile } from "@/context/session"
import { cn } from "@/lib/cn"
import type { PhotoView } from "@/services/sync/views/types"

export interface PhotoGridProps {
  photos: PhotoView[]
  size?: TileSize
  /** Photos that the server lacks are always marked. This ticks the rest of the user's own. */
  showUploaded?: boolean
  /** A form's photos are not on their way yet, so none is marked. */
  draft?: boolean
  /** What the viewer steps through; by default these photos, read-only. */
  album?: Album
  /** Tiles that follow the photos. */
  children?: ReactNode
  className?: string
}

/** The thumbnails wrap, since a sideways list scrolls badly right to left. */
export function PhotoGrid({
  photos,
  size,
  showUploaded,
  draft,
  album,
  children,
  className,
}: PhotoGridProps) {
  const profile = useProfile()
  const isMarked = ({ upload_state, created_by }: PhotoView) =>
    upload_state === "uploaded" ? showUploaded === true && created_by === profile.id : !draft

  if (photos.length === 0 && !children) return null
  return (
    <View className={cn("flex-row flex-wrap gap-2", className)}>
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          size={size}
          marked={isMarked(photo)}
          photo={photo}
          number={index + 1}
          total={photos.length}
          onPress={() => viewPhotos(album ?? { photos }, index)}
        />
      ))}
      {children}
    </View>
  )
}
