import { addDays, type Day } from "@jawla/domain"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Calendar } from "@/components/ui/calendar"
import { Chip } from "@/components/ui/chips"
import type { FieldLabels } from "@/components/ui/field"
import { PickerField } from "@/components/ui/picker-field"
import { Sheet } from "@/components/ui/sheet"
import { useFormat } from "@/context/format"

interface DatePickerProps extends FieldLabels {
  value: Day | null | undefined
  min?: Day
  error?: string
  onChange: (day: Day) => void
  onClear?: () => void
}

export function DatePicker({ value, min, onChange, ...field }: DatePickerProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const [open, setOpen] = useState(false)
  const shortcuts = [
    { label: t("common.today"), day: format.today },
    { label: t("common.tomorrow"), day: addDays(format.today, 1) },
    { label: t("common.calendar.inAWeek"), day: addDays(format.today, 7) },
  ].filter(({ day }) => !min || day >= min)

  function choose(day: Day) {
    onChange(day)
    setOpen(false)
  }

  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        value={value && format.fullDate(value)}
        placeholder={t("common.calendar.choose")}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={field.label} holds="rows" onClose={() => setOpen(false)}>
        <View className="flex-row flex-wrap gap-x-2 px-4">
          {shortcuts.map(({ label, day }) => (
            <Chip key={day} label={label} onPress={() => choose(day)} />
          ))}
        </View>
        <Calendar value={value} min={min} onChange={choose} />
      </Sheet>
    </>
  )
}
