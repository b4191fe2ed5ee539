import { View } from "react-native"
import { cn } from "@/lib/cn"

const FILLS = {
  neutral: "bg-primary",
  success: "bg-success",
  warning: "bg-warning",
  info: "bg-info",
  danger: "bg-danger",
}

interface ProgressBarProps {
  label: string
  value: number
  max?: number
  /** Where to draw a tick, such as a threshold, on the same scale as the value. */
  mark?: number
  tone?: keyof typeof FILLS
  className?: string
}

/** Fills from the leading edge. */
export function ProgressBar({
  label,
  value,
  max = 100,
  mark,
  tone = "neutral",
  className,
}: ProgressBarProps) {
  const percent = (part: number) => (max > 0 ? Math.min(100, (part / max) * 100) : 0)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      // A phone's accessibility values are integers.
      aria-valuenow={Math.round(value)}
      className={cn("h-1.5 flex-row rounded-full bg-foreground/10", className)}
    >
      <View className={cn("rounded-full", FILLS[tone])} style={{ width: `${percent(value)}%` }} />
      {mark !== undefined && (
        <View
          className="absolute -inset-y-1 start-0 items-end"
          style={{ width: `${percent(mark)}%` }}
        >
          <View className="w-0.5 flex-1 rounded-full bg-foreground" />
        </View>
      )}
    </View>
  )
}
