import { getCalendars } from "expo-localization"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ChoiceField } from "@/components/ui/choice-field"
import type { BoundField } from "@/components/ui/field"

const REGIONAL_ZONES = [
  "Asia/Riyadh",
  "Asia/Dubai",
  "Asia/Kuwait",
  "Asia/Qatar",
  "Asia/Bahrain",
  "Asia/Muscat",
  "Asia/Amman",
  "Africa/Cairo",
] as const

export const deviceTimeZone = () => getCalendars()[0]?.timeZone ?? REGIONAL_ZONES[0]

/** Offers the region's zones by city, and the device's own when it is somewhere else. */
export function TimeZoneField<Values extends FieldValues, Output>(
  props: Pick<BoundField<Values, Output>, "control" | "name">,
) {
  const { t } = useTranslation()
  const own = deviceTimeZone()
  const regional = REGIONAL_ZONES.map((value) => ({
    value,
    label: t(`account.timeZone.cities.${value}`),
  }))
  const elsewhere = regional.some(({ value }) => value === own)
    ? []
    : [{ value: own, label: t("account.timeZone.device") }]
  return (
    <ChoiceField
      {...props}
      chips
      label={t("account.timeZone.label")}
      hint={t("account.timeZone.hint")}
      options={[...elsewhere, ...regional]}
    />
  )
}
