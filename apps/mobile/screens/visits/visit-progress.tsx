import { isAnswered } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useVisitAnswers } from "@/hooks/use-answers"

interface VisitProgressProps {
  visitId: string
  total: number
}

export function VisitProgress({ visitId, total }: VisitProgressProps) {
  const { t } = useTranslation()
  const part = Object.values(useVisitAnswers(visitId)).filter(isAnswered).length
  const label = t("visits.answered", { part, total })
  return (
    <View className="gap-2">
      <ProgressBar label={label} value={part} max={total} />
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  )
}
