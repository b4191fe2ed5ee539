import type { TemplateDetail } from "@jawla/domain"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LateWork } from "@/components/report/late-work"
import { ScoreCard } from "@/components/report/score-card"
import { SectionScores } from "@/components/report/section-scores"
import { SyncFailure } from "@/components/sync/sync-failure"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { Results } from "@/services/assessment/results"
import type { VisitView } from "@/services/sync/views/types"

interface OverviewProps {
  visit: VisitView
  template: TemplateDetail
  results: Results
  details?: ReactNode
  onOpenSection: (sectionId: string) => void
}

/** The visit at a glance: the head of the report on a phone, and its first column on a tablet. */
export function Overview({ visit, template, results, details, onOpenSection }: OverviewProps) {
  const { t } = useTranslation()
  return (
    <View className="gap-5 px-4 pt-2">
      <SyncFailure id={visit.id} />
      <LateWork visitId={visit.id} template={template} />
      <ScoreCard visit={visit} score={results.score} />
      {/* In pairs, so that large text wraps them two by two. */}
      <View className="flex-row flex-wrap gap-y-2 border-y border-border py-3">
        <View className="grow flex-row justify-around">
          <Count label={t("report.counts.failed")} value={results.failures.length} alarming />
          <Count label={t("report.counts.notApplicable")} value={results.notApplicable} />
        </View>
        <View className="grow flex-row justify-around">
          <Count label={t("report.counts.photos")} value={results.photos} />
          <Count label={t("report.counts.items")} value={visit.action_items.length} />
        </View>
      </View>
      <SectionScores
        sections={results.sections}
        threshold={template.pass_threshold}
        onOpen={onOpenSection}
      />
      {details}
    </View>
  )
}

interface CountProps {
  label: string
  value: number
  /** Red unless it is zero. */
  alarming?: boolean
}

function Count({ label, value, alarming }: CountProps) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View
      accessible
      role="group"
      aria-label={t("common.labelledValue", { label, value })}
      className="min-w-16 items-center px-1.5"
    >
      <Text variant="title" tone={alarming && value > 0 ? "danger" : "default"}>
        {format.number(value)}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  )
}
