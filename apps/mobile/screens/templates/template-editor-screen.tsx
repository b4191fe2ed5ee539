import { useTranslation } from "react-i18next"
import { WhenLoaded } from "@/components/manage/when-loaded"
import { useServices } from "@/context/services"
import { useTemplate } from "@/hooks/use-templates"
import type { ScreenProps } from "@/lib/routes"
import { blankDraft } from "@/screens/templates/editor/draft"
import { Editor } from "@/screens/templates/editor/editor"
import { EditorProvider, useKeptWork } from "@/screens/templates/editor/editor-context"
import { workOn } from "@/screens/templates/editor/editor-state"

export function TemplateEditorScreen({ route: { params } }: ScreenProps<"TemplateEditor">) {
  const name = `template-${params?.id ?? "new"}`
  return <Opening key={name} name={name} id={params?.id} />
}

/** Interrupted work comes first, and opens with no connection. */
function Opening({ name, id }: { name: string; id: string | undefined }) {
  const { newId } = useServices()
  const kept = useKeptWork(name)
  if (kept === undefined) return null
  if (id && !kept) return <FromServer name={name} id={id} />
  return (
    <EditorProvider
      name={name}
      start={() => kept ?? { draft: blankDraft(newId()), unsaved: false }}
    >
      <Editor />
    </EditorProvider>
  )
}

function FromServer({ name, id }: { name: string; id: string }) {
  const { t } = useTranslation()
  return (
    <WhenLoaded title={t("templates.editDraft")} query={useTemplate(id)}>
      {(template) => (
        <EditorProvider name={name} start={() => workOn(template)}>
          <Editor />
        </EditorProvider>
      )}
    </WhenLoaded>
  )
}
