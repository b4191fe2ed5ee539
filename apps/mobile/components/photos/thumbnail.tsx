import { cva } from "class-variance-authority"
import { Image } from "expo-image"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"
import { photoState } from "@/components/photos/photo-state"
import { Icon } from "@/components/ui/icon"
import { usePhotoImage } from "@/hooks/use-photo-image"
import { cn } from "@/lib/cn"
import type { PhotoView } from "@/services/sync/views/types"

const SIZES = { sm: "size-[72px]", lg: "size-[104px]" }
export type TileSize = keyof typeof SIZES

export const tileClasses = cva("items-center justify-center overflow-hidden rounded-control", {
  variants: { size: SIZES },
  defaultVariants: { size: "sm" },
})

const MARKS = {
  local: { icon: "upload-cloud", fill: "bg-warning" },
  uploading: { icon: "arrow-up", fill: "bg-info" },
  uploaded: { icon: "check", fill: "bg-success" },
  failed: { icon: "alert-circle", fill: "bg-danger" },
  missing: { icon: "alert-circle", fill: "bg-danger" },
} as const

interface ThumbnailProps {
  photo: PhotoView
  number: number
  total: number
  size?: TileSize
  marked: boolean
  onPress: () => void
}

export function Thumbnail({ photo, number, total, size, marked, onPress }: ThumbnailProps) {
  const { t } = useTranslation()
  const state = photoState(photo)
  const mark = marked ? MARKS[state] : null
  const name = t("photos.position", { number, total })
  return (
    <Pressable
      role="button"
      aria-label={
        mark ? t("photos.withState", { photo: name, state: t(`photos.states.${state}`) }) : name
      }
      onPress={onPress}
      className={tileClasses({ size, className: "bg-foreground/5 active:opacity-70" })}
    >
      {state === "missing" ? <Icon name="camera-off" tone="danger" /> : <Preview id={photo.id} />}
      {mark && (
        <View
          className={cn(
            "absolute bottom-1 end-1 size-6 items-center justify-center rounded-full border border-background",
            mark.fill,
          )}
        >
          <Icon name={mark.icon} size="xs" tone="inverse" />
        </View>
      )}
    </Pressable>
  )
}

export function Preview({ id }: { id: string }) {
  const { source, failed, onError } = usePhotoImage(id, "thumb")
  if (failed) return <Icon name="image" tone="muted" />
  return (
    <Image
      source={source}
      accessibilityLabel=""
      recyclingKey={id}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  )
}
