import { OPEN_VISIT_STATUSES, type Visit } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { PreviewSection } from "@/components/manage/preview-section"
import { VisitRow } from "@/components/visits/visit-row"
import { useProfile } from "@/context/session"
import { useStack } from "@/hooks/use-stack"
import { useVisits } from "@/hooks/use-visits"
import type { Synced } from "@/services/sync/views/types"

export function BranchVisits({ branchId }: { branchId: string }) {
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
    <>
      {planned.items.length > 0 && (
        <PreviewSection
          title={t("branches.planned")}
          list={planned}
          renderRow={renderRow}
          empty={t("visits.empty.open")}
          onSeeAll={() => stack.navigate("Visits", { tab: "open", branchId })}
        />
      )}
      <PreviewSection
        title={t(ownOnly ? "branches.history.ownTitle" : "branches.history.title")}
        list={history}
        renderRow={renderRow}
        empty={t("branches.history.empty")}
        onSeeAll={() => stack.navigate("Visits", { tab: "completed", branchId })}
      />
    </>
  )
}
