import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import type { Tone } from "@/components/ui/tones"

interface FactProps {
  label: string
  /** Text, or something drawn, such as a badge. */
  value: ReactNode
  tone?: Tone
}

/** One ruled line of a record's details. A long value moves beneath its label. */
export function Fact({ label, value, tone }: FactProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 border-b border-border py-3">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {typeof value === "string" ? (
        <Text variant="label" tone={tone} className="shrink">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  )
}
