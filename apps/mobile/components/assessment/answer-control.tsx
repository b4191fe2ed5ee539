import { ANSWER_VALUES, type Criterion, isFailure, type Verdict } from "@jawla/domain"
import * as RadioGroup from "@rn-primitives/radio-group"
import { useTranslation } from "react-i18next"
import { AnswerBox, ChosenOptionContext } from "@/components/assessment/answer-box"
import { useFormat } from "@/context/format"
import { useAfterPaint } from "@/hooks/use-after-paint"

const TARGET_SIZE = 56
const RATING_GAP = 4

/** The scale stays on one line if it can; otherwise it breaks into even lines that end with N/A. */
function ratingWidth(steps: number, room: number): number {
  const fitting = Math.max(1, Math.floor((room + RATING_GAP) / (TARGET_SIZE + RATING_GAP)))
  const lines = Math.ceil((steps + 1) / fitting)
  const columns = steps === fitting ? steps : Math.ceil((steps + 1) / lines)
  // Rounded down, or a hair too much would push the last box of each line onto the next.
  return Math.floor(((room + RATING_GAP) / columns - RATING_GAP) * 10) / 10
}

// Each box reports its own press instead, since pressing the chosen one again clears it.
function ignore() {}

interface BoxesProps {
  criterion: Criterion
  threshold: number
  /** The width that the boxes share. */
  room: number
  onPress: (verdict: Verdict) => void
}

export function AnswerControl({
  value,
  rating,
  criterion,
  threshold,
  room,
  onPress,
}: BoxesProps & Verdict) {
  const format = useFormat()
  const chosen = value ?? rating?.toString() ?? ""
  // The group redraws all of its boxes when its value changes, so the tapped box is told first.
  const groupValue = useAfterPaint(chosen)
  return (
    <ChosenOptionContext value={chosen}>
      <RadioGroup.Root
        aria-label={format.localized(criterion, "text")}
        value={groupValue}
        onValueChange={ignore}
        className={criterion.max_rating ? "flex-row flex-wrap gap-1" : "flex-row gap-2"}
      >
        <Boxes criterion={criterion} threshold={threshold} room={room} onPress={onPress} />
      </RadioGroup.Root>
    </ChosenOptionContext>
  )
}

function Boxes({ criterion, threshold, room, onPress }: BoxesProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const steps = criterion.max_rating ? criterion.max_rating + 1 : 0
  const ratings = Array.from({ length: steps }, (_, rating) => ({ value: null, rating }))
  const values = steps > 0 ? (["na"] as const) : ANSWER_VALUES
  return (
    <>
      {ratings.map((verdict) => (
        <AnswerBox
          key={verdict.rating}
          option={String(verdict.rating)}
          label={format.number(verdict.rating)}
          fill={isFailure(criterion, verdict, threshold) ? "fail" : "pass"}
          width={ratingWidth(steps, room)}
          onPress={() => onPress(verdict)}
        />
      ))}
      {values.map((value) => (
        <AnswerBox
          key={value}
          option={value}
          label={t(`assessment.answers.${value}`)}
          fill={value}
          onPress={() => onPress({ value, rating: null })}
        />
      ))}
    </>
  )
}
