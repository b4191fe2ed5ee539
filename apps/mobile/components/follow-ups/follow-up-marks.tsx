import {
  type ActionItem,
  type BranchRequest,
  type Day,
  isItemOverdue,
  isRequestOverdue,
} from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { SyncMark } from "@/components/sync/sync-mark"
import { Badge } from "@/components/ui/badge"
import { useFormat } from "@/context/format"
import type { Synced } from "@/services/sync/views/types"

export type FollowUpView = Synced<ActionItem | BranchRequest>

export function isOverdue(record: FollowUpView, today: Day): boolean {
  return "type" in record ? isRequestOverdue(record, today) : isItemOverdue(record, today)
}

interface FollowUpMarksProps {
  record: FollowUpView
}

/** The badges that call for attention. Most records have none. */
export function FollowUpMarks({ record }: FollowUpMarksProps) {
  const { t } = useTranslation()
  const { today } = useFormat()
  return (
    <>
      {isOverdue(record, today) && (
        <Badge tone="danger" icon="clock" label={t("followUps.overdue")} />
      )}
      {record.priority === "high" && (
        <Badge icon="chevrons-up" label={t("followUps.highPriority")} />
      )}
      <SyncMark state={record.sync_state} />
    </>
  )
}
