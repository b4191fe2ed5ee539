import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { closePhotoFlow } from "@/components/photos/photo-flows"
import { photoState } from "@/components/photos/photo-state"
import { ViewerButton } from "@/components/photos/viewer-button"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { PhotoView } from "@/services/sync/views/types"

interface ViewerHeaderProps {
  photo: PhotoView
  number: number
  total: number
  onRemove?: (photoId: string) => void
}

export function ViewerHeader({ photo, number, total, onRemove }: ViewerHeaderProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const state = photoState(photo)
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <ViewerButton icon="x" label={t("common.close")} onPress={closePhotoFlow} />
      <View className="flex-1">
        <Text role="heading" aria-live="polite" className="text-center font-semibold text-white">
          {t("photos.position", { number, total })}
        </Text>
        <Text variant="caption" className="text-center text-white/70">
          {format.facts(
            format.dateTime(photo.taken_at),
            state !== "uploaded" && t(`photos.states.${state}`),
          )}
        </Text>
      </View>
      <View className="w-12">
        {onRemove && (
          <ViewerButton
            icon="trash-2"
            label={t("photos.remove.action")}
            onPress={() => onRemove(photo.id)}
          />
        )}
      </View>
    </View>
  )
}
