import { type ComponentProps, useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { toast } from "@/components/ui/toast"
import { errorCodeOf } from "@/services/api/app-error"

interface ServerActionProps extends Omit<ComponentProps<typeof Button>, "onPress" | "busy"> {
  run: () => Promise<unknown>
  /** Said once the server has done it. */
  done?: string
  confirm?: { title: string; message: string; confirmLabel: string; cancelLabel?: string }
}

/** A button whose change goes straight to the server, and which says how that went. */
export function ServerAction({ run, done, confirm, ...button }: ServerActionProps) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const [busy, setBusy] = useState(false)

  async function act() {
    setBusy(true)
    await run().then(
      () => done && toast(done),
      (error) => toast(t(`errors.${errorCodeOf(error)}`), "error"),
    )
    setBusy(false)
  }

  return (
    <>
      <Button {...button} busy={busy} onPress={confirm ? () => setAsking(true) : act} />
      {confirm && (
        <ConfirmDialog
          {...confirm}
          destructive
          open={asking}
          onConfirm={act}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
