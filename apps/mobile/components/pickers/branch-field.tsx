import type { BranchLabel } from "@jawla/domain"
import { type FieldValues, useController } from "react-hook-form"
import { BranchPicker } from "@/components/pickers/branch-picker"
import type { BoundField } from "@/components/ui/field"

interface BranchFieldProps<Values extends FieldValues, Output> extends BoundField<Values, Output> {
  known?: BranchLabel | null
}

export function BranchField<Values extends FieldValues, Output>({
  control,
  name,
  ...picker
}: BranchFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <BranchPicker
      {...picker}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(branch) => field.onChange(branch.id)}
      onClear={picker.optional ? () => field.onChange(null) : undefined}
    />
  )
}
