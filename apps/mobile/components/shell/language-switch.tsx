import { LOCALES } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { toast } from "@/components/ui/toast"
import { useLanguage } from "@/context/language"

interface LanguageSwitchProps {
  className?: string
}

export function LanguageSwitch({ className }: LanguageSwitchProps) {
  const { t } = useTranslation()
  const { locale, choose } = useLanguage()
  return (
    <SegmentedControl
      label={t("settings.language")}
      options={LOCALES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      value={locale}
      onChange={(next) => choose(next).catch(() => toast(t("errors.storage_failed"), "error"))}
      className={className}
    />
  )
}
