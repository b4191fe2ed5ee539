import * as SplashScreen from "expo-splash-screen"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"

interface DeadEndProps {
  reason: "crashed" | "unreadable"
  onRetry: () => void
}

/** Shown in place of the whole app, so it leans on none of the app's providers. */
export function DeadEnd({ reason, onRetry }: DeadEndProps) {
  const { t } = useTranslation()
  useEffect(() => SplashScreen.hide(), [])
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow">
      <EmptyState
        icon="alert-triangle"
        title={t(`common.${reason}.title`)}
        message={t(`common.${reason}.message`)}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  )
}
