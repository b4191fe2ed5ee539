import { passes } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Badge } from "@/components/ui/badge"
import { ChangeMark } from "@/components/ui/change-mark"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"

interface ScoreProps {
  score: number | null
  threshold?: number
  change?: number | null
}

/** For the end of a list's row. */
export function Score({ score, threshold, change }: ScoreProps) {
  const format = useFormat()
  return (
    <View className="items-end gap-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        {change !== undefined && <ChangeMark change={change} />}
        <Text className="font-semibold">{format.score(score)}</Text>
      </View>
      {threshold !== undefined && <ResultBadge score={score} threshold={threshold} />}
    </View>
  )
}

export function scoreTone(score: number | null, threshold: number) {
  const passed = passes(score, threshold)
  if (passed === null) return "neutral"
  return passed ? "success" : "danger"
}

interface ResultBadgeProps {
  score: number | null
  threshold: number
}

export function ResultBadge({ score, threshold }: ResultBadgeProps) {
  const { t } = useTranslation()
  const tone = scoreTone(score, threshold)
  if (tone === "neutral") return null
  return <Badge tone={tone} label={t(tone === "success" ? "visits.passed" : "visits.notPassed")} />
}
