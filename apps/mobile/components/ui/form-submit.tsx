import { type FieldValues, useFormState } from "react-hook-form"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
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
  const { errors, isSubmitting } = useFormState({ control: form.control })
  const failure = errors.root?.message
  return (
    <View className="w-full gap-3">
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button
        size="lg"
        label={submitLabel}
        busy={isSubmitting}
        onPress={() => form.submit(onSubmit)}
      />
    </View>
  )
}
