import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

/** Says that what follows is the device's copy, since the server could not be asked. */
export function StaleStrip() {
  const { t } = useTranslation()
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-muted px-4 py-1.5">
      <Icon name="wifi-off" size="xs" tone="muted" />
      <Text variant="caption" tone="muted" className="shrink">
        {t("common.offline.stale")}
      </Text>
    </View>
  )
}
