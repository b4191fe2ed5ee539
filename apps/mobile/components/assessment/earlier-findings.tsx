import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ItemLinks } from "@/components/assessment/item-links"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { CriterionHistory } from "@/services/assessment/history"

type EarlierFindingsProps = Pick<CriterionHistory, "lastFailure" | "earlierItems">

/** What to look at again, and what need not be raised twice. */
export function EarlierFindings({ lastFailure, earlierItems }: EarlierFindingsProps) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <>
      {lastFailure && (
        <View className="border-s-2 border-warning ps-3">
          <Text variant="caption" tone="warning" className="font-medium">
            {t("assessment.history.failed", { date: format.date(lastFailure.at) })}
          </Text>
          {lastFailure.observation !== "" && (
            <Text variant="small" tone="muted">
              {lastFailure.observation}
            </Text>
          )}
        </View>
      )}
      {earlierItems && (
        <ItemLinks items={earlierItems} caption={t("assessment.history.stillOpen")} />
      )}
    </>
  )
}
