import { useTranslation } from "react-i18next"
import { QueueEntry } from "@/components/sync/queue-entry"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Section } from "@/components/ui/section"
import { useOnline, useQueueActions, useQueueRows } from "@/hooks/use-sync"

export function QueueSection() {
  const { t } = useTranslation()
  const rows = useQueueRows()
  const online = useOnline()
  const queue = useQueueActions()

  if (rows.length === 0) {
    return (
      <Section title={t("sync.queue.title")}>
        <Notice tone="success" message={t("sync.queue.empty")} />
      </Section>
    )
  }
  return (
    <Section
      rows
      title={t("sync.queue.title")}
      action={
        <Button
          variant="ghost"
          size="sm"
          icon="refresh-cw"
          label={t("sync.queue.syncNow")}
          onPress={() => queue.retry()}
          className="-me-3"
        />
      }
    >
      {!online && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message={t("sync.queue.offline")}
          className="mx-4 mb-1"
        />
      )}
      {rows.map((row) => (
        <QueueEntry key={row.id} row={row} />
      ))}
    </Section>
  )
}
