import type { Visit } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Fact } from "@/components/ui/fact"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"

interface VisitFactsProps {
  visit: Visit
}

export function VisitFacts({ visit }: VisitFactsProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { template, started_at, completed_at, cancelled_at } = visit
  return (
    <View>
      {completed_at && (
        <Fact
          label={t("visits.fields.branch")}
          value={format.facts(format.localized(visit.branch, "name"), visit.branch.code)}
        />
      )}
      <Fact label={t("visits.fields.plannedDate")} value={format.fullDate(visit.planned_date)} />
      <Fact label={t("visits.fields.inspector")} value={visit.inspector.display_name} />
      <Fact
        label={t("visits.fields.template")}
        value={format.facts(
          format.localized(template, "name"),
          t("templates.version", { version: template.version }),
        )}
      />
      {started_at && <Fact label={t("visits.startedAt")} value={format.dateTime(started_at)} />}
      {completed_at && (
        <Fact label={t("visits.completedAt")} value={format.dateTime(completed_at)} />
      )}
      {cancelled_at && (
        <Fact label={t("visits.cancelledAt")} value={format.dateTime(cancelled_at)} />
      )}
      {visit.notes ? (
        <View className="mt-4 gap-1 rounded-control bg-muted p-4">
          <Text variant="small" tone="muted">
            {t("visits.fields.notes")}
          </Text>
          <Text selectable>{visit.notes}</Text>
        </View>
      ) : null}
    </View>
  )
}
