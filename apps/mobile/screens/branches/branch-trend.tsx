import { type Branch, scoreChange } from "@jawla/domain"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SectionState } from "@/components/manage/section-state"
import { ChangeMark } from "@/components/ui/change-mark"
import { Chips } from "@/components/ui/chips"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useBranchTrend } from "@/hooks/use-branches"
import { TrendChart } from "@/screens/branches/trend-chart"

const RECENT_VISITS = 12

export function BranchTrend({ branch }: { branch: Branch }) {
  const { t } = useTranslation()
  const format = useFormat()
  const ownOnly = useProfile().role === "inspector"
  const trend = useBranchTrend(branch.id)
  const [showsAll, setShowsAll] = useState(false)
  const points = trend.data?.items ?? []
  const title = t(ownOnly ? "branches.trend.ownTitle" : "branches.trend.title")

  return (
    <Section
      title={title}
      action={
        points.length > RECENT_VISITS && (
          <Chips
            label={t("branches.trend.range")}
            options={[
              { value: false, label: t("branches.trend.latest", { number: RECENT_VISITS }) },
              { value: true, label: t("branches.trend.all", { number: points.length }) },
            ]}
            value={showsAll}
            onChange={setShowsAll}
            className="shrink"
          />
        )
      }
    >
      {branch.latest_score !== null && (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="display">{format.score(branch.latest_score)}</Text>
          <View className="shrink items-start">
            <Text variant="caption" tone="muted">
              {t(ownOnly ? "branches.ownLatestScore" : "branches.latestScore")}
            </Text>
            <ChangeMark change={scoreChange(branch.latest_score, branch.previous_score)} />
          </View>
        </View>
      )}
      {points.length > 0 ? (
        <TrendChart label={title} points={showsAll ? points : points.slice(-RECENT_VISITS)} />
      ) : (
        <SectionState state={trend} empty={t("branches.trend.empty")} />
      )}
    </Section>
  )
}
