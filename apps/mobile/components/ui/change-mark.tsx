import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"

const LOOKS = {
  up: { icon: "arrow-up", tone: "success" },
  down: { icon: "arrow-down", tone: "danger" },
  none: { icon: "minus", tone: "muted" },
} as const

interface ChangeMarkProps {
  change: number | null
}

/** How far a figure has moved: an arrow and the amount, which need no sign in either script. */
export function ChangeMark({ change }: ChangeMarkProps) {
  const { t } = useTranslation()
  const format = useFormat()
  if (change === null) return null

  const way = change === 0 ? "none" : change > 0 ? "up" : "down"
  const { icon, tone } = LOOKS[way]
  const amount = format.score(Math.abs(change))
  const words = t(`common.change.${way}`, { amount })
  return (
    <View accessible role="img" aria-label={words} className="flex-row items-center gap-0.5">
      {way !== "none" && <Icon name={icon} size="xs" tone={tone} />}
      <Text variant="caption" tone={tone} className="font-medium">
        {way === "none" ? words : amount}
      </Text>
    </View>
  )
}
