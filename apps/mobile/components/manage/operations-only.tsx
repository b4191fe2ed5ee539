import { canAdminister } from "@jawla/domain"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AppHeader } from "@/components/shell/app-header"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { useProfile } from "@/context/session"

/** No button leads another role to such a screen, but a link or a change of role can. */
export function OperationsOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  if (canAdminister(useProfile())) return children
  return (
    <Screen>
      <AppHeader title={t("common.appName")} />
      <EmptyState icon="lock" title={t("errors.forbidden")} />
    </Screen>
  )
}
