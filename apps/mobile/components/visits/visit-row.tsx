import type { Visit } from "@jawla/domain"
import { Score } from "@/components/report/score"
import { SyncMark } from "@/components/sync/sync-mark"
import { ListRow } from "@/components/ui/list-row"
import { VisitStatus } from "@/components/visits/visit-status"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import type { Synced } from "@/services/sync/views/types"

interface VisitRowProps {
  visit: Synced<Visit>
  /** Among one branch's visits, the date takes the title's place. */
  hideBranch?: boolean
  selected?: boolean
  onPress: () => void
}

export function VisitRow({ visit, hideBranch, ...row }: VisitRowProps) {
  const format = useFormat()
  const isMine = useProfile().id === visit.inspector_id
  const date = format.relativeDate(visit.completed_at ?? visit.planned_date)
  return (
    <ListRow
      {...row}
      title={hideBranch ? date : format.localized(visit.branch, "name")}
      facts={format.facts(
        !hideBranch && date,
        format.localized(visit.template, "name"),
        !isMine && visit.inspector.display_name,
      )}
      end={
        <>
          {visit.status === "completed" && (
            <Score score={visit.score} threshold={visit.template.pass_threshold} />
          )}
          {visit.score === null && <VisitStatus visit={visit} />}
        </>
      }
    >
      <SyncMark state={visit.sync_state} />
    </ListRow>
  )
}
