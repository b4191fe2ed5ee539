import type { ReactNode } from "react"
import { Pressable, View, type ViewProps } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { markCurrent } from "@/components/ui/mark-current"
import { pressOnSpace } from "@/components/ui/press-on-space"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

interface ListRowProps extends Pick<ViewProps, "role" | "aria-checked" | "className"> {
  title: string
  /** The line beneath the title; see `format.facts`. */
  facts?: string
  icon?: IconName
  /** A status or a figure. A row that opens something and has none shows a chevron. */
  end?: ReactNode
  /** Badges, beneath the facts. */
  children?: ReactNode
  /** The row whose detail is open beside the list. */
  selected?: boolean
  /** False when more of the row follows beneath it. */
  ruled?: boolean
  onPress?: () => void
}

export function ListRow({
  title,
  facts,
  icon,
  end,
  children,
  selected,
  ruled = true,
  onPress,
  className,
  ...props
}: ListRowProps) {
  const content = (
    <View
      className={cn("min-h-14 flex-row items-center gap-3 py-3", ruled && "border-b border-border")}
    >
      {icon && <Icon name={icon} tone="muted" />}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {/* Sharing one wrapping box, the badges add no gap when none of them draws anything. */}
        <View className="flex-row flex-wrap items-center gap-1.5">
          {facts ? (
            <Text variant="small" tone="muted" numberOfLines={3} className="w-full">
              {facts}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
      {end ? <View className="max-w-[40%] items-end gap-1">{end}</View> : null}
      {end === undefined && onPress && <Icon name="chevron-right" tone="muted" />}
    </View>
  )

  if (!onPress) return <View className={cn("px-4", className)}>{content}</View>
  return (
    <Pressable
      role="button"
      {...markCurrent(selected)}
      {...(props.role ? pressOnSpace(onPress) : { onPress })}
      className={cn("px-4 active:bg-muted", selected && "bg-foreground/5", className)}
      {...props}
    >
      {content}
    </Pressable>
  )
}
