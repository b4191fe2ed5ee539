import type { Template } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/ui/badge"

const TONES = { draft: "warning", published: "success", retired: "neutral" } as const

export function TemplateStatus({ status }: Pick<Template, "status">) {
  const { t } = useTranslation()
  return <Badge tone={TONES[status]} label={t(`templates.statuses.${status}`)} />
}
