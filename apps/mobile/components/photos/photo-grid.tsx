import type { ReactNode } from "react"
import { View } from "react-native"
import { type Album, viewPhotos } from "@/components/photos/photo-flows"
import { Thumbnail, type TileSize } from "@/components/photos/thumbnail"
import { cn } from "@/lib/cn"
import type { PhotoView } from "@/services/sync/views/types"

export interface PhotoGridProps {
  photos: PhotoView[]
  size?: TileSize
  /** Photos that the server lacks are always marked. This ticks the others. */
  showUploaded?: boolean
  /** What the viewer steps through; by default these photos, read-only. */
  album?: Album
  /** Tiles that follow the photos. */
  children?: ReactNode
  className?: string
}

/** The thumbnails wrap, since a sideways list scrolls badly right to left. */
export function PhotoGrid({ photos, album, children, className, ...thumbnail }: PhotoGridProps) {
  if (photos.length === 0 && !children) return null
  return (
    <View className={cn("flex-row flex-wrap gap-2", className)}>
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          {...thumbnail}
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
