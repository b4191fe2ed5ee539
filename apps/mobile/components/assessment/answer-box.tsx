import type { AnswerValue } from "@jawla/domain"
import * as RadioGroup from "@rn-primitives/radio-group"
import { cva } from "class-variance-authority"
import { createContext, type SyntheticEvent, use } from "react"
import { pressOnSpace } from "@/components/ui/press-on-space"
import { Text } from "@/components/ui/text"

const boxClasses = cva(
  "min-h-14 items-center justify-center rounded-control px-1 active:opacity-70",
  {
    variants: {
      fill: { none: "bg-muted", pass: "bg-success", fail: "bg-danger", na: "bg-primary" },
      stretches: { true: "shrink grow basis-14" },
    },
  },
)

// As on a phone, a tap moves no focus. In a browser that would redraw every box of the group.
const LEAVES_FOCUS = { onMouseDown: (event: SyntheticEvent) => event.preventDefault() }

export const ChosenOptionContext = createContext("")

interface AnswerBoxProps {
  option: string
  label: string
  /** Its colour once it is chosen. */
  fill: AnswerValue
  /** Without it, the box takes an equal share of what is left of its line. */
  width?: number
  onPress: () => void
}

export function AnswerBox({ option, label, fill, width, onPress }: AnswerBoxProps) {
  const chosen = use(ChosenOptionContext) === option
  return (
    <RadioGroup.Item
      value={option}
      aria-checked={chosen}
      {...pressOnSpace(onPress)}
      {...LEAVES_FOCUS}
      className={boxClasses({ fill: chosen ? fill : "none", stretches: width === undefined })}
      style={{ width }}
    >
      <Text
        variant={width === undefined ? "strong" : "heading"}
        tone={chosen ? "inverse" : "default"}
        className="text-center"
      >
        {label}
      </Text>
    </RadioGroup.Item>
  )
}
