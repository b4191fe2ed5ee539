import { type Criterion, isFailure, type Verdict as Answer } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/ui/badge"

const LOOKS = {
  pass: { tone: "success", icon: "check" },
  fail: { tone: "danger", icon: "x" },
  na: { tone: "neutral" },
  none: { tone: "neutral" },
} as const

interface VerdictProps {
  criterion: Pick<Criterion, "max_rating">
  answer: Answer | undefined
  /** Without it, a rating is shown as neither good nor bad. */
  threshold?: number
}

export function Verdict({ criterion, answer, threshold }: VerdictProps) {
  const { t } = useTranslation()
  if (!answer || answer.rating === null || criterion.max_rating === null) {
    const value = answer?.value ?? "none"
    return <Badge label={t(`assessment.answers.${value}`)} {...LOOKS[value]} />
  }

  const label = t("common.partOfTotal", { part: answer.rating, total: criterion.max_rating })
  if (threshold === undefined) return <Badge label={label} />
  return (
    <Badge label={label} {...LOOKS[isFailure(criterion, answer, threshold) ? "fail" : "pass"]} />
  )
}
