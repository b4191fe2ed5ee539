import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Text } from "@/components/ui/text"

const SLOT_WIDTH = 48
// As in the platforms' own bars, which leave the room to the content.
const MAX_TEXT_SCALE = 1.5

interface HeaderProps {
  title: string
  subtitle?: string
  start?: ReactNode
  end?: ReactNode
}

export function Header({ title, subtitle, start, end }: HeaderProps) {
  const { top } = useSafeAreaInsets()
  const [endWidth, setEndWidth] = useState(SLOT_WIDTH)
  return (
    <View className="bg-background" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row items-center px-1">
        <View className="w-12">{start}</View>
        {/* Balances a wide end so that the title stays centred, and gives way to a long one. */}
        <View className="shrink-[1000]" style={{ width: Math.max(0, endWidth - SLOT_WIDTH) }} />
        <View className="shrink grow px-1">
          <Text
            role="heading"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            numberOfLines={1}
            className="text-center font-semibold"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              tone="muted"
              numberOfLines={1}
              className="text-center"
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View
          onLayout={({ nativeEvent }) => setEndWidth(nativeEvent.layout.width)}
          className="min-w-12 flex-row items-center justify-end"
        >
          {end}
        </View>
      </View>
    </View>
  )
}
