import type { Criterion } from "@jawla/domain"
import { type ReactNode, useDeferredValue } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { CriterionHeading } from "@/components/assessment/criterion-heading"
import { EarlierFindings } from "@/components/assessment/earlier-findings"
import { ItemLinks } from "@/components/assessment/item-links"
import { ObservationInput } from "@/components/assessment/observation"
import { OwnedPhotos } from "@/components/photos/owned-photos"
import { EmptyState } from "@/components/ui/empty-state"
import { ScrollBody } from "@/components/ui/scroll-body"
import { Text } from "@/components/ui/text"
import { usePlace, useRun } from "@/hooks/use-run"
import type { CriterionHistory } from "@/services/assessment/history"
import { answerOwner } from "@/services/sync/state/keys"

interface EvidencePaneProps {
  historyOf: (criterion: Criterion) => CriterionHistory
}

/** The chosen criterion's past, observation, photos and action items, beside the criteria. */
export function EvidencePane({ historyOf }: EvidencePaneProps) {
  const { t } = useTranslation()
  // Deferred, so that the tap that chooses a criterion is drawn first.
  const criterion = useDeferredValue(
    usePlace(({ criteria, chosenId }) => criteria.find(({ id }) => id === chosenId)),
  )
  return (
    <View
      role="complementary"
      aria-label={t("assessment.evidence.title")}
      className="w-[31%] max-w-[400px] border-s border-border"
    >
      {criterion ? (
        <ScrollBody className="pt-4">
          <Evidence key={criterion.id} criterion={criterion} {...historyOf(criterion)} />
        </ScrollBody>
      ) : (
        <EmptyState icon="camera" title={t("assessment.evidence.none")} />
      )}
    </View>
  )
}

interface EvidenceProps extends CriterionHistory {
  criterion: Criterion
}

function Evidence({ criterion, items, earlierItems, lastFailure }: EvidenceProps) {
  const { t } = useTranslation()
  const { visitId } = useRun()
  const writing = usePlace((place) => place.writing && place.chosenId === criterion.id)
  return (
    <>
      <View className="gap-3">
        <CriterionHeading criterion={criterion} />
        <EarlierFindings lastFailure={lastFailure} earlierItems={earlierItems} />
      </View>
      <Part title={t("assessment.observation")}>
        <ObservationInput criterionId={criterion.id} focused={writing} />
      </Part>
      <Part title={t("assessment.evidence.photos")}>
        <OwnedPhotos owner={answerOwner(visitId, criterion.id)} editable withAddTile size="lg" />
      </Part>
      {items && (
        <Part title={t("navigation.ActionItems")}>
          <ItemLinks items={items} />
        </Part>
      )}
    </>
  )
}

function Part({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="label">{title}</Text>
      {children}
    </View>
  )
}
