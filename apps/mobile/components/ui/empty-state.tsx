import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  /** The next step: a button. */
  children?: ReactNode
  className?: string
}

export function EmptyState({ icon, title, message, children, className }: EmptyStateProps) {
  return (
    <View className={cn("grow items-center justify-center gap-4 px-6 py-12", className)}>
      <View className="size-14 items-center justify-center rounded-full bg-muted">
        <Icon name={icon} size="lg" tone="muted" />
      </View>
      <View className="w-full max-w-80 gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}
