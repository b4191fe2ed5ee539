import type { Criterion } from "@jawla/domain"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PhotoGrid } from "@/components/photos/photo-grid"
import { Verdict } from "@/components/report/verdict"
import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import type { AnswerWithPhotosView } from "@/services/sync/views/types"

interface AnswerEntryProps {
  criterion: Criterion
  answer: AnswerWithPhotosView | undefined
  threshold: number
  /** Named where the entry stands apart from its section. */
  sectionTitle?: string
  /** It failed on the previous visit too. */
  repeated?: boolean
  /** What is being done about it. */
  children?: ReactNode
}

/** One criterion as it was answered, with its observation and photos. */
export function AnswerEntry({
  criterion,
  answer,
  threshold,
  sectionTitle,
  repeated,
  children,
}: AnswerEntryProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const inspects = useProfile().role === "inspector"
  const text = format.localized(criterion, "text")
  return (
    <View role="group" aria-label={text} className="mx-4 gap-2 border-b border-border py-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant={sectionTitle ? "strong" : "label"}>{text}</Text>
          <Text variant="caption" tone="muted">
            {format.facts(sectionTitle, t("assessment.weight", { weight: criterion.weight }))}
          </Text>
        </View>
        <View className="max-w-[45%]">
          <Verdict criterion={criterion} answer={answer} threshold={threshold} />
        </View>
      </View>
      {repeated && (
        <Badge tone="warning" icon="repeat" label={t("report.repeat")} className="self-start" />
      )}
      {answer?.observation ? <Text variant="small">{answer.observation}</Text> : null}
      {answer?.photos.length ? <PhotoGrid photos={answer.photos} showUploaded={inspects} /> : null}
      {children}
    </View>
  )
}
