import { useState } from "react"
import { useTranslation } from "react-i18next"
import { describeUnsent } from "@/components/sync/describe-unsent"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { toast } from "@/components/ui/toast"
import { useQueueActions } from "@/hooks/use-sync"
import { errorCodeOf } from "@/services/api/app-error"
import type { QueueRow } from "@/services/sync/views/types"

interface DiscardUnsentProps {
  row: QueueRow
}

export function DiscardUnsent({ row }: DiscardUnsentProps) {
  const { t } = useTranslation()
  const queue = useQueueActions()
  const [asking, setAsking] = useState(false)
  const losses = describeUnsent(t, row).map((loss) => `– ${loss}`)

  function discard() {
    queue.discard(row.id).catch((error) => toast(t(`errors.${errorCodeOf(error)}`), "error"))
  }

  return (
    <>
      <Button
        size="sm"
        variant="ghost"
        label={t("sync.discard.action")}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        open={asking}
        title={t("sync.discard.title")}
        message={[t("sync.discard.message"), ...losses].join("\n")}
        confirmLabel={t("sync.discard.confirm")}
        onConfirm={discard}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
