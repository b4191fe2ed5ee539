import type { Criterion } from "@jawla/domain"
import { FlashList } from "@shopify/flash-list"
import { useTranslation } from "react-i18next"
import { Dimensions, type ScrollViewProps, View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { CriterionRow } from "@/components/assessment/criterion-row"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Switch } from "@/components/ui/switch"
import { Text } from "@/components/ui/text"
import { useAfterPaint } from "@/hooks/use-after-paint"
import { useListPlace } from "@/hooks/use-list-place"
import { usePlace, useRun } from "@/hooks/use-run"
import type { CriterionHistory } from "@/services/assessment/history"

// Keeps the line being typed, and the tools beneath it, above the keyboard.
const ROOM_ABOVE_KEYBOARD = 72
const SHORTEST_ROW = 176

function KeyboardScroller(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={ROOM_ABOVE_KEYBOARD} />
}

/** A section that opens at its top draws what is in view, and the rest a moment later. */
function useFirstScreenfulFirst() {
  const section = usePlace((place) => place.section)
  const opening = useAfterPaint(section) !== section
  const all = usePlace((place) => place.criteria)
  const whole = usePlace(({ criteria, chosenId }) => !opening || chosenId !== criteria[0]?.id)
  const screenful = Math.floor(Dimensions.get("window").height / SHORTEST_ROW)
  return { criteria: whole ? all : all.slice(0, screenful), whole }
}

interface CriteriaListProps {
  historyOf: (criterion: Criterion) => CriterionHistory
  width: number
  besidePane: boolean
}

/** The open section. Only the criteria near the screen are drawn, however many it has. */
export function CriteriaList({ historyOf, width, besidePane }: CriteriaListProps) {
  const { criteria, whole } = useFirstScreenfulFirst()
  const placeKeeping = useListPlace(width)
  return (
    <FlashList
      {...placeKeeping}
      data={criteria}
      keyExtractor={({ id }) => id}
      // A row is reused only in another section, so focus never passes to a different criterion.
      getItemType={(_, index) => index}
      maxItemsInRecyclePool={0}
      renderItem={({ item }) => (
        <CriterionRow criterion={item} width={width} besidePane={besidePane} {...historyOf(item)} />
      )}
      renderScrollComponent={KeyboardScroller}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={ListHead}
      ListEmptyComponent={SectionDone}
      ListFooterComponent={whole && criteria.length > 0 ? ClearHint : null}
    />
  )
}

function ListHead() {
  const { t } = useTranslation()
  const { template, walk } = useRun()
  const number = usePlace(({ section }) => section + 1)
  const unansweredOnly = usePlace((place) => place.unansweredOnly)
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-border px-4">
      <Text variant="small" tone="muted">
        {t("assessment.sectionOfTotal", { number, total: template.sections.length })}
      </Text>
      <Switch
        label={t("assessment.unansweredOnly")}
        value={unansweredOnly}
        onChange={walk.showUnansweredOnly}
        className="shrink"
      />
    </View>
  )
}

function SectionDone() {
  const { t } = useTranslation()
  const { walk } = useRun()
  return (
    <EmptyState icon="check" title={t("assessment.sectionDone.title")}>
      <Button
        variant="secondary"
        label={t("assessment.sectionDone.showAll")}
        onPress={() => walk.showUnansweredOnly(false)}
      />
    </EmptyState>
  )
}

function ClearHint() {
  const { t } = useTranslation()
  return (
    <Text variant="caption" tone="muted" className="px-4 py-6 text-center">
      {t("assessment.answers.clearHint")}
    </Text>
  )
}
