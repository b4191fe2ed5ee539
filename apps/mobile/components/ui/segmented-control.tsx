import { Pressable, View } from "react-native"
import type { ChoiceProps } from "@/components/ui/chips"
import { pressOnSpace } from "@/components/ui/press-on-space"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Tabs switch what a screen shows; otherwise the segments are the values of a setting. */
  tabs?: boolean
}

/** The segments wrap when large text leaves them no room in one row. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role={tabs ? "tablist" : "radiogroup"}
      aria-label={label}
      className={cn("flex-row flex-wrap rounded-sheet bg-muted", className)}
    >
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Pressable
            key={String(option.value)}
            role={tabs ? "tab" : "radio"}
            aria-selected={tabs ? chosen : undefined}
            aria-checked={tabs ? undefined : chosen}
            {...pressOnSpace(() => onChange(option.value))}
            className="max-w-full grow rounded-sheet p-1 active:opacity-70"
          >
            <View
              className={cn(
                "min-h-10 justify-center rounded-sheet border px-2",
                chosen ? "border-foreground/50 bg-background" : "border-transparent",
              )}
            >
              <Text variant="label" tone={chosen ? "default" : "muted"} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
