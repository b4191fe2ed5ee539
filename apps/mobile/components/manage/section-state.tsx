import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import type { Loadable } from "@/hooks/use-api"

interface SectionStateProps {
  state: Omit<Loadable<unknown>, "data">
  empty: string
}

/** Why one part of a screen has nothing to show, in a line. */
export function SectionState({ state: { loading, error, refresh }, empty }: SectionStateProps) {
  const { t } = useTranslation()
  if (loading) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t("common.loading")}
        aria-busy
        className="h-16 rounded-control bg-muted"
      />
    )
  }
  const failure = error && t(error === "offline" ? "common.offline.message" : `errors.${error}`)
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="small" tone="muted" className="flex-1">
        {failure ?? empty}
      </Text>
      {error && error !== "offline" && (
        <Button variant="secondary" size="sm" label={t("common.retry")} onPress={refresh} />
      )}
    </View>
  )
}
