import { LIMITS } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useEditorState } from "@/screens/templates/editor/editor-context"

const MOST = { sections: LIMITS.sectionsPerTemplate, criteria: LIMITS.criteriaPerTemplate }
const WORDS = {
  sections: { add: "addSection", needed: "needsSection" },
  criteria: { add: "addCriterion", needed: "needsCriterion" },
} as const

export function useHasRoomFor(rows: keyof typeof MOST): boolean {
  return useEditorState(({ draft: { sections } }) => {
    const criteria = sections.reduce((sum, section) => sum + section.criteria.length, 0)
    return { sections: sections.length, criteria }[rows] < MOST[rows]
  })
}

interface AddRowProps {
  rows: keyof typeof MOST
  /** The template or the section that holds them. */
  partId: string
  empty: boolean
  onPress: () => void
}

/** The end of a list of sections or criteria. */
export function AddRow({ rows, partId, empty, onPress }: AddRowProps) {
  const { t } = useTranslation()
  const hasRoom = useHasRoomFor(rows)
  const demanded = useEditorState(({ faults }) =>
    faults.some((fault) => fault.partId === partId && fault.field === rows),
  )
  return (
    <View className="gap-3 px-4 pt-3">
      {empty && (
        <Text variant="small" tone={demanded ? "danger" : "muted"}>
          {t(`templates.editor.${WORDS[rows].needed}`)}
        </Text>
      )}
      <Button
        variant="outline"
        icon="plus"
        label={t(`templates.editor.${WORDS[rows].add}`)}
        disabled={!hasRoom}
        onPress={onPress}
      />
      {!hasRoom && (
        <Text variant="caption" tone="muted">
          {t("templates.editor.full", MOST)}
        </Text>
      )}
    </View>
  )
}
