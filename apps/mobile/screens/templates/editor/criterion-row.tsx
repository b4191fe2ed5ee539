import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Text } from "@/components/ui/text"
import { CriterionSummary } from "@/screens/templates/criterion-summary"
import { CriterionCard } from "@/screens/templates/editor/criterion-card"
import type { CriterionDraft } from "@/screens/templates/editor/draft"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { DragHandle } from "@/screens/templates/editor/sortable-rows"

/** Plain text until it is pressed: only one criterion has inputs at a time. */
export function CriterionRow({ criterion }: { criterion: CriterionDraft }) {
  const { t } = useTranslation()
  const editor = useEditor()
  const { id } = criterion
  const open = useEditorState(({ criterionId }) => criterionId === id)
  const faults = useEditorState(
    (state) => state.faults.filter(({ partId }) => partId === id).length,
  )
  if (open) return <CriterionCard criterion={criterion} />
  return (
    <View className="flex-row items-start bg-background pe-4">
      <DragHandle />
      <Pressable
        role="button"
        aria-expanded={false}
        onPress={() => editor.openCriterion(id)}
        className="flex-1 border-b border-border active:opacity-70"
      >
        <CriterionSummary criterion={criterion} numberOfLines={2} />
        {faults > 0 && (
          <Text variant="small" tone="danger" className="-mt-2 pb-3">
            {t("templates.editor.faults", { count: faults })}
          </Text>
        )}
      </Pressable>
    </View>
  )
}
