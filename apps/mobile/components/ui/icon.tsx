import Feather from "@expo/vector-icons/Feather"
import { Text } from "react-native"
import { TEXT_TONES, type Tone } from "@/components/ui/tones"
import { cn } from "@/lib/cn"

export type IconName = keyof typeof Feather.glyphMap

const SIZES = {
  xs: "size-3.5 text-[14px] leading-[14px]",
  sm: "size-4 text-[16px] leading-[16px]",
  md: "size-5 text-[20px] leading-[20px]",
  lg: "size-6 text-[24px] leading-[24px]",
}

const POINTS_ALONG_THE_LINE = /-(left|right)|^(log-in|log-out|send|list|sidebar)$/

interface IconProps {
  /** Named as in a left-to-right page. Arrows turn round in Arabic; ticks and the rest do not. */
  name: IconName
  size?: keyof typeof SIZES
  tone?: Tone
  className?: string
}

/** One glyph in one text node: the font is loaded at launch, and a long form draws hundreds. */
export function Icon({ name, size = "md", tone = "default", className }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={cn(
        "shrink-0 text-center font-icon web:select-none web:[direction:inherit]",
        SIZES[size],
        TEXT_TONES[tone],
        POINTS_ALONG_THE_LINE.test(name) && "mirrored:[transform:scaleX(-1)]",
        className,
      )}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  )
}
