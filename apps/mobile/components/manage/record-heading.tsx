import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"

interface RecordHeadingProps {
  title: string
  facts: string
  /** Badges. */
  children?: ReactNode
}

/** A record's name in full, which the header has no room for. */
export function RecordHeading({ title, facts, children }: RecordHeadingProps) {
  return (
    <View>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-2">
        <Text variant="small" tone="muted" selectable className="w-full">
          {facts}
        </Text>
        {children}
      </View>
    </View>
  )
}
