import type { ReactNode } from "react"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { cn } from "@/lib/cn"

interface FooterProps {
  /** Buttons. Give each `grow`: they share the row, and wrap when their text is large. */
  children: ReactNode
  className?: string
}

/** Holds a screen's main action under the thumb, above the home bar and the keyboard. */
export function Footer({ children, className }: FooterProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View className="border-t border-border bg-background" style={{ paddingBottom: bottom }}>
        <View
          className={cn(
            "w-full max-w-form flex-row flex-wrap gap-3 self-center px-4 py-3",
            className,
          )}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  )
}
