import type { ActionItem, TimelineEntry } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { TimelineStep } from "@/components/comments/timeline-step"
import { StatusBadge } from "@/components/follow-ups/status-badge"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import type { Loadable } from "@/hooks/use-api"
import type { Synced } from "@/services/sync/views/types"

interface TimelineProps {
  /** The item or request, whose raising is the first step. */
  origin: Pick<ActionItem, "creator" | "created_at">
  entries: Loadable<Synced<TimelineEntry>[]>
}

export function Timeline({ origin, entries }: TimelineProps) {
  const { t } = useTranslation()
  const { data = [], loading, error, stale, refresh } = entries
  return (
    <>
      <View role="list">
        <TimelineStep icon="plus" at={origin.created_at} last={data.length === 0}>
          <Text variant="small">
            {t("followUps.timeline.raised", { name: origin.creator.display_name })}
          </Text>
        </TimelineStep>
        {data.map((entry, index) => (
          <Entry key={entry.id} entry={entry} last={index === data.length - 1} />
        ))}
      </View>
      {loading && (
        <View accessible role="progressbar" aria-label={t("common.loading")} aria-busy>
          <Spinner />
        </View>
      )}
      {(error !== null || stale) && (
        <Notice icon="wifi-off" message={t("followUps.timeline.unavailable")}>
          <Button size="sm" variant="outline" label={t("common.retry")} onPress={refresh} />
        </Notice>
      )}
    </>
  )
}

function Entry({ entry, last }: { entry: Synced<TimelineEntry>; last: boolean }) {
  const { t } = useTranslation()
  const name = entry.author.display_name
  const step = { at: entry.created_at, syncState: entry.sync_state, last }

  if (entry.to_status) {
    return (
      <TimelineStep {...step} icon="arrow-right">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" className="shrink">
            {t("followUps.timeline.moved", { name })}
          </Text>
          <StatusBadge status={entry.to_status} />
        </View>
      </TimelineStep>
    )
  }
  return (
    <TimelineStep {...step} icon="message-square">
      <Text variant="label">{name}</Text>
      <Text selectable>{entry.body}</Text>
    </TimelineStep>
  )
}
