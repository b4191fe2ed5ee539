import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { CriteriaList } from "@/components/assessment/criteria-list"
import { EvidencePane } from "@/components/assessment/evidence-pane"
import { IndexPane } from "@/components/assessment/index-hosts"
import { RunAlerts } from "@/components/assessment/run-alerts"
import { RunFooter } from "@/components/assessment/run-footer"
import { RunStatus } from "@/components/assessment/run-status"
import { type OpenVisit, VisitUnderWay } from "@/components/assessment/visit-under-way"
import { AppHeader } from "@/components/shell/app-header"
import { useFormat } from "@/context/format"
import { useOpeningBookmark } from "@/hooks/use-bookmark"
import { useMeasuredWidth } from "@/hooks/use-measured-width"
import { RunContext, useNewRun, usePlace } from "@/hooks/use-run"
import { useWidthClass } from "@/hooks/use-width-class"
import { cn } from "@/lib/cn"
import type { ScreenProps } from "@/lib/routes"
import { indexHistory } from "@/services/assessment/history"
import type { Bookmark } from "@/services/assessment/walk"

export function RunnerScreen({ route }: ScreenProps<"Runner">) {
  const { t } = useTranslation()
  const { id } = route.params
  return (
    <VisitUnderWay key={id} id={id} title={t("assessment.title")}>
      {(open) => <ResumedRunner {...open} />}
    </VisitUnderWay>
  )
}

function ResumedRunner({ visit, template }: OpenVisit) {
  const start = useOpeningBookmark(visit.id)
  return start && <Runner visit={visit} template={template} start={start} />
}

/** One tree for all three layouts, so that turning the device remounts none of the criteria. */
function Runner({ visit, template, start }: OpenVisit & { start: Bookmark }) {
  const run = useNewRun(visit.id, template, start)
  const widthClass = useWidthClass()
  const { width, onLayout } = useMeasuredWidth()
  const historyOf = indexHistory(visit)
  const onPhone = widthClass === "compact"
  const withEvidence = widthClass === "expanded"

  return (
    <RunContext value={run}>
      <RunnerHeader visit={visit} template={template} />
      {onPhone && <RunStatus />}
      <View className={cn("flex-1 flex-row border-border", !onPhone && "border-t")}>
        {!onPhone && <IndexPane notes={visit.notes} />}
        <View className="flex-1" onLayout={onLayout}>
          <RunAlerts />
          <CriteriaList historyOf={historyOf} width={width} besidePane={withEvidence} />
          <RunFooter notes={visit.notes} withIndex={onPhone} />
        </View>
        {withEvidence && <EvidencePane historyOf={historyOf} />}
      </View>
    </RunContext>
  )
}

/** Names the section at all times, since a checklist may ask the same thing of several rooms. */
function RunnerHeader({ visit, template }: OpenVisit) {
  const format = useFormat()
  const section = usePlace((place) => template.sections[place.section])
  return (
    <AppHeader
      title={section ? format.localized(section, "title") : ""}
      subtitle={format.localized(visit.branch, "name")}
    />
  )
}
