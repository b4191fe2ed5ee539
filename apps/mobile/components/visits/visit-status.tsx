import { isVisitOverdue, type Visit } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/ui/badge"
import { useFormat } from "@/context/format"

const TONES = {
  scheduled: "neutral",
  in_progress: "info",
  completed: "success",
  cancelled: "neutral",
} as const

interface VisitStatusProps {
  visit: Pick<Visit, "status" | "planned_date">
}

/** One badge, and a second while the visit is overdue. */
export function VisitStatus({ visit }: VisitStatusProps) {
  const { t } = useTranslation()
  const { today } = useFormat()
  return (
    <>
      <Badge tone={TONES[visit.status]} label={t(`visits.statuses.${visit.status}`)} />
      {isVisitOverdue(visit, today) && <Badge tone="danger" label={t("visits.overdue")} />}
    </>
  )
}
