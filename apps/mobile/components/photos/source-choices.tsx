import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type Adding, closePhotoFlow, type PhotoOrigin } from "@/components/photos/photo-flows"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { useServices } from "@/context/services"

interface SourceChoicesProps extends Pick<Adding, "denied" | "interrupted"> {
  room: number
  onChoose: (from: PhotoOrigin) => void
}

/** The ways to a photo that are still open, the best of them filled, and why any other is shut. */
export function SourceChoices({ denied, interrupted, room, onChoose }: SourceChoicesProps) {
  const { t } = useTranslation()
  const { photoSource } = useServices()
  const [standingDenial, setStandingDenial] = useState<{ canAskAgain: boolean } | null>(null)

  useEffect(() => {
    void photoSource.cameraDenial().then(setStandingDenial)
  }, [photoSource])

  const cameraDenial = denied?.from === "camera" ? denied : standingDenial
  const cameraBlocked = cameraDenial?.canAskAgain === false
  const galleryBlocked = denied?.from === "gallery"
  const explanation = galleryBlocked
    ? t(cameraDenial ? "photos.bothDenied" : "photos.galleryDenied")
    : cameraDenial && t("photos.cameraDenied")

  function openSettings() {
    // So that the permissions are read afresh on the way back.
    closePhotoFlow()
    void photoSource.openSystemSettings()
  }

  return (
    <View className="gap-3">
      {interrupted && <Notice tone="warning" message={t("photos.interrupted")} />}
      {explanation ? <Notice tone="warning" icon="camera-off" message={explanation} /> : null}
      {!cameraBlocked && (
        <Button
          size="lg"
          variant={cameraDenial ? "secondary" : "primary"}
          icon="camera"
          label={t("photos.takePhoto")}
          onPress={() => onChoose("camera")}
        />
      )}
      {!galleryBlocked && (
        <Button
          size="lg"
          variant={cameraDenial ? "primary" : "secondary"}
          icon="image"
          label={t("photos.fromGallery")}
          onPress={() => onChoose("gallery")}
        />
      )}
      {cameraBlocked || galleryBlocked ? (
        <Button
          size="lg"
          variant={cameraDenial && galleryBlocked ? "primary" : "secondary"}
          icon="settings"
          label={t("photos.openSettings")}
          onPress={openSettings}
        />
      ) : (
        <Text variant="caption" tone="muted" className="text-center">
          {t("photos.room", { count: room })}
        </Text>
      )}
    </View>
  )
}
