import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { CriterionDraft } from "@/screens/templates/editor/draft"

interface CriterionSummaryProps {
  criterion: CriterionDraft
  numberOfLines?: number
}

/** The reader's language first, with the other beside it where there is room. */
export function CriterionSummary({ criterion, numberOfLines }: CriterionSummaryProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { text_ar, text_en, max_rating, weight } = criterion
  const text = format.localized(criterion, "text")
  const translation = text_ar && text_en && (format.locale === "ar" ? text_en : text_ar)
  return (
    <View className="gap-1 py-3">
      <View className="flex-row flex-wrap items-baseline gap-x-6">
        <Text
          tone={text ? "default" : "muted"}
          numberOfLines={numberOfLines}
          className="shrink grow basis-60"
        >
          {text || t("templates.noText")}
        </Text>
        {translation ? (
          <Text
            variant="small"
            tone="muted"
            numberOfLines={numberOfLines}
            className="shrink grow basis-60"
          >
            {translation}
          </Text>
        ) : null}
      </View>
      <Text variant="caption" tone="muted" className="font-medium">
        {format.facts(
          max_rating === null
            ? t("templates.answerTypes.pass_fail")
            : t("templates.ratingUpTo", { max: format.number(max_rating) }),
          t("templates.weightOf", { weight: format.number(weight) }),
          criterion.required ? t("templates.fields.required") : t("common.optional"),
          criterion.photo_required && t("templates.fields.photo_required"),
        )}
      </Text>
    </View>
  )
}
