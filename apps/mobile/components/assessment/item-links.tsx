import { type ActionItem, isItemOverdue } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { StatusBadge } from "@/components/follow-ups/status-badge"
import { SyncMark } from "@/components/sync/sync-mark"
import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useStack } from "@/hooks/use-stack"
import type { Synced } from "@/services/sync/views/types"

interface ItemLinksProps {
  items: Synced<ActionItem>[]
  /** Said above each title. */
  caption?: string
}

/** A criterion's action items, small enough to sit inside it. */
export function ItemLinks({ items, caption }: ItemLinksProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const stack = useStack()
  return items.map((item) => (
    <Pressable
      key={item.id}
      role="button"
      onPress={() => stack.navigate("ActionItem", { id: item.id })}
      className="min-h-12 flex-row items-center gap-2.5 rounded-control border border-border px-3 py-2 active:bg-muted"
    >
      <Icon name="flag" size="sm" tone="muted" />
      <View className="flex-1">
        {caption ? (
          <Text variant="caption" tone="warning" className="font-medium">
            {caption}
          </Text>
        ) : null}
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {format.facts(
            t("followUps.due", { date: format.date(item.due_date) }),
            item.assignee.display_name,
          )}
        </Text>
      </View>
      <View className="max-w-[45%] items-end gap-1">
        {isItemOverdue(item, format.today) ? (
          <Badge tone="danger" label={t("followUps.overdue")} />
        ) : (
          <StatusBadge status={item.status} />
        )}
        <SyncMark state={item.sync_state} />
      </View>
    </Pressable>
  ))
}
