import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useShallow } from "zustand/react/shallow"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { useFormat } from "@/context/format"
import { useEditorState } from "@/screens/templates/editor/editor-context"

export function MoveToSection({ onChoose }: { onChoose: (sectionId: string) => void }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [open, setOpen] = useState(false)
  const others = useEditorState(
    useShallow(({ draft, sectionId }) => draft.sections.filter(({ id }) => id !== sectionId)),
  )
  if (others.length === 0) return null

  const title = t("templates.editor.moveToSection")
  return (
    <>
      <IconButton icon="folder" label={title} onPress={() => setOpen(true)} />
      <Sheet open={open} title={title} holds="rows" onClose={() => setOpen(false)}>
        {open &&
          others.map((section) => (
            <ListRow
              key={section.id}
              title={format.localized(section, "title") || t("templates.untitledSection")}
              facts={t("templates.criteria", { count: section.criteria.length })}
              onPress={() => onChoose(section.id)}
            />
          ))}
      </Sheet>
    </>
  )
}
