import { type Criterion, isAnswered, isFailure, type Verdict } from "@jawla/domain"
import { Pressable, View } from "react-native"
import { AnswerControl } from "@/components/assessment/answer-control"
import { CriterionHeading } from "@/components/assessment/criterion-heading"
import { CriterionTools } from "@/components/assessment/criterion-tools"
import { EarlierFindings } from "@/components/assessment/earlier-findings"
import { EvidenceDigest } from "@/components/assessment/evidence-digest"
import { ItemLinks } from "@/components/assessment/item-links"
import { ObservationInput, ObservationText } from "@/components/assessment/observation"
import { OwnedPhotos } from "@/components/photos/owned-photos"
import { markCurrent } from "@/components/ui/mark-current"
import { useFormat } from "@/context/format"
import { useAnswer } from "@/hooks/use-answers"
import { usePlace, useProgress, useRun } from "@/hooks/use-run"
import { cn } from "@/lib/cn"
import { haptics } from "@/lib/haptics"
import type { CriterionHistory } from "@/services/assessment/history"
import { answerOwner } from "@/services/sync/state/keys"

const PAGE_SIDES = 32
const CLEARED: Verdict = { value: null, rating: null }

interface CriterionRowProps extends CriterionHistory {
  criterion: Criterion
  width: number
  /** The evidence is in a pane of its own, so the row only sums it up. */
  besidePane: boolean
}

export function CriterionRow({
  criterion,
  width,
  besidePane,
  items,
  earlierItems,
  lastFailure,
}: CriterionRowProps) {
  const { id } = criterion
  const format = useFormat()
  const { visitId, template, sheet, walk } = useRun()
  const { value, rating, observation } = useAnswer(visitId, id)
  const inUse = usePlace((place) => place.chosenId === id && (besidePane || place.writing))
  const guided = usePlace((place) => place.guided)
  const lack = useProgress(({ lacks }) =>
    guided || criterion.photo_required ? lacks.get(id) : undefined,
  )

  const failed = isFailure(criterion, { value, rating }, template.pass_threshold)
  const gap = guided ? lack : undefined
  const chosen = besidePane && inUse

  function answer(pressed: Verdict) {
    const current = sheet.answerOf(id)
    const again = pressed.value === current.value && pressed.rating === current.rating
    sheet.edit(id, again ? CLEARED : pressed)
    walk.choose(id)
    haptics.select()
  }

  const heading = <CriterionHeading criterion={criterion} gap={gap} />
  return (
    <View
      role="group"
      aria-label={format.localized(criterion, "text")}
      className="gap-2 border-b border-border px-4 pt-4"
    >
      {(gap || chosen) && (
        <View
          className={cn("absolute inset-y-0 start-0 w-1", chosen ? "bg-primary" : "bg-danger")}
        />
      )}
      {besidePane ? (
        <Pressable
          role="button"
          {...markCurrent(chosen)}
          onPress={() => walk.choose(id)}
          className="min-h-12 active:opacity-70"
        >
          {heading}
        </Pressable>
      ) : (
        heading
      )}
      {!besidePane && (lastFailure || earlierItems) && (
        <EarlierFindings lastFailure={lastFailure} earlierItems={earlierItems} />
      )}
      <AnswerControl
        criterion={criterion}
        value={value}
        rating={rating}
        threshold={template.pass_threshold}
        room={width - PAGE_SIDES}
        onPress={answer}
      />
      {besidePane ? (
        <EvidenceDigest
          criterionId={id}
          observation={observation}
          items={items}
          earlierItems={earlierItems}
          lastFailure={lastFailure}
        />
      ) : (
        <>
          {inUse && <ObservationInput criterionId={id} focused />}
          {!inUse && observation !== "" && <ObservationText criterionId={id} text={observation} />}
          <OwnedPhotos owner={answerOwner(visitId, id)} editable />
          {items && <ItemLinks items={items} />}
        </>
      )}
      <CriterionTools
        criterionId={id}
        hasObservation={observation !== ""}
        wantsPhoto={lack === "photo" && isAnswered({ value, rating })}
        offersItem={failed && !items && !earlierItems}
      />
    </View>
  )
}
