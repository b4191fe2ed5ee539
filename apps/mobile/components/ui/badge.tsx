import { View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { type StatusTone, WASHES } from "@/components/ui/tones"
import { cn } from "@/lib/cn"

interface BadgeProps {
  label: string
  tone?: StatusTone
  icon?: IconName
  className?: string
}

export function Badge({ label, tone = "neutral", icon, className }: BadgeProps) {
  return (
    <View
      className={cn(
        "min-h-6 max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-0.5",
        WASHES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink font-medium">
        {label}
      </Text>
    </View>
  )
}
