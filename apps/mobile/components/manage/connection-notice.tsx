import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/notice"
import { useOnline } from "@/hooks/use-sync"

/** Stands beside controls whose changes are not queued. Nothing while online. */
export function ConnectionNotice() {
  const { t } = useTranslation()
  if (useOnline()) return null
  return <Notice tone="warning" icon="wifi-off" message={t("common.offline.toManage")} />
}
