import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { fitContainer, type Size } from "react-native-zoom-toolkit"
import { photoState } from "@/components/photos/photo-state"
import { Preview } from "@/components/photos/thumbnail"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { usePhotoImage } from "@/hooks/use-photo-image"
import type { PhotoView } from "@/services/sync/views/types"

interface FullPhotoProps {
  photo: PhotoView
  room: Size<number>
  /** Its neighbours are drawn too, out of sight. */
  inView: boolean
}

export function FullPhoto({ photo, room, inView }: FullPhotoProps) {
  return (
    <View
      aria-hidden={!inView}
      className="items-center justify-center"
      style={fitContainer(photo.width / photo.height, room)}
    >
      {photoState(photo) === "missing" ? (
        <Icon name="camera-off" size="lg" className="text-white/70" />
      ) : (
        <Picture photo={photo} />
      )}
    </View>
  )
}

/** The thumbnail, which is already cached, shows until the photo covers it, and without a signal. */
function Picture({ photo }: { photo: PhotoView }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { source, failed, onError } = usePhotoImage(photo.id, "full")
  return (
    <>
      <Preview id={photo.id} />
      {failed ? (
        <View className="m-4 rounded-control bg-black/80 px-4 py-3">
          <Text role="status" variant="small" className="text-center text-white">
            {t("photos.unavailable")}
          </Text>
        </View>
      ) : (
        <Image
          source={source}
          accessible
          accessibilityLabel={t("photos.takenAt", { time: format.dateTime(photo.taken_at) })}
          // Decoded at the size of its view, it would blur when zoomed.
          allowDownscaling={false}
          draggable={false}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  )
}
