import { useTranslation } from "react-i18next"
import { ItemLinks } from "@/components/assessment/item-links"
import { ActionItemRow } from "@/components/follow-ups/action-item-row"
import { AnswerEntry } from "@/components/report/answer-entry"
import { PartHeading, PlanHeading, SectionHeading } from "@/components/report/headings"
import { RaiseButton } from "@/components/report/raise-button"
import type { Row } from "@/components/report/report-rows"
import { useFormat } from "@/context/format"
import { useStack } from "@/hooks/use-stack"
import type { VisitView } from "@/services/sync/views/types"

interface ReportRowProps {
  row: Row
  visit: VisitView
}

export function ReportRow({ row, visit }: ReportRowProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const stack = useStack()
  const threshold = visit.template.pass_threshold

  switch (row.type) {
    case "findings":
      return (
        <PartHeading title={t("report.findings")} note={row.count ? "" : t("report.noFindings")} />
      )
    case "finding":
      return (
        <AnswerEntry
          criterion={row.criterion}
          answer={row.answer}
          threshold={threshold}
          sectionTitle={format.localized(row.section, "title")}
          repeated={row.lastFailure !== undefined}
        >
          {row.items && <ItemLinks items={row.items} />}
          {row.earlierItems && (
            <ItemLinks items={row.earlierItems} caption={t("assessment.history.stillOpen")} />
          )}
          <RaiseButton visitId={visit.id} criterionId={row.id} />
        </AnswerEntry>
      )
    case "plan":
      return <PlanHeading items={visit.action_items} />
    case "item":
      return (
        <ActionItemRow
          item={row.item}
          hideBranch
          onPress={() => stack.navigate("ActionItem", { id: row.id })}
        />
      )
    case "answers":
      return <PartHeading title={t("report.answers")} />
    case "section":
      return <SectionHeading section={row.section} score={row.score} />
    case "answer":
      return <AnswerEntry criterion={row.criterion} answer={row.answer} threshold={threshold} />
  }
}
