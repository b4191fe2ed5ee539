import { addDays, type Day } from "@jawla/domain"
import { formatISO } from "date-fns/formatISO"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"
import DateTimePicker, { type CalendarDay } from "react-native-ui-datepicker"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { cn } from "@/lib/cn"

const GRID_HEIGHT = 6 * 48
// On a mirrored phone the picker reverses its rows, which the layout would then reverse again.
const UNMIRRORED = Platform.select({ native: { direction: "ltr" } } as const)

const firstOfMonth = (day: Day) => `${day.slice(0, 8)}01`

interface CalendarProps {
  value: Day | null | undefined
  min?: Day
  onChange: (day: Day) => void
}

/** The heading is ours, because the picker's own arrows are small and named only in English. */
export function Calendar({ value, min, onChange }: CalendarProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const [month, setMonth] = useState(
    firstOfMonth(value && value >= (min ?? value) ? value : (min ?? format.today)),
  )

  function drawDay({ number, isDisabled }: CalendarDay) {
    const day = addDays(month, number - 1)
    return (
      <View
        className={cn(
          "size-11 items-center justify-center rounded-full border border-transparent",
          day === format.today && "border-foreground",
          day === value && "bg-primary",
          isDisabled && "opacity-30",
        )}
      >
        <Text tone={day === value ? "inverse" : "default"} maxFontSizeMultiplier={1.5}>
          {format.number(number)}
        </Text>
      </View>
    )
  }

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t("common.calendar.previousMonth")}
          disabled={min !== undefined && month <= min}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text aria-live="polite" variant="strong" className="flex-1 text-center">
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t("common.calendar.nextMonth")}
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </View>
      <View aria-hidden className="flex-row py-2">
        {t("common.calendar.weekdays")
          .split(" ")
          .map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="flex-1 text-center"
            >
              {weekday}
            </Text>
          ))}
      </View>
      <DateTimePicker
        key={month}
        mode="single"
        date={month}
        minDate={min}
        numerals={format.locale === "ar" ? "arab" : "latn"}
        hideHeader
        hideWeekdays
        weekdaysHeight={0}
        containerHeight={GRID_HEIGHT}
        style={UNMIRRORED}
        components={{ Day: drawDay }}
        // It answers with local midnight, whose UTC form is the day before in Riyadh.
        onChange={({ date }) =>
          date instanceof Date && onChange(formatISO(date, { representation: "date" }))
        }
      />
    </View>
  )
}
