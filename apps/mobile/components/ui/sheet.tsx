import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { Overlay, type OverlayProps } from "@/components/ui/overlay"
import { BottomFrame, CentredFrame } from "@/components/ui/sheet-frames"
import { Text } from "@/components/ui/text"
import { useWidthClass } from "@/hooks/use-width-class"

const PADDINGS = { content: "gap-4 px-6 pb-6 pt-2", rows: "px-2 pb-6" }

interface SheetProps extends OverlayProps {
  /** `content` and `rows` scroll by themselves. `list` is a tall box for a list of your own. */
  holds?: keyof typeof PADDINGS | "list"
  /** Buttons that stay in view. Give each `grow`. */
  footer?: ReactNode
}

/** Rises from the bottom of a phone, and sits in the middle of a tablet. */
export function Sheet(props: SheetProps) {
  return (
    <Overlay {...props}>
      <OpenSheet {...props} />
    </Overlay>
  )
}

function OpenSheet({ title, onClose, holds = "content", footer, children }: SheetProps) {
  const { t } = useTranslation()
  // Settled on opening: a change of frame on rotation would drop what was typed inside.
  const [onPhone] = useState(useWidthClass() === "compact")
  const Frame = onPhone ? BottomFrame : CentredFrame
  return (
    <Frame tall={holds === "list"} onClose={onClose}>
      <View className="flex-row items-center gap-2 pe-2.5 ps-6">
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <IconButton icon="x" label={t("common.close")} onPress={onClose} />
      </View>
      {holds === "list" ? (
        <View className="flex-1 px-2">{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View className={PADDINGS[holds]}>{children}</View>
        </ScrollView>
      )}
      {footer ? (
        <View className="flex-row flex-wrap gap-3 border-t border-border px-6 py-4">{footer}</View>
      ) : null}
    </Frame>
  )
}
