import { type NavigationAction, usePreventRemove } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { DiscardDialog } from "@/components/ui/discard-dialog"
import { ListDetail } from "@/components/ui/list-detail"
import { Screen } from "@/components/ui/screen"
import { useStack } from "@/hooks/use-stack"
import { useFitsTwoPanes } from "@/hooks/use-width-class"
import {
  useEditor,
  useEditorState,
  useEditorStore,
} from "@/screens/templates/editor/editor-context"
import { EditorFooter } from "@/screens/templates/editor/editor-footer"
import { OutlinePane } from "@/screens/templates/editor/outline-pane"
import { SectionPane } from "@/screens/templates/editor/section-pane"

export function Editor() {
  const { t } = useTranslation()
  const { openSection } = useEditor()
  const swaps = useEditorState((state) => state.swaps)
  const selectedId = useEditorState(
    ({ draft, sectionId }) => draft.sections.find(({ id }) => id === sectionId)?.id,
  )
  const firstId = useEditorState(({ draft }) => draft.sections[0]?.id)
  const twoPanes = useFitsTwoPanes()

  // Beside the outline there is room for a section, so one is always open.
  useEffect(() => {
    if (twoPanes && firstId && !selectedId) openSection(firstId)
  }, [twoPanes, firstId, selectedId, openSection])

  return (
    <Screen>
      <ListDetail
        key={swaps}
        selection={{ selectedId, select: openSection, clear: () => openSection() }}
        renderDetail={(id) => <SectionPane id={id} />}
        placeholder={{ icon: "list", title: t("templates.editor.chooseSection") }}
      >
        <OutlinePane />
      </ListDetail>
      <EditorFooter />
      <UnsavedGuard />
    </Screen>
  )
}

function UnsavedGuard() {
  const stack = useStack()
  const store = useEditorStore()
  const unsaved = useEditorState((state) => state.unsaved)
  const [wayOut, setWayOut] = useState<NavigationAction | null>(null)
  usePreventRemove(unsaved, ({ data }) => setWayOut(data.action))

  function leave() {
    store.setState({ unsaved: false })
    if (wayOut) stack.dispatch(wayOut)
  }

  return <DiscardDialog open={wayOut !== null} onConfirm={leave} onClose={() => setWayOut(null)} />
}
