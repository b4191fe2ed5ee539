import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { photoState } from "@/components/photos/photo-state"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { useQueueActions } from "@/hooks/use-sync"
import type { PhotoView } from "@/services/sync/views/types"

interface PhotoTroubleProps {
  photo: PhotoView
  onRetake?: (photoId: string) => void
}

/** Why a photo has not been uploaded, and the way out; nothing unless it has failed. */
export function PhotoTrouble({ photo, onRetake }: PhotoTroubleProps) {
  const { t } = useTranslation()
  const queue = useQueueActions()
  if (!photo.failure) return null

  const missing = photoState(photo) === "missing"
  return (
    <View className="mx-4 mt-3 max-w-form self-center rounded-control bg-card">
      <Notice tone="danger" message={missing ? t("photos.missing") : t(`errors.${photo.failure}`)}>
        {missing ? (
          onRetake && (
            <Button
              size="sm"
              icon="camera"
              label={t("photos.retake")}
              onPress={() => onRetake(photo.id)}
            />
          )
        ) : (
          <Button size="sm" label={t("common.retry")} onPress={() => queue.retry()} />
        )}
      </Notice>
    </View>
  )
}
