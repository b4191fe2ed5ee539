import type { Instant } from "@jawla/domain"
import type { ReactNode } from "react"
import { View } from "react-native"
import { SyncMark } from "@/components/sync/sync-mark"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { cn } from "@/lib/cn"
import type { SyncState } from "@/services/sync/views/types"

interface TimelineStepProps {
  icon: IconName
  at: Instant
  syncState?: SyncState
  /** The line ends here. */
  last: boolean
  children: ReactNode
}

export function TimelineStep({
  icon,
  at,
  syncState = "synced",
  last,
  children,
}: TimelineStepProps) {
  const format = useFormat()
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className="size-7 items-center justify-center rounded-full bg-muted">
          <Icon name={icon} size="xs" tone="muted" />
        </View>
        {!last && <View className="w-px grow bg-border" />}
      </View>
      <View className={cn("flex-1", !last && "pb-4")}>
        <View className="min-h-7 flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" tone="muted">
            {format.dateTime(at)}
          </Text>
          <SyncMark state={syncState} />
        </View>
        {children}
      </View>
    </View>
  )
}
