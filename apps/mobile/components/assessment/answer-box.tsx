import type { AnswerValue } from "@jawla/domain"
import * as RadioGroup from "@rn-primitives/radio-group"
import { cva } from "class-variance-authority"
import type { KeyboardEvent } from "react"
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

interface AnswerBoxProps {
  option: string
  label: string
  fill: AnswerValue | "none"
  /** Without it, the box takes an equal share of what is left of its line. */
  width?: number
  onPress: (option: string) => void
}

export function AnswerBox({ option, label, fill, width, onPress }: AnswerBoxProps) {
  // A browser leaves Space to scroll the page, unless the control is a button.
  function pressOnSpace(event: KeyboardEvent) {
    if (event.key !== " ") return
    event.preventDefault()
    if (!event.repeat) onPress(option)
  }

  return (
    <RadioGroup.Item
      value={option}
      onPress={() => onPress(option)}
      onKeyDown={pressOnSpace}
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
