import { ANSWER_VALUES, type Criterion, type Verdict } from "@jawla/domain"
import * as RadioGroup from "@rn-primitives/radio-group"
import { useTranslation } from "react-i18next"
import { AnswerBox } from "@/components/assessment/answer-box"
import { useFormat } from "@/context/format"

const TARGET_SIZE = 56
const RATING_GAP = 4

function verdictFor(option: string): Verdict {
  const value = ANSWER_VALUES.find((each) => each === option)
  return value ? { value, rating: null } : { value: null, rating: Number(option) }
}

/** The scale stays on one line if it can; otherwise it breaks into even lines that end with N/A. */
function ratingWidth(steps: number, room: number): number {
  const fitting = Math.max(1, Math.floor((room + RATING_GAP) / (TARGET_SIZE + RATING_GAP)))
  const lines = Math.ceil((steps + 1) / fitting)
  const columns = steps === fitting ? steps : Math.ceil((steps + 1) / lines)
  // Rounded down, or a hair too much would push the last box of each line onto the next.
  return Math.floor(((room + RATING_GAP) / columns - RATING_GAP) * 10) / 10
}

// Each box reports its own press instead, since a group says nothing of one on its chosen option.
function ignore() {}

interface AnswerControlProps extends Verdict {
  criterion: Criterion
  failed: boolean
  /** The width that the boxes share. */
  room: number
  /** Given the option that was pressed, as a verdict. */
  onPress: (verdict: Verdict) => void
}

export function AnswerControl({
  criterion,
  value,
  rating,
  failed,
  room,
  onPress,
}: AnswerControlProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const steps = criterion.max_rating === null ? 0 : criterion.max_rating + 1
  const words = steps > 0 ? (["na"] as const) : ANSWER_VALUES
  const press = (option: string) => onPress(verdictFor(option))

  return (
    <RadioGroup.Root
      aria-label={format.localized(criterion, "text")}
      value={value ?? rating?.toString() ?? ""}
      onValueChange={ignore}
      className={steps > 0 ? "flex-row flex-wrap gap-1" : "flex-row gap-2"}
    >
      {Array.from({ length: steps }, (_, step) => (
        <AnswerBox
          key={step}
          option={String(step)}
          label={format.number(step)}
          fill={step === rating ? (failed ? "fail" : "pass") : "none"}
          width={ratingWidth(steps, room)}
          onPress={press}
        />
      ))}
      {words.map((word) => (
        <AnswerBox
          key={word}
          option={word}
          label={t(`assessment.answers.${word}`)}
          fill={word === value ? word : "none"}
          onPress={press}
        />
      ))}
    </RadioGroup.Root>
  )
}
