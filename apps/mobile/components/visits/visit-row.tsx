import { passes, type Visit } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { SyncMark } from "@/components/sync/sync-mark"
import { Badge } from "@/components/ui/badge"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { VisitStatus } from "@/components/visits/visit-status"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import type { Synced } from "@/services/sync/views/types"

interface VisitRowProps {
  visit: Synced<Visit>
  selected?: boolean
  onPress: () => void
}

export function VisitRow({ visit, ...row }: VisitRowProps) {
  const format = useFormat()
  const isMine = useProfile().id === visit.inspector_id
  return (
    <ListRow
      {...row}
      title={format.localized(visit.branch, "name")}
      facts={format.facts(
        format.relativeDate(visit.completed_at ?? visit.planned_date),
        format.localized(visit.template, "name"),
        !isMine && visit.inspector.display_name,
      )}
      end={visit.status === "completed" ? <Result visit={visit} /> : <VisitStatus visit={visit} />}
    >
      <SyncMark state={visit.sync_state} />
    </ListRow>
  )
}

function Result({ visit }: { visit: Visit }) {
  const { t } = useTranslation()
  const format = useFormat()
  const passed = passes(visit.score, visit.template.pass_threshold)
  return (
    <>
      <Text className="font-semibold">{format.score(visit.score)}</Text>
      {passed === null ? (
        <VisitStatus visit={visit} />
      ) : (
        <Badge
          tone={passed ? "success" : "danger"}
          label={t(passed ? "visits.passed" : "visits.notPassed")}
        />
      )}
    </>
  )
}
