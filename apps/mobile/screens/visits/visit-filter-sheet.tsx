import { useTranslation } from "react-i18next"
import { BranchFilter } from "@/components/pickers/branch-filter"
import { DatePicker } from "@/components/ui/date-picker"
import { FilterSheet } from "@/components/ui/filter-sheet"
import { Switch } from "@/components/ui/switch"
import { NO_FILTERS, type VisitFilterProps } from "@/screens/visits/visit-list-params"

export function VisitFilterSheet({ params, onChange }: VisitFilterProps) {
  const { t } = useTranslation()
  const { tab, branchId, from, to } = params
  const cancelled = tab === "cancelled"
  return (
    <FilterSheet
      inUse={[branchId, from ?? to, cancelled].filter(Boolean).length}
      onClear={() => onChange({ ...NO_FILTERS, tab: cancelled ? undefined : tab })}
    >
      <BranchFilter value={branchId} onChange={(id) => onChange({ branchId: id })} />
      <DatePicker
        label={t("visits.filters.from")}
        value={from}
        onChange={(day) => onChange({ from: day, to: to && to < day ? undefined : to })}
        onClear={() => onChange({ from: undefined })}
      />
      <DatePicker
        label={t("visits.filters.to")}
        value={to}
        min={from}
        onChange={(day) => onChange({ to: day })}
        onClear={() => onChange({ to: undefined })}
      />
      <Switch
        label={t("visits.filters.cancelled")}
        value={cancelled}
        onChange={(on) => onChange({ tab: on ? "cancelled" : undefined })}
      />
    </FilterSheet>
  )
}
