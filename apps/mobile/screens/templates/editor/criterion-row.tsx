import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Text } from "@/components/ui/text"
import { CriterionSummary } from "@/screens/templates/criterion-summary"
import { CriterionCard } from "@/screens/templates/editor/criterion-card"
import { useEditor, useEditorState } from "@/screens/templates/editor/editor-context"
import { sectionOf } from "@/screens/templates/editor/editor-state"
import { DragHandle } from "@/screens/templates/editor/sortable-rows"

/** Plain text until it is pressed: only one criterion has inputs at a time. */
export function CriterionRow({ id }: { id: string }) {
  const { t } = useTranslation()
  const editor = useEditor()
  const criterion = useEditorState((state) =>
    sectionOf(state)?.criteria.find((row) => row.id === id),
  )
  const open = useEditorState(({ criterionId }) => criterionId === id)
  const faults = useEditorState(
    (state) => state.faults.filter(({ partId }) => partId === id).length,
  )
  if (!criterion) return null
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
