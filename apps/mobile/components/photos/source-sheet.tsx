import { LIMITS } from "@jawla/domain"
import { useRef } from "react"
import { useTranslation } from "react-i18next"
import {
  type Adding,
  addPhoto,
  closePhotoFlow,
  type PhotoOrigin,
} from "@/components/photos/photo-flows"
import { SourceChoices } from "@/components/photos/source-choices"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { toast } from "@/components/ui/toast"
import { usePhotos } from "@/hooks/use-photos"
import { haptics } from "@/lib/haptics"
import type { PhotoProblem } from "@/services/sync/views/types"

const limit = LIMITS.photosPerOwner

interface SourceSheetProps {
  open: boolean
  adding: Adding
  onClosed: () => void
}

/** Asks where the photo comes from, opens that once the sheet has gone, and reports the outcome. */
export function SourceSheet({ open, adding, onClosed }: SourceSheetProps) {
  const { t } = useTranslation()
  const { owner, draft } = adding
  const { room, add } = usePhotos(owner, { draft })
  const chosen = useRef<PhotoOrigin>(null)

  function describe(problem: PhotoProblem, added: number) {
    if (problem === "too_many_photos") return t("photos.overLimit", { limit })
    if (problem === "not_an_image" && added > 0) return t("photos.someNotImages")
    return t(`errors.${problem}`)
  }

  async function pick(from: PhotoOrigin) {
    const intake = await add(from)
    if (intake.outcome === "cancelled") return
    if (intake.outcome === "denied") {
      addPhoto({ owner, draft, denied: { from, canAskAgain: intake.canAskAgain } })
    } else if (intake.problem) toast(describe(intake.problem, intake.added), "error")
    else haptics.success()
  }

  function choose(from: PhotoOrigin) {
    chosen.current = from
    closePhotoFlow()
  }

  function openChosen() {
    onClosed()
    if (chosen.current) void pick(chosen.current)
    chosen.current = null
  }

  return (
    <Sheet open={open} title={t("photos.add")} onClose={closePhotoFlow} onClosed={openChosen}>
      {room > 0 ? (
        <SourceChoices {...adding} room={room} onChoose={choose} />
      ) : (
        <Notice message={t("photos.limit", { limit })} />
      )}
    </Sheet>
  )
}
