import { Pressable, View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { pressOnSpace } from "@/components/ui/press-on-space"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

export interface Choice<Value> {
  value: Value
  label: string
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string
  options: readonly Choice<Value>[]
  value: NoInfer<Value> | null | undefined
  onChange: (value: Value) => void
  className?: string
}

interface ChipProps {
  label: string
  onPress: () => void
  /** Makes it one of a group of choices. Without it, the chip is a button. */
  checked?: boolean
  endIcon?: IconName
}

/** The pill is 36 high inside a target of 48. */
export function Chip({ label, onPress, checked, endIcon }: ChipProps) {
  const tone = checked ? "inverse" : "default"
  return (
    <Pressable
      role={checked === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={checked}
      {...(checked === undefined ? { onPress } : pressOnSpace(onPress))}
      className="min-w-12 max-w-full rounded-sheet py-1.5 active:opacity-70"
    >
      <View
        className={cn(
          "min-h-9 flex-row items-center justify-center gap-1.5 rounded-sheet px-4",
          checked ? "bg-primary" : "bg-muted",
        )}
      >
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size="xs" tone={tone} />}
      </View>
    </Pressable>
  )
}

/** One choice among a few. They wrap, since a sideways list scrolls badly right to left. */
export function Chips<Value>({ label, options, value, onChange, className }: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn("flex-row flex-wrap gap-x-2", className)}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}
