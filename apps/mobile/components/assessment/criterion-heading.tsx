import type { Criterion } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { Lack } from "@/services/assessment/progress"

interface CriterionHeadingProps {
  criterion: Criterion
  /** Said in place of the demands, so that nothing moves when the gap is filled. */
  gap?: Lack
}

/** What is asked, what it weighs and what it demands. */
export function CriterionHeading({ criterion, gap }: CriterionHeadingProps) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text variant="strong" className="w-full">
        {format.localized(criterion, "text")}
      </Text>
      <Text variant="caption" tone="muted" className="shrink py-[3px]">
        {format.facts(
          t("assessment.weight", { weight: criterion.weight }),
          !gap && t(criterion.required ? "assessment.required" : "assessment.optional"),
        )}
      </Text>
      {gap && <Badge tone="danger" icon="alert-circle" label={t(`assessment.gaps.${gap}`)} />}
      {!gap && criterion.photo_required && (
        <Badge icon="camera" label={t("assessment.photoRequired")} />
      )}
    </View>
  )
}
