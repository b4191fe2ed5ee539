import { canRemovePhoto } from "@jawla/domain"
import { StatusBar } from "expo-status-bar"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { closePhotoFlow } from "@/components/photos/photo-flows"
import { PhotoStage, type Stage } from "@/components/photos/photo-stage"
import { PhotoTrouble } from "@/components/photos/photo-trouble"
import { ViewerButton } from "@/components/photos/viewer-button"
import { ViewerHeader } from "@/components/photos/viewer-header"
import { useLanguage } from "@/context/language"
import { useProfile } from "@/context/session"
import type { PhotoView } from "@/services/sync/views/types"

const ARROWS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
}

export interface AlbumViewProps {
  photos: PhotoView[]
  startIndex: number
  /** Given while the photos' owner is open to changes. */
  changes?: Record<"remove" | "retake", (photoId: string) => void>
}

/** One photo at a time on black, with a button and a key for everything that a gesture does. */
export function AlbumView({ photos, startIndex, changes }: AlbumViewProps) {
  const { t } = useTranslation()
  const profile = useProfile()
  const { direction } = useLanguage()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const stage = useRef<Stage>(null)
  const [place, setPlace] = useState(startIndex)
  const [magnified, setMagnified] = useState(false)
  const [pinched, setPinched] = useState(false)
  const zoomed = magnified || pinched
  const index = Math.min(place, photos.length - 1)
  const photo = photos[index]

  useEffect(() => {
    if (!photo) closePhotoFlow()
  }, [photo])

  function step(by: number) {
    const next = (index + by + photos.length) % photos.length
    stage.current?.turnTo(next)
    setPlace(next)
    setMagnified(false)
    setPinched(false)
  }

  const zoomIn = () => setMagnified(!pinched)
  const zoomOut = () => step(0)

  // React Native's types do not list key events yet.
  const keys = {
    onKeyDown({ nativeEvent: { key } }: { nativeEvent: { key: string } }) {
      const arrow = ARROWS[key]
      if (key === "+" || key === "=") zoomIn()
      else if (key === "-") zoomOut()
      else if (arrow && magnified) stage.current?.pan(...arrow)
      else if (arrow) step(direction === "rtl" ? -arrow[0] : arrow[0])
    },
  }

  if (!photo) return null
  const allowed = canRemovePhoto(profile, photo) ? changes : undefined
  const several = photos.length > 1
  return (
    <View
      {...keys}
      tabIndex={-1}
      className="flex-1 bg-black web:outline-none"
      style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }}
    >
      <StatusBar style="light" />
      <ViewerHeader
        photo={photo}
        number={index + 1}
        total={photos.length}
        onRemove={allowed?.remove}
      />
      <PhotoStage
        ref={stage}
        photos={photos}
        index={index}
        magnified={magnified}
        onTurn={setPlace}
        onPinched={setPinched}
      />
      <PhotoTrouble photo={photo} onRetake={allowed?.retake} />
      <View className="flex-row justify-center gap-6 py-3">
        {several && (
          <ViewerButton icon="chevron-left" label={t("photos.previous")} onPress={() => step(-1)} />
        )}
        <ViewerButton
          icon={zoomed ? "zoom-out" : "zoom-in"}
          label={t(zoomed ? "photos.zoomOut" : "photos.zoomIn")}
          onPress={zoomed ? zoomOut : zoomIn}
        />
        {several && (
          <ViewerButton icon="chevron-right" label={t("photos.next")} onPress={() => step(1)} />
        )}
      </View>
    </View>
  )
}
