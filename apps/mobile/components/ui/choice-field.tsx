import { type FieldValues, useController } from "react-hook-form"
import { type Choice, Chips } from "@/components/ui/chips"
import { type BoundField, Field } from "@/components/ui/field"
import { SegmentedControl } from "@/components/ui/segmented-control"

interface ChoiceFieldProps<Values extends FieldValues, Output> extends BoundField<Values, Output> {
  options: readonly Choice<string | number>[]
  /** For more, or longer, options than fit one row of segments. */
  chips?: boolean
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  chips,
  ...labels
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const Choices = chips ? Chips : SegmentedControl
  return (
    <Field {...labels} error={fieldState.error?.message}>
      <Choices
        label={labels.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  )
}
