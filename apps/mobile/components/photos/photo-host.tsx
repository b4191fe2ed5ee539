import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { addPhoto, forgetPhotoFlows, usePhotoFlows } from "@/components/photos/photo-flows"
import { PhotoViewer } from "@/components/photos/photo-viewer"
import { SourceSheet } from "@/components/photos/source-sheet"
import { toast } from "@/components/ui/toast"
import { useInterruptedPhoto } from "@/hooks/use-photos"

/** The one source sheet and the one viewer of a signed-in user. */
export function PhotoHost() {
  const { t } = useTranslation()
  const { open, adding, viewing } = usePhotoFlows()
  const { interrupted, dismiss } = useInterruptedPhoto()

  const reportRecovery = useEffectEvent(() => {
    toast(t("photos.recovered"))
    dismiss()
  })

  useEffect(() => forgetPhotoFlows, [])

  useEffect(() => {
    if (!interrupted) return
    const { owner, recovered } = interrupted
    // An item or a request may still be a form. One that exists takes a draft photo like any other.
    const draft = owner.type !== "answer"
    if (recovered) reportRecovery()
    else addPhoto({ owner, draft, interrupted: true })
  }, [interrupted])

  return (
    <>
      {adding && <SourceSheet open={open === "source"} adding={adding} onClosed={dismiss} />}
      {viewing && <PhotoViewer open={open === "viewer"} {...viewing} />}
    </>
  )
}
