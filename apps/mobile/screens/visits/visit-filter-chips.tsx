import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Chip } from "@/components/ui/chips"
import { useFormat } from "@/context/format"
import { useBranchLabel } from "@/hooks/use-labels"
import type { VisitFilterProps } from "@/screens/visits/visit-list-params"

/** The filters in force. Pressing one lifts it. */
export function VisitFilterChips({ params, onChange }: VisitFilterProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { tab, branchId, from, to } = params
  const branch = useBranchLabel(branchId)

  function describeDates() {
    if (!from) return to && t("visits.filters.until", { date: format.date(to) })
    if (!to) return t("visits.filters.since", { date: format.date(from) })
    if (from === to) return format.relativeDate(from)
    return t("visits.filters.between", { from: format.date(from), to: format.date(to) })
  }

  const dates = describeDates()
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {(tab === "cancelled" || tab === "open") && (
        <Chip
          endIcon="x"
          label={t(`visits.tabs.${tab}`)}
          onPress={() => onChange({ tab: undefined })}
        />
      )}
      {branchId ? (
        <Chip
          endIcon="x"
          label={branch ? format.localized(branch, "name") : t("visits.fields.branch")}
          onPress={() => onChange({ branchId: undefined })}
        />
      ) : null}
      {dates ? (
        <Chip
          endIcon="x"
          label={dates}
          onPress={() => onChange({ from: undefined, to: undefined })}
        />
      ) : null}
    </View>
  )
}
