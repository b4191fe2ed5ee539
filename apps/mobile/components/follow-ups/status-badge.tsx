import type { ActionItemStatus, RequestStatus } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/ui/badge"

export type FollowUpStatus = ActionItemStatus | RequestStatus

const LOOKS = {
  open: { tone: "neutral" },
  in_progress: { tone: "info" },
  reopened: { tone: "warning" },
  done: { tone: "success" },
  resolved: { tone: "success" },
  verified: { tone: "success", icon: "check" },
  closed: { tone: "neutral", icon: "check" },
} as const

interface StatusBadgeProps {
  status: FollowUpStatus
}

export function StatusBadge({ status }: StatusBadgeProps) {
  const { t } = useTranslation()
  return <Badge label={t(`followUps.statuses.${status}`)} {...LOOKS[status]} />
}
