import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { toast } from "@/components/ui/toast"
import { type CodePurpose, useSendCode } from "@/hooks/use-account-codes"
import { errorCodeOf } from "@/services/api/app-error"

interface NewCodeButtonProps {
  purpose: CodePurpose
  /** Null when the form holds no valid address, which the form then says itself. */
  getEmail: () => Promise<string | null>
}

export function NewCodeButton({ purpose, getEmail }: NewCodeButtonProps) {
  const { t } = useTranslation()
  const sendCode = useSendCode(purpose)

  async function send() {
    const email = await getEmail()
    if (!email) return
    sendCode.mutate(email, {
      onSuccess: () => toast(t("account.code.sentAgain")),
      onError: (error) => toast(t(`errors.${errorCodeOf(error)}`), "error"),
    })
  }

  return (
    <Button
      variant="ghost"
      size="sm"
      label={t("account.code.sendAgain")}
      busy={sendCode.isPending}
      onPress={send}
    />
  )
}
