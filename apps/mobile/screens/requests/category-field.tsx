import type { NewRequest } from "@jawla/domain"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Chips } from "@/components/ui/chips"
import { TextField } from "@/components/ui/text-field"

const COMMON = ["refrigeration", "airConditioning", "electrical", "plumbing", "equipment"] as const

/** Free text, with the common categories one tap away. */
export function CategoryField() {
  const { t } = useTranslation()
  const { control } = useFormContext<Pick<NewRequest, "category">>()
  const { field } = useController({ control, name: "category" })
  const labels: string[] = COMMON.map((name) => t(`requests.categories.${name}`))
  return (
    <View className="gap-1">
      <TextField control={control} name="category" label={t("requests.category")} optional />
      <Chips
        label={t("requests.commonCategories")}
        options={labels.map((label) => ({ value: label, label }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  )
}
