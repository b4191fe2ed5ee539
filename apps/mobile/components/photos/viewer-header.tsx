import { type ComponentProps, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { closePhotoFlow } from "@/components/photos/photo-flows"
import { photoState } from "@/components/photos/photo-state"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { PhotoView } from "@/services/sync/views/types"

export function ViewerButton(props: ComponentProps<typeof IconButton>) {
  return (
    <IconButton {...props} className="bg-white/15 active:bg-white/30" iconClassName="text-white" />
  )
}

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
        {onRemove && <RemoveButton onRemove={() => onRemove(photo.id)} />}
      </View>
    </View>
  )
}

function RemoveButton({ onRemove }: { onRemove: () => void }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const confirmed = useRef(false)

  // Removing the last photo closes the viewer, which iOS cannot do while a dialog is leaving it.
  function removeIfConfirmed() {
    if (confirmed.current) onRemove()
    confirmed.current = false
  }

  return (
    <>
      <ViewerButton
        icon="trash-2"
        label={t("photos.remove.action")}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        open={asking}
        title={t("photos.remove.title")}
        message={t("photos.remove.message")}
        confirmLabel={t("common.remove")}
        onConfirm={() => (confirmed.current = true)}
        onClose={() => setAsking(false)}
        onClosed={removeIfConfirmed}
      />
    </>
  )
}
