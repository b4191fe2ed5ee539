import { useTranslation } from "react-i18next"
import { FollowUpMarks, type FollowUpView } from "@/components/follow-ups/follow-up-marks"
import { StatusBadge } from "@/components/follow-ups/status-badge"
import { ListRow } from "@/components/ui/list-row"
import { useFormat } from "@/context/format"

export interface RowOptions {
  selected?: boolean
  /** For a list within one branch or visit. */
  hideBranch?: boolean
  /** For a list of one person's work. */
  hideAssignee?: boolean
  onPress: () => void
}

interface FollowUpRowProps extends RowOptions {
  record: FollowUpView
  /** Leads the line of facts. */
  kind?: string
}

export function FollowUpRow({ record, kind, hideBranch, hideAssignee, ...row }: FollowUpRowProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { due_date } = record
  return (
    <ListRow
      {...row}
      title={record.title}
      facts={format.facts(
        kind,
        due_date === format.today
          ? t("followUps.dueToday")
          : due_date && t("followUps.due", { date: format.date(due_date) }),
        !hideBranch && format.localized(record.branch, "name"),
        !hideAssignee && (record.assignee?.display_name ?? t("followUps.unassigned")),
      )}
      end={<StatusBadge status={record.status} />}
    >
      <FollowUpMarks record={record} />
    </ListRow>
  )
}
