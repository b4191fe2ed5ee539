import type { ActionItem, Criterion, Section } from "@jawla/domain"
import { type CriterionHistory, indexHistory } from "@/services/assessment/history"
import type { Results } from "@/services/assessment/results"
import type { AnswerWithPhotosView, Synced, VisitView } from "@/services/sync/views/types"

interface Answered {
  criterion: Criterion
  answer: AnswerWithPhotosView | undefined
}

export type Row = { id: string } & (
  | { type: "findings"; count: number }
  | ({ type: "finding"; section: Section } & Answered & CriterionHistory)
  | { type: "plan" }
  | { type: "item"; item: Synced<ActionItem> }
  | { type: "answers" }
  | { type: "section"; section: Section; score: number | null }
  | ({ type: "answer" } & Answered)
)

/** The report beneath its overview, as one flat list: findings, action plan, then every answer. */
export function rowsOf(
  visit: VisitView,
  { sections, failures }: Results,
  answers: Record<string, AnswerWithPhotosView>,
): Row[] {
  const historyOf = indexHistory(visit)
  const failed = new Set(failures)
  const findings: Row[] = []
  const everyAnswer: Row[] = []

  for (const { section, score } of sections) {
    everyAnswer.push({ type: "section", id: section.id, section, score })
    for (const criterion of section.criteria) {
      const { id } = criterion
      let answer = answers[id]
      if (answer && failed.has(criterion)) {
        findings.push({ type: "finding", id, section, criterion, answer, ...historyOf(criterion) })
        // Its evidence is shown once, with the finding.
        answer = { ...answer, observation: "", photos: [] }
      }
      everyAnswer.push({ type: "answer", id, criterion, answer })
    }
  }

  return [
    { type: "findings", id: visit.id, count: findings.length },
    ...findings,
    { type: "plan", id: visit.id },
    ...visit.action_items.map((item): Row => ({ type: "item", id: item.id, item })),
    { type: "answers", id: visit.id },
    ...everyAnswer,
  ]
}
