import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { inOwnDirection } from "@/lib/bidi"
import { cn } from "@/lib/cn"

interface ReadingCopyProps {
  text: string
  wraps?: boolean
  /** The input starts from the page's far side, as an Arabic field does in English. */
  againstPage: boolean
}

/**
 * Covers an idle input whose mixed text would read wrongly (`C°18-`). The marks that mend it
 * cannot go into the value itself, where they would be edited and saved.
 */
export function ReadingCopy({ text, wraps, againstPage }: ReadingCopyProps) {
  if (inOwnDirection(text) === text) return null
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden rounded-control bg-muted px-3.5 py-3"
    >
      <Text
        numberOfLines={wraps ? undefined : 1}
        className={cn("mirrored:leading-6", againstPage && "text-right web:mirrored:text-left")}
      >
        {text}
      </Text>
    </View>
  )
}
