import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Sheet } from "@/components/ui/sheet"

interface FilterSheetProps {
  /** How many filters are set. */
  inUse: number
  onClear: () => void
  /** The filters' controls. Each takes effect as it is changed. */
  children: ReactNode
}

/** A list's Filters button, and the sheet that it opens. */
export function FilterSheet({ inUse, onClear, children }: FilterSheetProps) {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const close = () => setOpen(false)
  return (
    <View>
      <IconButton
        icon="sliders"
        label={inUse > 0 ? t("common.filtersInUse", { number: inUse }) : t("common.filters")}
        onPress={() => setOpen(true)}
      />
      {inUse > 0 && (
        <View className="pointer-events-none absolute end-2 top-2 size-3 rounded-full border-2 border-background bg-primary" />
      )}
      <Sheet
        open={open}
        title={t("common.filters")}
        onClose={close}
        footer={
          <>
            <Button
              variant="secondary"
              label={t("common.clearFilters")}
              disabled={inUse === 0}
              onPress={onClear}
              className="grow"
            />
            <Button label={t("common.done")} onPress={close} className="grow" />
          </>
        }
      >
        {children}
      </Sheet>
    </View>
  )
}
