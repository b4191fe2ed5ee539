import type { TemplateDetail } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Score } from "@/components/report/score"
import { ListRow } from "@/components/ui/list-row"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useStack } from "@/hooks/use-stack"
import type { VisitView } from "@/services/sync/views/types"

interface VisitBriefingProps {
  visit: VisitView
  template: TemplateDetail
}

/** What to know before walking in: how the last visit went, and what this one covers. */
export function VisitBriefing({ visit: { previous }, template }: VisitBriefingProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const stack = useStack()
  return (
    <>
      {previous && (
        <Section rows title={t("visits.previous")}>
          <ListRow
            title={format.fullDate(previous.completed_at)}
            facts={t("visits.failures", { count: previous.failures.length })}
            end={<Score score={previous.score} />}
            onPress={() => stack.push("Visit", { id: previous.visit_id })}
          />
        </Section>
      )}
      <Section
        title={t("visits.checklist")}
        action={
          <Text variant="small" tone="muted">
            {t("templates.passFrom", { score: template.pass_threshold })}
          </Text>
        }
      >
        <View>
          {template.sections.map((section) => (
            <View
              key={section.id}
              className="flex-row items-center justify-between gap-4 border-b border-border py-3"
            >
              <Text variant="label" className="shrink">
                {format.localized(section, "title")}
              </Text>
              <Text variant="small" tone="muted" className="shrink-0">
                {t("templates.criteria", { count: section.criteria.length })}
              </Text>
            </View>
          ))}
        </View>
      </Section>
    </>
  )
}
