import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { describeUnsent } from "@/components/sync/describe-unsent"
import { SyncFailure } from "@/components/sync/sync-failure"
import { SyncMark } from "@/components/sync/sync-mark"
import { Badge } from "@/components/ui/badge"
import { Button } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list-row"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useStack } from "@/hooks/use-stack"
import type { QueueRow } from "@/services/sync/views/types"

const SUBJECTS = {
  visit: { icon: "clipboard", route: "Visit" },
  action_item: { icon: "flag", route: "ActionItem" },
  request: { icon: "tool", route: "Request" },
} as const

interface QueueEntryProps {
  row: QueueRow
}

export function QueueEntry({ row }: QueueEntryProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const stack = useStack()
  const { icon, route } = SUBJECTS[row.type]
  const open = () => stack.navigate(route, { id: row.id })
  const branch = row.branch && format.localized(row.branch, "name")
  const title = row.type === "visit" && branch ? t("sync.queue.visitTo", { branch }) : row.title
  const uploads = t("sync.queue.photos", { sent: row.photos.sent, count: row.photos.total })

  return (
    <>
      <ListRow
        ruled={false}
        icon={icon}
        title={title || t(`sync.queue.types.${row.type}`)}
        facts={format.facts(row.type !== "visit" && branch, ...describeUnsent(t, row))}
        onPress={open}
      >
        {row.state === "sending" ? (
          <Badge tone="info" icon="refresh-cw" label={t("sync.queue.sending")} />
        ) : (
          <SyncMark state={row.state === "failed" ? "failed" : "pending"} />
        )}
        {row.photos.total > 0 && (
          <>
            <Text variant="caption" tone="muted" className="ms-auto">
              {uploads}
            </Text>
            <ProgressBar
              label={uploads}
              value={row.photos.sent}
              max={row.photos.total}
              className="my-1 w-full"
            />
          </>
        )}
      </ListRow>
      {row.failure && (
        <SyncFailure id={row.id} className="mx-4 mb-4">
          <Button size="sm" variant="ghost" label={t("sync.queue.open")} onPress={open} />
        </SyncFailure>
      )}
      <View className="mx-4 border-b border-border" />
    </>
  )
}
