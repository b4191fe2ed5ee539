import { OPEN_VISIT_STATUSES, type Visit } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { PreviewSection } from "@/components/manage/preview-section"
import { Button } from "@/components/ui/button"
import { Column, Columns } from "@/components/ui/columns"
import { VisitRow } from "@/components/visits/visit-row"
import { useProfile } from "@/context/session"
import { useStack } from "@/hooks/use-stack"
import { useVisits } from "@/hooks/use-visits"
import type { Synced } from "@/services/sync/views/types"

interface BranchVisitsProps {
  branchId: string
  maySchedule: boolean
}

export function BranchVisits({ branchId, maySchedule }: BranchVisitsProps) {
  const { t } = useTranslation()
  const stack = useStack()
  const ownOnly = useProfile().role === "inspector"
  const planned = useVisits({ branch_id: branchId, status: OPEN_VISIT_STATUSES })
  const history = useVisits({ branch_id: branchId, status: ["completed"] })

  const renderRow = (visit: Synced<Visit>) => (
    <VisitRow
      key={visit.id}
      hideBranch
      visit={visit}
      onPress={() => stack.navigate("Visit", { id: visit.id })}
    />
  )

  return (
    // These rows are short, so their columns fit even in the pane beside the list.
    <Columns className="gap-x-8">
      <Column className="basis-60 gap-3">
        <PreviewSection
          title={t("branches.planned")}
          list={planned}
          renderRow={renderRow}
          empty={t("branches.nonePlanned")}
          onSeeAll={() => stack.navigate("Visits", { tab: "open", branchId })}
        />
        {maySchedule && (
          <Button
            variant="secondary"
            icon="calendar"
            label={t("visits.schedule.action")}
            onPress={() => stack.navigate("VisitForm", { branchId })}
          />
        )}
      </Column>
      <Column className="basis-60">
        <PreviewSection
          title={t(ownOnly ? "branches.history.ownTitle" : "branches.history.title")}
          list={history}
          renderRow={renderRow}
          empty={t("branches.history.empty")}
          onSeeAll={() => stack.navigate("Visits", { tab: "completed", branchId })}
        />
      </Column>
    </Columns>
  )
}
