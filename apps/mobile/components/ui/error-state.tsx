import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import type { ErrorCode } from "@/services/api/app-error"

interface ErrorStateProps {
  code: ErrorCode
  onRetry: () => unknown
}

/** Why there is nothing to show: no connection, or a failure. */
export function ErrorState({ code, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()
  const { refreshing, onRefresh } = usePullToRefresh(onRetry)
  const offline = code === "offline"
  return (
    <EmptyState
      icon={offline ? "wifi-off" : "alert-circle"}
      title={t(offline ? "common.offline.title" : "common.failed.title")}
      message={offline ? t("common.offline.message") : t(`errors.${code}`)}
    >
      <Button
        variant="secondary"
        icon="refresh-cw"
        label={t("common.retry")}
        busy={refreshing}
        onPress={onRefresh}
      />
    </EmptyState>
  )
}
