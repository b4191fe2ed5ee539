import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/components/ui/text"

interface SectionProps {
  title: string
  /** At the end of the heading's line: a small button, a badge or a count. */
  action?: ReactNode
  /** For list rows, which bring their own sides and rules. */
  rows?: boolean
  children: ReactNode
  className?: string
}

export function Section({ title, action, rows, children, className }: SectionProps) {
  return (
    <View className={className}>
      <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      <View className={rows ? "-mx-4" : "gap-3"}>{children}</View>
    </View>
  )
}
