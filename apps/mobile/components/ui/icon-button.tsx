import type { ComponentProps } from "react"
import { Pressable } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import type { Tone } from "@/components/ui/tones"
import { cn } from "@/lib/cn"

interface IconButtonProps extends Omit<ComponentProps<typeof Pressable>, "children"> {
  icon: IconName
  label: string
  tone?: Tone
  iconClassName?: string
}

export function IconButton({
  icon,
  label,
  tone,
  iconClassName,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        "size-12 items-center justify-center rounded-full active:bg-foreground/10",
        props.disabled && "opacity-30",
        className,
      )}
      {...props}
    >
      <Icon name={icon} tone={tone} className={iconClassName} />
    </Pressable>
  )
}
