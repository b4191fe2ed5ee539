import { Pressable } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Icon } from "@/components/ui/icon"

/** What a list leaves free at its end, so that the button never covers the last row. */
export const FLOATING_BUTTON_ROOM = 88

interface FloatingButtonProps {
  label: string
  onPress: () => void
}

export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute end-4 size-14 items-center justify-center rounded-full bg-primary shadow-md shadow-black/25 active:opacity-70"
      style={{ bottom: bottom + 16 }}
    >
      <Icon name="plus" size="lg" tone="inverse" />
    </Pressable>
  )
}
