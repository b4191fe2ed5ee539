import { useEffect } from "react"
import { AccessibilityInfo, View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { create } from "zustand"
import { FLOATING_BUTTON_ROOM } from "@/components/ui/floating-button"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"
import { haptics } from "@/lib/haptics"

const KINDS = {
  success: { icon: "check", fill: "bg-primary", milliseconds: 3000 },
  error: { icon: "alert-circle", fill: "bg-danger", milliseconds: 7000 },
} as const

interface Toast {
  message: string
  kind: keyof typeof KINDS
}

const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }))
const show = (shown: Toast | null) => useToast.setState({ shown })

/** A passing word on what has just happened. What the user must act on belongs in a `Notice`. */
export function toast(message: string, kind: Toast["kind"] = "success") {
  show({ message, kind })
  haptics[kind]()
  AccessibilityInfo.announceForAccessibility(message)
}

export function ToastHost() {
  const { shown } = useToast()
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!shown) return
    const timer = setTimeout(() => show(null), KINDS[shown.kind].milliseconds)
    return () => clearTimeout(timer)
  }, [shown])

  if (!shown) return null
  const { icon, fill } = KINDS[shown.kind]
  return (
    <View
      className="pointer-events-none absolute inset-x-4"
      style={{ bottom: bottom + FLOATING_BUTTON_ROOM + 8 }}
    >
      <KeyboardStickyView style={{ flexDirection: "row", justifyContent: "center" }}>
        <View
          role={shown.kind === "error" ? "alert" : "status"}
          className={cn(
            "max-w-form shrink flex-row items-center gap-2.5 rounded-sheet px-5 py-3",
            fill,
          )}
        >
          <Icon name={icon} size="sm" tone="inverse" />
          <Text variant="label" tone="inverse" className="shrink">
            {shown.message}
          </Text>
        </View>
      </KeyboardStickyView>
    </View>
  )
}
