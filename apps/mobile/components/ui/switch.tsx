import { Pressable, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { pressOnSpace } from "@/components/ui/press-on-space"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

interface SwitchProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  className?: string
}

/** The whole row is the target, label included. */
export function Switch({ label, hint, value, onChange, className }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      {...pressOnSpace(() => onChange(!value))}
      className={cn(
        "min-h-12 flex-row items-center justify-between gap-3 active:opacity-70",
        className,
      )}
    >
      {/* On a phone, a child that grows would stretch the switch across any row that it shares. */}
      <View className="shrink">
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={cn(
          "h-7 w-12 flex-row items-center rounded-full border-2",
          value ? "justify-end border-primary bg-primary" : "border-muted-foreground bg-muted px-1",
        )}
      >
        <View
          className={cn(
            "items-center justify-center rounded-full",
            value ? "size-6 bg-primary-foreground" : "size-4 bg-muted-foreground",
          )}
        >
          {value && <Icon name="check" size="xs" />}
        </View>
      </View>
    </Pressable>
  )
}
