import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { toast } from "@/components/ui/toast"
import { useAccount } from "@/context/session"
import { useWaitingCount } from "@/hooks/use-sync"
import { errorCodeOf } from "@/services/api/app-error"

export function SignOutButton() {
  const { t } = useTranslation()
  const account = useAccount()
  const { waiting } = useWaitingCount()
  const [asking, setAsking] = useState(false)

  function signOut() {
    account.signOut().catch((error) => toast(t(`errors.${errorCodeOf(error)}`), "error"))
  }

  return (
    <>
      <Button
        variant="outline"
        icon="log-out"
        label={t("settings.signOut.action")}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        destructive={waiting > 0}
        title={t(waiting > 0 ? "settings.signOut.unsentTitle" : "settings.signOut.title")}
        message={
          waiting > 0
            ? t("settings.signOut.unsent", { count: waiting })
            : t("settings.signOut.message")
        }
        confirmLabel={t("settings.signOut.action")}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  )
}
