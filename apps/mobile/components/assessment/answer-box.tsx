import type { AnswerValue } from "@jawla/domain"
import * as RadioGroup from "@rn-primitives/radio-group"
import { cva } from "class-variance-authority"
import type { SyntheticEvent } from "react"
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

// As on a phone, a tap moves no focus. In a browser that would redraw the whole group a second time.
const LEAVES_FOCUS = { onMouseDown: (event: SyntheticEvent) => event.preventDefault() }

interface AnswerBoxProps {
  option: string
  label: string
  fill: AnswerValue | "none"
  /** Without it, the box takes an equal share of what is left of its line. */
  width?: number
  onPress: (option: string) => void
}

export function AnswerBox({ option, label, fill, width, onPress }: AnswerBoxProps) {
  return (
    <RadioGroup.Item
      value={option}
      {...pressOnSpace(() => onPress(option))}
      {...LEAVES_FOCUS}
      className={boxClasses({ fill, stretches: width === undefined })}
      style={{ width }}
    >
      <Text
        variant={width === undefined ? "strong" : "heading"}
        tone={fill === "none" ? "default" : "inverse"}
        className="text-center"
      >
        {label}
      </Text>
    </RadioGroup.Item>
  )
}
