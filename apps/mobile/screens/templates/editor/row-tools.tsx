import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"

interface RowToolsProps {
  of: "section" | "criterion"
  index: number
  total: number
  /** Nothing would be lost with it, so it is deleted without a question. */
  blank: boolean
  onMove: (index: number) => void
  onRemove: () => void
  /** More icon buttons. */
  children?: ReactNode
}

export function RowTools({ of, index, total, blank, onMove, onRemove, children }: RowToolsProps) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <IconButton
        icon="arrow-up"
        label={t(`templates.editor.${of}.moveUp`)}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t(`templates.editor.${of}.moveDown`)}
        disabled={index === total - 1}
        onPress={() => onMove(index + 1)}
      />
      {children}
      <IconButton
        icon="trash-2"
        label={t(`templates.editor.${of}.remove`)}
        onPress={blank ? onRemove : () => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        open={asking}
        title={t(`templates.editor.${of}.removeTitle`)}
        message={t(`templates.editor.${of}.removeMessage`)}
        confirmLabel={t("templates.editor.remove")}
        onConfirm={onRemove}
        onClose={() => setAsking(false)}
      />
    </View>
  )
}
