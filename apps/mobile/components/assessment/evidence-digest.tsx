import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { usePhotos } from "@/hooks/use-photos"
import { useRun } from "@/hooks/use-run"
import type { CriterionHistory } from "@/services/assessment/history"
import { answerOwner } from "@/services/sync/state/keys"

interface EvidenceDigestProps extends CriterionHistory {
  criterionId: string
  observation: string
}

/** Says what the evidence pane holds for a criterion, and opens it there. */
export function EvidenceDigest({
  criterionId,
  observation,
  items,
  earlierItems,
  lastFailure,
}: EvidenceDigestProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { visitId, walk } = useRun()
  const { photos } = usePhotos(answerOwner(visitId, criterionId))
  if (!observation && photos.length === 0 && !items && !earlierItems && !lastFailure) return null

  const uploadFailed = photos.some((photo) => photo.upload_state === "failed")
  return (
    <Pressable
      role="button"
      onPress={() => walk.choose(criterionId)}
      className="min-h-12 flex-row flex-wrap content-center gap-1.5 active:opacity-70"
    >
      {observation !== "" && (
        <Text variant="small" numberOfLines={2} className="w-full">
          {observation}
        </Text>
      )}
      {photos.length > 0 && (
        <Badge
          icon={uploadFailed ? "alert-circle" : "image"}
          tone={uploadFailed ? "danger" : "neutral"}
          label={t("sync.unsent.photos", { count: photos.length })}
        />
      )}
      {items && (
        <Badge icon="flag" label={t("assessment.evidence.items", { count: items.length })} />
      )}
      {lastFailure && (
        <Badge
          tone="warning"
          label={t("assessment.history.failed", { date: format.date(lastFailure.at) })}
        />
      )}
      {earlierItems && (
        <Badge icon="flag" tone="warning" label={t("assessment.history.stillOpen")} />
      )}
    </Pressable>
  )
}
