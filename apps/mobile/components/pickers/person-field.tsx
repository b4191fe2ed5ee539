import type { PersonLabel } from "@jawla/domain"
import { useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { type PeopleScope, PersonSheet } from "@/components/pickers/person-sheet"
import type { BoundField } from "@/components/ui/field"
import { PickerField } from "@/components/ui/picker-field"
import { usePersonLabel } from "@/hooks/use-labels"

interface PersonFieldProps<Values extends FieldValues, Output>
  extends BoundField<Values, Output>, PeopleScope {
  /** A label already at hand, which names the value offline. */
  known?: PersonLabel | null
  placeholder?: string
}

export function PersonField<Values extends FieldValues, Output>({
  control,
  name,
  role,
  branchId,
  known,
  ...labels
}: PersonFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const [open, setOpen] = useState(false)
  const person = usePersonLabel(field.value, known)
  return (
    <>
      <PickerField
        {...labels}
        value={person?.display_name}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
        onClear={labels.optional ? () => field.onChange(null) : undefined}
      />
      <PersonSheet
        open={open}
        title={labels.label}
        role={role}
        branchId={branchId}
        selectedId={field.value}
        onSelect={(picked) => field.onChange(picked.id)}
        onClose={() => setOpen(false)}
      />
    </>
  )
}
