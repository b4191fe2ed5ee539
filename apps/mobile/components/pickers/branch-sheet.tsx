import type { Branch } from "@jawla/domain"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/empty-state"
import { SelectSheet } from "@/components/ui/select-sheet"
import { useFormat } from "@/context/format"
import { useBranchChoices } from "@/hooks/use-directory"
import { useKeepLabel } from "@/hooks/use-labels"

interface BranchSheetProps {
  open: boolean
  title: string
  selectedIds: readonly (string | null | undefined)[]
  multiple?: boolean
  onSelect: (branch: Branch) => void
  onClose: () => void
}

export function BranchSheet({ onSelect, onClose, ...sheet }: BranchSheetProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const [q, setQ] = useState("")
  const list = useBranchChoices({ q, locale: format.locale })
  const keepLabel = useKeepLabel("branches")
  return (
    <SelectSheet
      {...sheet}
      list={list}
      search={{ value: q, onChange: setQ }}
      describe={(branch) => ({
        title: format.localized(branch, "name"),
        facts: format.facts(branch.code, branch.city),
      })}
      empty={<EmptyState icon="map-pin" title={t("branches.picker.empty")} />}
      onSelect={(branch) => {
        keepLabel(branch)
        onSelect(branch)
      }}
      onClose={() => {
        setQ("")
        onClose()
      }}
    />
  )
}
