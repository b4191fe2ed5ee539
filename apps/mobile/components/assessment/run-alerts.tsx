import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { SyncFailure } from "@/components/sync/sync-failure"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { useSaveState } from "@/hooks/use-answers"
import { useRun } from "@/hooks/use-run"
import { useSyncState } from "@/hooks/use-sync"
import { haptics } from "@/lib/haptics"

/** Stays in view wherever the list is scrolled, since work is at risk until it goes. */
export function SaveFailure() {
  const { t } = useTranslation()
  const { state, retry } = useSaveState()
  const failed = state === "failed"

  useEffect(() => {
    if (failed) haptics.error()
  }, [failed])

  if (!failed) return null
  return (
    <ScrollView className="max-h-[40%] shrink-0 grow-0">
      <Notice tone="danger" message={t("assessment.saveFailed")} className="rounded-none px-4">
        <Button size="sm" label={t("common.retry")} onPress={retry} />
      </Notice>
    </ScrollView>
  )
}

/** Why the server has not taken the visit. Its queue is read only once there is a failure in it. */
export function SendFailure() {
  const { visitId } = useRun()
  return useSyncState(visitId) === "failed" && <SyncFailure id={visitId} className="mx-4 mt-3" />
}
