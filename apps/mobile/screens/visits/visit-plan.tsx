import {
  canConductVisit,
  OPEN_VISIT_STATUSES,
  type TemplateDetail,
  visitAbilities,
} from "@jawla/domain"
import { useIsFocused } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { ConnectionNotice } from "@/components/manage/connection-notice"
import { RecordHeading } from "@/components/manage/record-heading"
import { ServerAction } from "@/components/manage/server-action"
import { SyncFailure } from "@/components/sync/sync-failure"
import { SyncMark } from "@/components/sync/sync-mark"
import { Column, Columns } from "@/components/ui/columns"
import { Footer } from "@/components/ui/footer"
import { ScrollBody } from "@/components/ui/scroll-body"
import { VisitStatus } from "@/components/visits/visit-status"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useChangeVisit } from "@/hooks/use-schedule"
import { useSyncState } from "@/hooks/use-sync"
import { ConductFooter } from "@/screens/visits/conduct-footer"
import { VisitBriefing } from "@/screens/visits/visit-briefing"
import { VisitFacts } from "@/screens/visits/visit-facts"
import { VisitProgress } from "@/screens/visits/visit-progress"
import type { VisitView } from "@/services/sync/views/types"

interface VisitPlanProps {
  visit: VisitView
  template: TemplateDetail
  onRefresh: () => unknown
}

/** A visit that has no report yet: scheduled, in progress or cancelled. */
export function VisitPlan({ visit, template, onRefresh }: VisitPlanProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const profile = useProfile()
  const syncState = useSyncState(visit.id)
  const change = useChangeVisit()
  // This screen stays mounted beneath the runner, where it must not count again on every tap.
  const showsProgress = useIsFocused() && visit.status === "in_progress"
  const may = visitAbilities(profile, visit)
  const conducts = canConductVisit(profile, visit) && OPEN_VISIT_STATUSES.includes(visit.status)

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        {syncState === "failed" && <SyncFailure id={visit.id} />}
        {may.editNotes && <ConnectionNotice />}
        <RecordHeading
          title={format.localized(visit.branch, "name")}
          facts={format.facts(visit.branch.code, visit.branch.city)}
        >
          <VisitStatus visit={visit} />
          <SyncMark state={syncState} showSynced={conducts && visit.status === "in_progress"} />
        </RecordHeading>
        {showsProgress && <VisitProgress visitId={visit.id} total={template.criterion_count} />}
        <Columns>
          <Column>
            <VisitFacts visit={visit} />
            {may.cancel && (
              <ServerAction
                variant="outline"
                icon="x-circle"
                label={t("visits.cancel.action")}
                confirm={{
                  title: t("visits.cancel.title"),
                  message: t("visits.cancel.message"),
                  confirmLabel: t("visits.cancel.action"),
                  cancelLabel: t("visits.cancel.keep"),
                }}
                run={() => change({ id: visit.id, status: "cancelled" })}
                done={t("visits.cancel.done")}
              />
            )}
          </Column>
          <Column>
            <VisitBriefing visit={visit} template={template} />
          </Column>
        </Columns>
      </ScrollBody>
      {conducts && <ConductFooter visit={visit} />}
      {may.restore && (
        <Footer>
          <ServerAction
            size="lg"
            icon="rotate-ccw"
            label={t("visits.restore.action")}
            run={() => change({ id: visit.id, status: "scheduled" })}
            done={t("visits.restore.done")}
            className="grow"
          />
        </Footer>
      )}
    </>
  )
}
