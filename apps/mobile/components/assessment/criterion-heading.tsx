import type { Criterion } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"

interface CriterionHeadingProps {
  criterion: Criterion
}

/** What is asked, what it weighs and what it demands. */
export function CriterionHeading({ criterion }: CriterionHeadingProps) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <Text variant="strong" className="w-full">
        {format.localized(criterion, "text")}
      </Text>
      <Text variant="caption" tone="muted" className="shrink">
        {format.facts(
          t("assessment.weight", { weight: criterion.weight }),
          t(criterion.required ? "assessment.required" : "assessment.optional"),
        )}
      </Text>
      {criterion.photo_required && <Badge icon="camera" label={t("assessment.photoRequired")} />}
    </View>
  )
}
