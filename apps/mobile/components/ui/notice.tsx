import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { StatusTone } from "@/components/ui/tones"
import { cn } from "@/lib/cn"

// Fainter than a badge's wash, which would shout at this size.
const LOOKS: Record<StatusTone, { icon: IconName; wash: string }> = {
  neutral: { icon: "info", wash: "bg-muted" },
  info: { icon: "info", wash: "bg-info/10" },
  success: { icon: "check-circle", wash: "bg-success/10" },
  warning: { icon: "alert-triangle", wash: "bg-warning/10" },
  danger: { icon: "alert-circle", wash: "bg-danger/10" },
}

interface NoticeProps {
  message: string
  tone?: StatusTone
  icon?: IconName
  /** What can be done about it: small buttons. */
  children?: ReactNode
  className?: string
}

/** A message that stays in the page for as long as it is true. */
export function Notice({ message, tone = "neutral", icon, children, className }: NoticeProps) {
  return (
    <View className={cn("gap-2 rounded-control p-3", LOOKS[tone].wash, className)}>
      <View
        role={tone === "danger" ? "alert" : "status"}
        aria-live="polite"
        className="flex-row gap-2.5"
      >
        <Icon
          name={icon ?? LOOKS[tone].icon}
          size="sm"
          tone={tone}
          className="mt-0.5 mirrored:mt-1"
        />
        <Text variant="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children ? <View className="flex-row flex-wrap justify-end gap-2">{children}</View> : null}
    </View>
  )
}
