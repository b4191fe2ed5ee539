import { cva } from "class-variance-authority"
import type { ComponentProps } from "react"
import { Pressable } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

const buttonClasses = cva(
  "min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70",
  {
    variants: {
      variant: {
        primary: "bg-primary",
        secondary: "bg-muted",
        outline: "border border-border",
        ghost: "active:bg-muted",
        danger: "bg-danger/15",
      },
      size: { sm: "min-h-12 px-3", md: "min-h-12 px-5", lg: "min-h-14 px-6" },
    },
  },
)

const LABEL_TONES = {
  primary: "inverse",
  secondary: "default",
  outline: "default",
  ghost: "default",
  danger: "danger",
} as const

interface ButtonProps extends Omit<ComponentProps<typeof Pressable>, "children"> {
  label: string
  variant?: keyof typeof LABEL_TONES
  size?: "sm" | "md" | "lg"
  icon?: IconName
  endIcon?: IconName
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean
}

export function Button({
  label,
  variant = "primary",
  size = "md",
  icon,
  endIcon,
  busy,
  onPress,
  className,
  ...props
}: ButtonProps) {
  const tone = LABEL_TONES[variant]
  const iconSize = size === "sm" ? "sm" : "md"
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={cn(buttonClasses({ variant, size }), props.disabled && "opacity-40", className)}
      {...props}
    >
      {busy && <Spinner inverse={tone === "inverse"} />}
      {icon && !busy && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text variant={size === "sm" ? "label" : "strong"} tone={tone} className="shrink text-center">
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={iconSize} tone={tone} />}
    </Pressable>
  )
}
