import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"

interface SeeAllButtonProps {
  /** The title of its section, which tells one of these from another for a screen reader. */
  section: string
  total?: string
  onPress: () => void
}

export function SeeAllButton({ section, total, onPress }: SeeAllButtonProps) {
  const { t } = useTranslation()
  const label = total ? t("common.seeAllOf", { total }) : t("common.seeAll")
  return (
    <Button
      variant="ghost"
      size="sm"
      endIcon="chevron-right"
      label={label}
      aria-label={t("common.labelledValue", { label: section, value: label })}
      onPress={onPress}
      className="-me-3 gap-1"
    />
  )
}
