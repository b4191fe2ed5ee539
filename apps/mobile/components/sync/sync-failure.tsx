import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { DiscardUnsent } from "@/components/sync/discard-unsent"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { useQueueActions, useQueueRow, useSyncState } from "@/hooks/use-sync"

interface SyncFailureProps {
  /** A visit's, an action item's or a request's. */
  id: string
  /** One more small button. */
  children?: ReactNode
  className?: string
}

/** Why a record has not reached the server and what to do about it; nothing unless it has failed. */
export function SyncFailure(props: SyncFailureProps) {
  // A row is rebuilt on every answer, which is too much to pay while nothing has failed.
  return useSyncState(props.id) === "failed" && <FailureNotice {...props} />
}

function FailureNotice({ id, children, className }: SyncFailureProps) {
  const { t } = useTranslation()
  const row = useQueueRow(id)
  const queue = useQueueActions()
  if (!row?.failure) return null

  const { code, remedy } = row.failure
  return (
    <Notice
      tone="danger"
      message={[t(`errors.${code}`), t(`sync.remedies.${remedy}`)].join("\n")}
      className={className}
    >
      <DiscardUnsent row={row} />
      {children}
      <Button size="sm" label={t("common.retry")} onPress={() => queue.retry(id)} />
    </Notice>
  )
}
