import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useHasRoomFor } from "@/screens/templates/editor/add-row"
import { CriterionForm } from "@/screens/templates/editor/criterion-form"
import type { CriterionDraft } from "@/screens/templates/editor/draft"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { idsOf, sectionOf } from "@/screens/templates/editor/editor-state"
import { MoveToSection } from "@/screens/templates/editor/move-to-section"
import { RowTools } from "@/screens/templates/editor/row-tools"
import { DragHandle } from "@/screens/templates/editor/sortable-rows"

/** The open criterion. */
export function CriterionCard({ criterion }: { criterion: CriterionDraft }) {
  const { t } = useTranslation()
  const editor = useEditor()
  const hasRoom = useHasRoomFor("criteria")
  const { id } = criterion
  const ids = useEditorState(useShallow((state) => idsOf(sectionOf(state)?.criteria)))
  const index = ids.indexOf(id)
  const name = t("templates.editor.criterionNumber", { number: index + 1 })
  return (
    <View className="px-2 py-2">
      <View role="group" aria-label={name} className="rounded-sheet border border-border bg-card">
        <View className="flex-row items-center pe-1">
          <DragHandle />
          <Text variant="strong" className="flex-1">
            {name}
          </Text>
          <IconButton
            icon="chevron-up"
            label={t("templates.editor.collapse")}
            onPress={() => editor.openCriterion()}
          />
        </View>
        <CriterionForm criterion={criterion} />
        <View className="border-t border-border px-1">
          <RowTools
            of="criterion"
            index={index}
            total={ids.length}
            blank={!criterion.text_ar && !criterion.text_en}
            onMove={(to) => editor.moveCriterion(id, to)}
            onRemove={() => editor.removeCriterion(id)}
          >
            <MoveToSection onChoose={(sectionId) => editor.moveToSection(criterion, sectionId)} />
            <IconButton
              icon="copy"
              label={t("templates.editor.duplicate")}
              disabled={!hasRoom}
              onPress={() => editor.duplicateCriterion(criterion, index)}
            />
          </RowTools>
        </View>
      </View>
    </View>
  )
}
