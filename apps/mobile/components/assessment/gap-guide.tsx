import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { WASHES } from "@/components/ui/tones"
import { useProgress, useRun } from "@/hooks/use-run"
import { cn } from "@/lib/cn"

/** After a blocked Submit, counts the gaps down to none. */
export function GapGuide() {
  const { t } = useTranslation()
  const { walk } = useRun()
  const count = useProgress(({ gaps }) => gaps)
  const tone = count > 0 ? "danger" : "success"
  const message = count > 0 ? t("assessment.gaps.left", { count }) : t("assessment.gaps.none")

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message])

  return (
    <View className={cn("flex-row items-center pe-1 ps-4", WASHES[tone])}>
      <Text role="alert" variant="label" tone={tone} className="flex-1 py-1">
        {message}
      </Text>
      <IconButton icon="x" tone={tone} label={t("common.close")} onPress={walk.stopGuiding} />
    </View>
  )
}
