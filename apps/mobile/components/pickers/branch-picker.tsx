import type { Branch, BranchLabel } from "@jawla/domain"
import { useState } from "react"
import { BranchSheet } from "@/components/pickers/branch-sheet"
import type { FieldLabels } from "@/components/ui/field"
import { PickerField } from "@/components/ui/picker-field"
import { useFormat } from "@/context/format"
import { useBranchLabel } from "@/hooks/use-labels"

interface BranchPickerProps extends FieldLabels {
  value: string | null | undefined
  /** A label already at hand, which names the value offline. */
  known?: BranchLabel | null
  placeholder?: string
  error?: string
  onChange: (branch: Branch) => void
  onClear?: () => void
}

export function BranchPicker({ value, known, onChange, ...field }: BranchPickerProps) {
  const format = useFormat()
  const [open, setOpen] = useState(false)
  const branch = useBranchLabel(value, known)
  return (
    <>
      <PickerField
        {...field}
        value={branch && format.localized(branch, "name")}
        onPress={() => setOpen(true)}
      />
      <BranchSheet
        open={open}
        title={field.label}
        selectedIds={[value]}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  )
}
