import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { LeaveGuard } from "@/components/shell/leave-guard"
import { ListDetail } from "@/components/ui/list-detail"
import { Screen } from "@/components/ui/screen"
import { useFitsTwoPanes } from "@/hooks/use-width-class"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { sectionOf } from "@/screens/templates/editor/editor-state"
import { EditorFooter } from "@/screens/templates/editor/editor-footer"
import { OutlinePane } from "@/screens/templates/editor/outline-pane"
import { SectionPane } from "@/screens/templates/editor/section-pane"

export function Editor() {
  const { t } = useTranslation()
  const { openSection, discard } = useEditor()
  const unsaved = useEditorState((state) => state.unsaved)
  const swaps = useEditorState((state) => state.swaps)
  const selectedId = useEditorState((state) => sectionOf(state)?.id)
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
      <LeaveGuard unsaved={unsaved} onDiscard={discard} />
    </Screen>
  )
}
