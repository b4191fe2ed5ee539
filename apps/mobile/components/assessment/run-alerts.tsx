import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { SyncFailure } from "@/components/sync/sync-failure"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { useSaveState } from "@/hooks/use-answers"
import { useRun } from "@/hooks/use-run"
import { useQueueRow, useSyncState } from "@/hooks/use-sync"
import { haptics } from "@/lib/haptics"

const EDGE_TO_EDGE = "rounded-none px-4"

/** Stays in view wherever the list is scrolled, since the work is at risk until it goes. */
export function RunAlerts() {
  const { t } = useTranslation()
  const { visitId } = useRun()
  const { state, retry } = useSaveState()
  const unsaved = state === "failed"
  const unsent = useSyncState(visitId) === "failed"

  useEffect(() => {
    if (unsaved) haptics.error()
  }, [unsaved])

  if (!unsaved && !unsent) return null
  return (
    <ScrollView className="max-h-[40%] shrink-0 grow-0">
      {unsaved ? (
        <Notice tone="danger" message={t("assessment.saveFailed")} className={EDGE_TO_EDGE}>
          <Button size="sm" label={t("common.retry")} onPress={retry} />
        </Notice>
      ) : (
        <Refusal visitId={visitId} />
      )}
    </ScrollView>
  )
}

/** A weak signal mends itself, so it is left to the header's pill and takes no room from the work. */
function Refusal({ visitId }: { visitId: string }) {
  const remedy = useQueueRow(visitId)?.failure?.remedy
  return remedy !== "retry" && <SyncFailure id={visitId} className={EDGE_TO_EDGE} />
}
