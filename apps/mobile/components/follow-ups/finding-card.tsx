import { View } from "react-native"
import { PhotoGrid } from "@/components/photos/photo-grid"
import { Verdict } from "@/components/report/verdict"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import type { ActionItemView } from "@/services/sync/views/types"

export type FindingView = NonNullable<ActionItemView["finding"]>

interface FindingCardProps {
  finding: FindingView
}

/** What the inspector saw: the criterion in the reader's language, its answer and its evidence. */
export function FindingCard({ finding }: FindingCardProps) {
  const format = useFormat()
  return (
    <View className="gap-2 rounded-control border border-border p-4">
      <View className="flex-row">
        <Verdict criterion={finding.criterion} answer={finding} />
      </View>
      <Text variant="label">{format.localized(finding.criterion, "text")}</Text>
      {finding.observation ? (
        <Text selectable variant="small" tone="muted">
          {finding.observation}
        </Text>
      ) : null}
      <PhotoGrid photos={finding.photos} className="mt-1" />
    </View>
  )
}
