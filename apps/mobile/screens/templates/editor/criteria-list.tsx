import { type ComponentProps, useState } from "react"
import { useTranslation } from "react-i18next"
import { Chips } from "@/components/ui/chips"
import { Section } from "@/components/ui/section"
import { AddRow } from "@/screens/templates/editor/add-row"
import { CriterionRow } from "@/screens/templates/editor/criterion-row"
import type { CriterionDraft } from "@/screens/templates/editor/draft"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { SortableRows } from "@/screens/templates/editor/sortable-rows"

// A sortable list draws all of its rows, so a very long section is shown in parts.
const PAGE_SIZE = 40

interface CriteriaListProps extends Pick<ComponentProps<typeof SortableRows>, "scrollableRef"> {
  sectionId: string
  criteria: CriterionDraft[]
}

export function CriteriaList({ sectionId, criteria, scrollableRef }: CriteriaListProps) {
  const { t } = useTranslation()
  const editor = useEditor()
  const openIndex = useEditorState(({ criterionId }) =>
    criteria.findIndex(({ id }) => id === criterionId),
  )
  const total = criteria.length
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
          rows={criteria.slice(first, first + PAGE_SIZE)}
          renderRow={(criterion) => <CriterionRow criterion={criterion} />}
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
