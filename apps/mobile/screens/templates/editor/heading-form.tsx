import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { TextField } from "@/components/ui/text-field"
import { headingSchema } from "@/screens/templates/editor/draft"
import { useEditor, useEditorStore } from "@/screens/templates/editor/editor-context"
import { LanguagePair } from "@/screens/templates/editor/language-pair"
import { usePartForm } from "@/screens/templates/editor/use-part-form"

export function HeadingForm() {
  const { t } = useTranslation()
  const editor = useEditor()
  const store = useEditorStore()
  const [{ id, name_ar, name_en, pass_threshold }] = useState(() => store.getState().draft)
  const control = usePartForm({
    partId: id,
    schema: headingSchema,
    defaultValues: { name_ar, name_en, pass_threshold },
    onEdit: editor.editDraft,
  })
  return (
    <View className="gap-4">
      <LanguagePair control={control} name="name" />
      <TextField
        control={control}
        name="pass_threshold"
        kind="number"
        selectTextOnFocus
        label={t("templates.fields.pass_threshold")}
        hint={t("templates.hints.pass_threshold")}
      />
    </View>
  )
}
