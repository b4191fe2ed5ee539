import { newTemplateSchema, type TemplateDetail } from "@jawla/domain"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { toast } from "@/components/ui/toast"
import { useServices } from "@/context/services"
import { useStack } from "@/hooks/use-stack"
import {
  templateInTheWay,
  useSaveDraft,
  useStartVersion,
  useTemplateStep,
} from "@/hooks/use-templates"
import { haptics } from "@/lib/haptics"
import { carriedOver } from "@/screens/templates/editor/draft"
import { useEditorStore } from "@/screens/templates/editor/editor-context"
import { type Work, workOn } from "@/screens/templates/editor/editor-state"
import type { Purpose } from "@/screens/templates/editor/faults"
import { type ErrorCode, errorCodeOf } from "@/services/api/app-error"

interface Progress {
  busy?: Purpose
  failure?: ErrorCode
  /** What the server holds, when someone else got there first. */
  conflict?: TemplateDetail
}

/** Sends a draft that has passed its check. */
export function useSaving() {
  const { t } = useTranslation()
  const stack = useStack()
  const store = useEditorStore()
  const { newId } = useServices()
  const saveDraft = useSaveDraft()
  const publish = useTemplateStep("publish")
  const startVersion = useStartVersion()
  const [progress, setProgress] = useState<Progress>({})

  function swapFor(work: Work) {
    store.setState(({ swaps }) => ({ ...work, faults: [], swaps: swaps + 1 }))
  }

  async function send() {
    const { draft, revision } = store.getState()
    const saved = await saveDraft(newTemplateSchema.parse({ ...draft, revision }))
    // What was typed while the request was under way is still to be saved.
    store.setState((now) => ({ revision: saved.revision, unsaved: now.draft !== draft }))
    return saved
  }

  const save = () => send().then(() => toast(t("templates.editor.saved")))

  function attempt(purpose: Purpose, work: () => Promise<unknown>) {
    if (progress.busy) return
    setProgress({ busy: purpose })
    work().then(
      () => setProgress({}),
      (error) => {
        haptics.error()
        const conflict = templateInTheWay(error)
        setProgress(conflict ? { conflict } : { failure: errorCodeOf(error) })
      },
    )
  }

  return {
    ...progress,
    dismiss: () => setProgress({}),
    save: () => attempt("save", save),
    publish: () =>
      attempt("publish", async () => {
        const { version } = await publish((await send()).id)
        toast(t("templates.editor.published", { version }))
        stack.goBack()
      }),
    keepTheirs(theirs: TemplateDetail) {
      swapFor(workOn(theirs))
      setProgress({})
    },
    keepMine: (theirs: TemplateDetail) =>
      attempt("save", () => {
        store.setState({ revision: theirs.revision })
        return save()
      }),
    carryOver: (from: TemplateDetail) =>
      attempt("save", async () => {
        const to = await startVersion(from.id)
        const draft = carriedOver(store.getState().draft, { from, to }, newId)
        // If the next version was already there and has been worked on, this save is refused too.
        swapFor({ draft, revision: 1, unsaved: true })
        await save()
      }),
  }
}
