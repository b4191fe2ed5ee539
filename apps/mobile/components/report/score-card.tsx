import { scoreChange } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ResultBadge, scoreTone } from "@/components/report/score"
import { SyncMark } from "@/components/sync/sync-mark"
import { ChangeMark } from "@/components/ui/change-mark"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useSyncState } from "@/hooks/use-sync"
import type { VisitView } from "@/services/sync/views/types"

interface ScoreCardProps {
  visit: VisitView
  score: number | null
}

/** The score against the threshold, and against the visit before. */
export function ScoreCard({ visit, score }: ScoreCardProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const syncState = useSyncState(visit.id)
  // An inspector sees only their own visits, so the one before may not be the branch's last.
  const inspects = useProfile().role === "inspector"
  const { previous } = visit
  const threshold = visit.template.pass_threshold

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View
          role="group"
          aria-label={t("report.score")}
          className="shrink flex-row flex-wrap items-center gap-x-3"
        >
          <Text variant="display">{format.score(score)}</Text>
          <ResultBadge score={score} threshold={threshold} />
        </View>
        {visit.status === "completed" && <SyncMark state={syncState} showSynced={inspects} />}
      </View>
      <ProgressBar
        label={t("report.score")}
        value={score ?? 0}
        mark={threshold}
        tone={scoreTone(score, threshold)}
        className="h-2"
      />
      {/* The two spacers keep the label beneath the bar's tick, wherever that is. */}
      <View className="flex-row">
        <View style={{ flexGrow: threshold }} />
        <Text variant="caption" tone="muted" className="shrink">
          {t("report.threshold", { threshold })}
        </Text>
        <View style={{ flexGrow: 100 - threshold }} />
      </View>
      {score === null && (
        <Text variant="small" tone="muted">
          {t("report.noScore")}
        </Text>
      )}
      {previous && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ChangeMark change={scoreChange(score, previous.score)} />
          <Text variant="small" tone="muted" className="shrink">
            {t(inspects ? "report.ownPrevious" : "report.previous", {
              score: format.score(previous.score),
              date: format.date(previous.completed_at),
            })}
          </Text>
        </View>
      )}
    </View>
  )
}
