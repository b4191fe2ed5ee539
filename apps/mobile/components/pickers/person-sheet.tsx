import type { Person, Role } from "@jawla/domain"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/empty-state"
import { SelectSheet } from "@/components/ui/select-sheet"
import { useFormat } from "@/context/format"
import { useBranchPeopleFirst } from "@/hooks/use-branch-people"
import { useKeepLabel } from "@/hooks/use-labels"

export interface PeopleScope {
  role?: Role
  /** This branch's people are listed first. */
  branchId?: string | null
}

interface PersonSheetProps extends PeopleScope {
  open: boolean
  title: string
  selectedId: string | null | undefined
  onSelect: (person: Person) => void
  onClose: () => void
}

export function PersonSheet({
  role,
  branchId,
  selectedId,
  onSelect,
  onClose,
  ...sheet
}: PersonSheetProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const [q, setQ] = useState("")
  const list = useBranchPeopleFirst(branchId, { q, role, locale: format.locale })
  const keepLabel = useKeepLabel("users")
  return (
    <SelectSheet
      {...sheet}
      list={list}
      selectedIds={[selectedId]}
      search={{ value: q, onChange: setQ }}
      describe={(person) => ({
        title: person.display_name,
        facts: format.facts(
          t(`common.roles.${person.role}`),
          branchId && person.branch_ids.includes(branchId) && t("users.picker.atThisBranch"),
        ),
      })}
      empty={
        <EmptyState
          icon="users"
          title={t("users.picker.empty.title")}
          message={t("users.picker.empty.message")}
        />
      }
      onSelect={(person) => {
        keepLabel(person)
        onSelect(person)
      }}
      onClose={() => {
        setQ("")
        onClose()
      }}
    />
  )
}
