import { type FieldValues, useController } from "react-hook-form"
import type { BoundField } from "@/components/ui/field"
import { Switch } from "@/components/ui/switch"

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: BoundField<Values, Output>) {
  const { field } = useController({ control, name })
  return <Switch {...labels} value={field.value} onChange={field.onChange} />
}
