import * as AlertDialog from "@rn-primitives/alert-dialog"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { Button } from "@/components/ui/button"
import { Overlay, type OverlayProps } from "@/components/ui/overlay"
import { Text } from "@/components/ui/text"

interface ConfirmDialogProps extends Omit<OverlayProps, "children"> {
  /** Says what will happen, or what will go. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  /** `onClose` follows it. */
  onConfirm: () => void
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...overlay
}: ConfirmDialogProps) {
  const { t } = useTranslation()

  function confirm() {
    onConfirm()
    overlay.onClose()
  }

  return (
    <Overlay {...overlay}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center px-4 py-16"
      >
        <View className="w-full max-w-96 rounded-sheet bg-card p-6">
          <AlertDialog.Root open onOpenChange={overlay.onClose}>
            {/* Escape is the overlay's: handled twice, it would also close a sheet beneath. */}
            <AlertDialog.Content onEscapeKeyDown={(event) => event.preventDefault()}>
              <AlertDialog.Title asChild>
                <Text variant="heading">{overlay.title}</Text>
              </AlertDialog.Title>
              <AlertDialog.Description asChild>
                <Text tone="muted" className="mb-6 mt-2">
                  {message}
                </Text>
              </AlertDialog.Description>
              <View className="flex-row flex-wrap gap-3">
                <AlertDialog.Cancel asChild>
                  <Button
                    variant="secondary"
                    label={cancelLabel ?? t("common.cancel")}
                    className="grow"
                  />
                </AlertDialog.Cancel>
                <Button
                  variant={destructive ? "danger" : "primary"}
                  label={confirmLabel}
                  onPress={confirm}
                  className="grow"
                />
              </View>
            </AlertDialog.Content>
          </AlertDialog.Root>
        </View>
      </ScrollView>
    </Overlay>
  )
}
