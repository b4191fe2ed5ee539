import { useEffect } from "react"
import { type FieldValues, useFormState } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, Platform, View } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import type { DraftForm } from "@/hooks/use-draft-form"

export interface FormSubmitProps<Values extends FieldValues, Output> {
  form: DraftForm<Values, Output>
  submitLabel: string
  /** Saves, then leaves the form if it should. Let it reject: the form shows why. */
  onSubmit: (values: Output) => Promise<unknown>
}

/** A form's main button, beneath the reason that its last save failed. */
export function FormSubmit<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
}: FormSubmitProps<Values, Output>) {
  const { t } = useTranslation()
  const { errors, isSubmitting } = useFormState({ control: form.control })
  const failure = errors.root?.message
  // The field at fault may have scrolled out of view.
  const hasFaults = !failure && Object.keys(errors).length > 0
  const refusal = hasFaults ? t("validation.seeFields") : failure

  // iOS has no live regions, so VoiceOver would take a refused save for a press that did nothing.
  useEffect(() => {
    if (refusal && !isSubmitting && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(refusal)
    }
  }, [refusal, isSubmitting])

  return (
    <View className="w-full gap-3">
      {failure ? <Notice tone="danger" message={failure} /> : null}
      {hasFaults && (
        <Text variant="small" tone="danger" className="text-center">
          {refusal}
        </Text>
      )}
      <Button
        size="lg"
        label={submitLabel}
        busy={isSubmitting}
        onPress={() => form.submit(onSubmit)}
      />
    </View>
  )
}
