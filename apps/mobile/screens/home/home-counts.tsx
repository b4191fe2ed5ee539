import { type Home, OPEN_ITEM_STATUSES, OPEN_REQUEST_STATUSES } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Pressable, useWindowDimensions, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useStack } from "@/hooks/use-stack"
import { cappedCount } from "@/screens/home/capped-count"

// Grows with the text, so that the tiles stack before a word has to break.
const TILE_WIDTH = 88

interface HomeCountsProps {
  counts: Home["counts"]
}

/** Each count opens the list that it counts. */
export function HomeCounts({ counts }: HomeCountsProps) {
  const { t } = useTranslation()
  const { navigate } = useStack()
  const { fontScale } = useWindowDimensions()
  const tiles = [
    {
      name: "my_open_items",
      icon: "flag",
      open: () => navigate("ActionItems", { scope: "mine", status: [...OPEN_ITEM_STATUSES] }),
    },
    {
      name: "items_to_verify",
      icon: "check-circle",
      open: () => navigate("ActionItems", { scope: "to_verify" }),
    },
    {
      name: "open_requests",
      icon: "tool",
      open: () => navigate("Requests", { status: [...OPEN_REQUEST_STATUSES] }),
    },
  ] as const

  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ name, icon, open }) => {
        const label = t(`home.counts.${name}`)
        const value = cappedCount(t, counts[name])
        return (
          <Pressable
            key={name}
            role="button"
            aria-label={t("common.labelledValue", { label, value })}
            onPress={open}
            className="min-w-[5.5rem] grow rounded-control bg-muted p-3 active:opacity-70"
            style={{ flexBasis: TILE_WIDTH * fontScale }}
          >
            <View className="flex-row items-center justify-between">
              <Text variant="title">{value}</Text>
              <Icon name={icon} size="sm" tone="muted" />
            </View>
            <Text variant="small" tone="muted">
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
