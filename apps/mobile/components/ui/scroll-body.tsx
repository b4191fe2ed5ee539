import type { ComponentProps, ReactNode } from "react"
import { RefreshControl, View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import { cn } from "@/lib/cn"

// Keeps a field, and its error, clear of a footer that rides on the keyboard.
const ROOM_ABOVE_KEYBOARD = 128
const WIDTH_CLASSES = { page: "max-w-page", form: "max-w-form" }

interface ScrollBodyProps extends Pick<ComponentProps<typeof KeyboardAwareScrollView>, "ref"> {
  children: ReactNode
  width?: keyof typeof WIDTH_CLASSES
  onRefresh?: () => unknown
  className?: string
}

/** A screen's scrolling content: centred, with page sides of 16 and its children 24 apart. */
export function ScrollBody({
  children,
  width = "page",
  onRefresh,
  className,
  ref,
}: ScrollBodyProps) {
  const { bottom } = useSafeAreaInsets()
  const pull = usePullToRefresh(onRefresh)
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...pull} />}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
    >
      <View
        className={cn(
          "w-full grow gap-6 self-center px-4 pb-6 pt-2",
          WIDTH_CLASSES[width],
          className,
        )}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}
