import { useTranslation } from "react-i18next"
import { Badge } from "@/components/ui/badge"
import type { SyncState } from "@/services/sync/views/types"

const LOOKS = {
  synced: { tone: "success", icon: "check" },
  pending: { tone: "warning", icon: "upload-cloud" },
  failed: { tone: "danger", icon: "alert-circle" },
} as const

interface SyncMarkProps {
  state: SyncState
  /** A row says nothing when all is well; a record's own screen may. */
  showSynced?: boolean
}

export function SyncMark({ state, showSynced }: SyncMarkProps) {
  const { t } = useTranslation()
  if (state === "synced" && !showSynced) return null
  return <Badge label={t(`sync.states.${state}`)} {...LOOKS[state]} />
}
