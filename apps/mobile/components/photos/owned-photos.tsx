import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { addPhoto, type PhotoHolder } from "@/components/photos/photo-flows"
import { PhotoGrid, type PhotoGridProps } from "@/components/photos/photo-grid"
import { tileClasses, type TileSize } from "@/components/photos/thumbnail"
import { Icon } from "@/components/ui/icon"
import { Spinner } from "@/components/ui/spinner"
import { usePhotos } from "@/hooks/use-photos"

interface OwnedPhotosProps extends PhotoHolder, Pick<PhotoGridProps, "size" | "className"> {
  /** The user may remove, or retake, the photos that they added. */
  editable?: boolean
  withAddTile?: boolean
  /** Called as the add tile is pressed. */
  onAdd?: () => void
}

/** A criterion's, an item's or a request's photos as they change. With none, it draws nothing. */
export function OwnedPhotos({
  owner,
  draft,
  editable,
  withAddTile,
  onAdd,
  ...grid
}: OwnedPhotosProps) {
  const { photos, preparing } = usePhotos(owner, { draft })
  if (photos.length + preparing === 0 && !withAddTile) return null

  function add() {
    onAdd?.()
    addPhoto({ owner, draft })
  }

  return (
    <PhotoGrid
      {...grid}
      photos={photos}
      showUploaded={editable}
      draft={draft}
      album={{ owner, draft, editable }}
    >
      {Array.from({ length: preparing }, (_, index) => (
        <PreparingTile key={index} size={grid.size} />
      ))}
      {withAddTile && <AddTile size={grid.size} onPress={add} />}
    </PhotoGrid>
  )
}

function PreparingTile({ size }: { size?: TileSize }) {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("photos.preparing")}
      aria-busy
      className={tileClasses({ size, className: "bg-foreground/5" })}
    >
      <Spinner />
    </View>
  )
}

function AddTile({ size, onPress }: { size?: TileSize; onPress: () => void }) {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      aria-label={t("photos.add")}
      onPress={onPress}
      className={tileClasses({
        size,
        className: "flex-row gap-0.5 border border-dashed border-muted-foreground active:bg-muted",
      })}
    >
      <Icon name="plus" size="xs" />
      <Icon name="camera" />
    </Pressable>
  )
}
