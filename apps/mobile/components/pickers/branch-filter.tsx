import { useTranslation } from "react-i18next"
import { BranchPicker } from "@/components/pickers/branch-picker"

interface BranchFilterProps {
  value: string | undefined
  onChange: (branchId: string | undefined) => void
}

export function BranchFilter({ value, onChange }: BranchFilterProps) {
  const { t } = useTranslation()
  return (
    <BranchPicker
      label={t("branches.one")}
      placeholder={t("branches.picker.all")}
      value={value}
      onChange={(branch) => onChange(branch.id)}
      onClear={() => onChange(undefined)}
    />
  )
}
