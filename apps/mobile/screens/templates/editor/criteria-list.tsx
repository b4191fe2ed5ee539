import { type ComponentProps, useState } from "react"
import { useTranslation } from "react-i18next"
import { useShallow } from "zustand/react/shallow"
import { Chips } from "@/components/ui/chips"
import { Section } from "@/components/ui/section"
import { AddRow } from "@/screens/templates/editor/add-row"
import { CriterionRow } from "@/screens/templates/editor/criterion-row"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { idsOf, sectionOf } from "@/screens/templates/editor/editor-state"
import { SortableRows } from "@/screens/templates/editor/sortable-rows"

// A sortable list draws all of its rows, so a very long section is shown in parts.
const PAGE_SIZE = 40

interface CriteriaListProps extends Pick<ComponentProps<typeof SortableRows>, "scrollableRef"> {
  sectionId: string
}

export function CriteriaList({ sectionId, scrollableRef }: CriteriaListProps) {
  const { t } = useTranslation()
  const editor = useEditor()
  const ids = useEditorState(useShallow((state) => idsOf(sectionOf(state, sectionId)?.criteria)))
  const openIndex = useEditorState(({ criterionId = "" }) => ids.indexOf(criterionId))
  const total = ids.length
  const [chosen, setChosen] = useState(0)
  // The page follows the open criterion, wherever that is added or moved.
  const inView = openIndex >= 0 ? openIndex : Math.min(chosen, Math.max(0, total - 1))
  const first = inView - (inView % PAGE_SIZE)
  if (first !== chosen) setChosen(first)

  const pages = Array.from({ length: Math.ceil(total / PAGE_SIZE) }, (_, page) => {
    const value = page * PAGE_SIZE
    const last = Math.min(value + PAGE_SIZE, total)
    return { value, label: t("templates.editor.page", { first: value + 1, last }) }
  })

  return (
    <Section rows title={t("templates.editor.criteria")}>
      {pages.length > 1 && (
        <Chips
          label={t("templates.editor.pages")}
          options={pages}
          value={first}
          onChange={(value) => {
            editor.openCriterion()
            setChosen(value)
          }}
          className="px-4"
        />
      )}
      {total > 0 && (
        <SortableRows
          key={first}
          ids={ids.slice(first, first + PAGE_SIZE)}
          renderRow={(id) => <CriterionRow id={id} />}
          onMove={(id, index) => editor.moveCriterion(id, first + index)}
          scrollableRef={scrollableRef}
        />
      )}
      <AddRow
        rows="criteria"
        partId={sectionId}
        empty={total === 0}
        onPress={editor.addCriterion}
      />
    </Section>
  )
}
