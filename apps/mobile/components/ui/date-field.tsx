import type { Day } from "@jawla/domain"
import { type FieldValues, useController } from "react-hook-form"
import { DatePicker } from "@/components/ui/date-picker"
import type { BoundField } from "@/components/ui/field"

interface DateFieldProps<Values extends FieldValues, Output> extends BoundField<Values, Output> {
  min?: Day
}

/** An optional date can be cleared, to null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...picker
}: DateFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <DatePicker
      {...picker}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={picker.optional ? () => field.onChange(null) : undefined}
    />
  )
}
