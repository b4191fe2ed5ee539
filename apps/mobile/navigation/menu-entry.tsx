import { Pressable, View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { markCurrent } from "@/components/ui/mark-current"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

interface MenuEntryProps {
  icon: IconName
  label: string
  current: boolean
  onPress: () => void
}

export function DrawerEntry({ icon, label, current, onPress }: MenuEntryProps) {
  return (
    <Pressable
      role="button"
      {...markCurrent(current && "page")}
      onPress={onPress}
      className={cn(
        "mx-3 min-h-12 flex-row items-center gap-3 rounded-control px-3 py-2 active:bg-muted",
        current && "bg-muted",
      )}
    >
      <Icon name={icon} tone={current ? "default" : "muted"} />
      <Text className={cn("flex-1", current && "font-semibold")}>{label}</Text>
    </Pressable>
  )
}

export function RailEntry({ icon, label, current, onPress }: MenuEntryProps) {
  return (
    <Pressable
      role="button"
      {...markCurrent(current && "page")}
      onPress={onPress}
      className="items-center gap-1 rounded-control px-1 py-2 active:opacity-70"
    >
      <View
        className={cn(
          "h-8 w-14 items-center justify-center rounded-full",
          current ? "bg-primary" : "bg-card",
        )}
      >
        <Icon name={icon} tone={current ? "inverse" : "muted"} />
      </View>
      <Text
        variant="caption"
        tone={current ? "default" : "muted"}
        maxFontSizeMultiplier={1.2}
        className="max-w-full text-center font-medium"
      >
        {label}
      </Text>
    </Pressable>
  )
}
