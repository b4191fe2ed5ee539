import { useTranslation } from "react-i18next"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"

interface DiscardDialogProps {
  open: boolean
  onConfirm: () => void
  onClose: () => void
}

export function DiscardDialog(props: DiscardDialogProps) {
  const { t } = useTranslation()
  return (
    <ConfirmDialog
      {...props}
      destructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
    />
  )
}
