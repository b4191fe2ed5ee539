import { useTranslation } from "react-i18next"
import { WhenLoaded } from "@/components/manage/when-loaded"
import { useServices } from "@/context/services"
import { useTemplate } from "@/hooks/use-templates"
import type { ScreenProps } from "@/lib/routes"
import { blankDraft } from "@/screens/templates/editor/draft"
import { Editor } from "@/screens/templates/editor/editor"
import { EditorProvider, useKeptWork } from "@/screens/templates/editor/editor-context"
import { type Work, workOn } from "@/screens/templates/editor/editor-state"

export function TemplateEditorScreen({ route: { params } }: ScreenProps<"TemplateEditor">) {
  const name = `template-${params?.id ?? "new"}`
  return <Opening key={name} name={name} id={params?.id} />
}

/** Unsaved work comes first, and opens with no connection. */
function Opening({ name, id }: { name: string; id: string | undefined }) {
  const { newId } = useServices()
  const kept = useKeptWork(name)
  if (kept === undefined) return null
  if (id && !kept?.unsaved) return <FromServer name={name} id={id} kept={kept} />
  return (
    <EditorProvider
      name={name}
      start={() => kept ?? { draft: blankDraft(newId()), unsaved: false }}
    >
      <Editor />
    </EditorProvider>
  )
}

/** Of kept work that was all saved, only the place in it still matters. */
function FromServer({ name, id, kept }: { name: string; id: string; kept: Work | null }) {
  const { t } = useTranslation()
  return (
    <WhenLoaded title={t("templates.editDraft")} query={useTemplate(kept?.draft.id ?? id)}>
      {(template) => (
        <EditorProvider name={name} start={() => ({ ...kept, ...workOn(template) })}>
          <Editor />
        </EditorProvider>
      )}
    </WhenLoaded>
  )
}
