import { type Ref, useImperativeHandle, useRef, useState } from "react"
import { View } from "react-native"
import {
  Gallery,
  type GalleryRefType,
  ResumableZoom,
  type ResumableZoomRefType,
  type Size,
} from "react-native-zoom-toolkit"
import { FullPhoto } from "@/components/photos/full-photo"
import { closePhotoFlow } from "@/components/photos/photo-flows"
import { useLanguage } from "@/context/language"
import type { PhotoView } from "@/services/sync/views/types"

const MAGNIFICATION = 2.5
const MAX_SCALE = 4
const PAN_STEP = 80

export interface Stage {
  turnTo(index: number): void
  /** Looks one step further in that direction of a magnified photo. */
  pan(x: number, y: number): void
}

interface PhotoStageProps {
  ref: Ref<Stage>
  photos: PhotoView[]
  index: number
  /** Zoomed by a button or a key. The gallery zooms by gesture only, so another view takes over. */
  magnified: boolean
  onTurn: (index: number) => void
  /** A gesture has zoomed in, or all the way out again. */
  onPinched: (pinched: boolean) => void
}

/** Pinch or double-tap to zoom, swipe sideways to step, and swipe down to close. */
export function PhotoStage({ ref, photos, index, magnified, onTurn, onPinched }: PhotoStageProps) {
  const { direction } = useLanguage()
  const gallery = useRef<GalleryRefType>(null)
  const magnifier = useRef<ResumableZoomRefType>(null)
  const [room, setRoom] = useState<Size<number>>()
  const current = photos[index]

  useImperativeHandle(ref, () => ({
    turnTo: (next) => gallery.current?.setIndex(next),
    pan(x, y) {
      if (!magnifier.current) return
      const { scale, translateX, translateY } = magnifier.current.getState()
      magnifier.current.setTransformState(
        { scale, translateX: translateX - x * PAN_STEP, translateY: translateY - y * PAN_STEP },
        false,
      )
    },
  }))

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {room && current && magnified && (
        <ResumableZoom ref={magnifier} extendGestures minScale={MAGNIFICATION} maxScale={MAX_SCALE}>
          <FullPhoto photo={current} room={room} inView />
        </ResumableZoom>
      )}
      {room && !magnified && (
        <Gallery
          // It keeps its own index, which a removal would leave past the end.
          key={photos.length}
          ref={gallery}
          data={photos}
          keyExtractor={(photo) => photo.id}
          renderItem={(photo) => <FullPhoto photo={photo} room={room} inView={photo === current} />}
          initialIndex={index}
          windowSize={3}
          gap={16}
          rtl={direction === "rtl"}
          tapOnEdgeToItem={false}
          maxScale={MAX_SCALE}
          onZoomBegin={() => onPinched(true)}
          onZoomEnd={() => onPinched(false)}
          onIndexChange={onTurn}
          onSwipe={(towards) => towards === "down" && closePhotoFlow()}
        />
      )}
    </View>
  )
}
