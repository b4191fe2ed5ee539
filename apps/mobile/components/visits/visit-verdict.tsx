import { passes } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/ui/badge"

interface VisitVerdictProps {
  score: number | null
  threshold: number
}

/** Nothing for a null score, which neither passes nor fails. */
export function VisitVerdict({ score, threshold }: VisitVerdictProps) {
  const { t } = useTranslation()
  const passed = passes(score, threshold)
  if (passed === null) return null
  return (
    <Badge
      tone={passed ? "success" : "danger"}
      label={t(passed ? "visits.passed" : "visits.notPassed")}
    />
  )
}
