import type { TemplateDetail } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { AnswerEntry } from "@/components/report/answer-entry"
import { RaiseButton } from "@/components/report/raise-button"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { useLateWork } from "@/hooks/use-answers"

interface LateWorkProps {
  visitId: string
  template: TemplateDetail
}

/** What this device entered that never made the report, kept so that it can still be acted on. */
export function LateWork({ visitId, template }: LateWorkProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const work = new Map(useLateWork(visitId).map((answer) => [answer.criterion_id, answer]))
  if (work.size === 0) return null

  return (
    <Section title={t("report.lateWork.title")} rows>
      <Text variant="small" tone="muted" className="px-4">
        {t("report.lateWork.message")}
      </Text>
      {template.sections.flatMap((section) =>
        section.criteria
          .filter(({ id }) => work.has(id))
          .map((criterion) => (
            <AnswerEntry
              key={criterion.id}
              criterion={criterion}
              answer={work.get(criterion.id)}
              threshold={template.pass_threshold}
              sectionTitle={format.localized(section, "title")}
            >
              <RaiseButton visitId={visitId} criterionId={criterion.id} late />
            </AnswerEntry>
          )),
      )}
    </Section>
  )
}
