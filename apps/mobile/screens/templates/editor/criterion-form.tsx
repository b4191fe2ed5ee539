import { ANSWER_TYPES, LIMITS } from "@jawla/domain"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ChoiceField } from "@/components/ui/choice-field"
import { SwitchField } from "@/components/ui/switch-field"
import { TextField } from "@/components/ui/text-field"
import { type CriterionDraft, criterionSchema } from "@/screens/templates/editor/draft"
import { useEditor } from "@/screens/templates/editor/editor-context"
import { LanguagePair } from "@/screens/templates/editor/language-pair"
import { usePartForm } from "@/screens/templates/editor/use-part-form"

const USUAL_MAX_RATING = 5
const DEMANDS = ["required", "photo_required"] as const

export function CriterionForm({ criterion }: { criterion: CriterionDraft }) {
  const { t } = useTranslation()
  const editor = useEditor()
  const control = usePartForm({
    partId: criterion.id,
    schema: criterionSchema,
    defaultValues: { ...criterion, max_rating: criterion.max_rating ?? USUAL_MAX_RATING },
    onEdit: (values) =>
      editor.editCriterion(criterion.id, {
        ...values,
        max_rating: values.answer_type === "rating" ? values.max_rating : null,
      }),
  })
  const isRating = useWatch({ control, name: "answer_type" }) === "rating"

  return (
    <View className="gap-4 px-4 pb-4 pt-1">
      <LanguagePair control={control} name="text" />
      <View className="flex-row flex-wrap gap-4">
        <ChoiceField
          control={control}
          name="answer_type"
          label={t("templates.fields.answer_type")}
          options={ANSWER_TYPES.map((value) => ({
            value,
            label: t(`templates.answerTypes.${value}`),
          }))}
          className="shrink grow basis-52"
        />
        <View className="shrink grow basis-52 flex-row gap-4">
          {isRating && (
            <TextField
              control={control}
              name="max_rating"
              kind="number"
              selectTextOnFocus
              label={t("templates.fields.max_rating")}
              hint={t("templates.hints.range", LIMITS.maxRating)}
              className="flex-1"
            />
          )}
          <TextField
            control={control}
            name="weight"
            kind="number"
            selectTextOnFocus
            label={t("templates.fields.weight")}
            hint={t("templates.hints.range", LIMITS.weight)}
            className="flex-1"
          />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {DEMANDS.map((name) => (
          <SwitchField
            key={name}
            control={control}
            name={name}
            label={t(`templates.fields.${name}`)}
            hint={t(`templates.hints.${name}`)}
            className="shrink grow basis-52 rounded-control border border-border px-3.5 py-2"
          />
        ))}
      </View>
    </View>
  )
}
