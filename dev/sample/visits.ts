import { randomUUID } from "node:crypto"
import { answerId, criteriaOf, type Criterion, type TemplateDetail } from "@jawla/domain"
import type { Chain, SampleBranch } from "./chain"
import { chance } from "./chance"
import type { Finding } from "./content/findings"
import { CHECKLIST } from "./content/templates"
import { attachPhoto } from "./photos/attach"

interface Plan {
  branch: SampleBranch
  template: TemplateDetail
  /** Days from today. */
  day: number
  notes?: string
}
export type SampleVisit = Plan & { id: string }

const findingsByText = new Map(criteriaOf(CHECKLIST).map((row) => [row.text_ar, row.finding]))

export const findingFor = (criterion: Criterion) => findingsByText.get(criterion.text_ar)

function verdictOn({ max_rating, required }: Criterion, failed: boolean, luck: number) {
  if (!required && luck < 0.4) return { value: "na" }
  if (max_rating === null) return { value: failed ? "fail" : "pass" }
  return { rating: (failed ? 2 : max_rating) - Math.round(luck) }
}

export async function schedule({ stage, operations }: Chain, plan: Plan): Promise<SampleVisit> {
  const id = randomUUID()
  stage.travelTo(Math.min(plan.day, 0) - 7, 9)
  await operations.post("/visits", {
    id,
    branch_id: plan.branch.id,
    template_id: plan.template.id,
    inspector_id: plan.branch.inspector.id,
    planned_date: stage.day(plan.day),
    notes: plan.notes,
  })
  return { ...plan, id }
}

/** Starts the visit and answers its first sections, or all. Only the given findings fail. */
export async function inspect(
  { stage }: Chain,
  { id, branch, template, day }: SampleVisit,
  findings: Finding[],
  sectionCount?: number,
): Promise<void> {
  const { inspector } = branch
  stage.travelTo(day, 8 + 5 * chance(branch.code, day))
  await inspector.patch(`/visits/${id}`, { status: "in_progress", started_at: stage.now() })
  stage.passMinutes(40)

  const checks = criteriaOf({ sections: template.sections.slice(0, sectionCount) }).map(
    (criterion) => {
      const finding = findingFor(criterion)
      const faulty = finding !== undefined && findings.includes(finding)
      const answer = {
        ...verdictOn(criterion, faulty, chance(branch.code, day, criterion.text_ar)),
        id: answerId(id, criterion.id),
        criterion_id: criterion.id,
        observation: faulty ? finding.seen[inspector.locale] : "",
        updated_at: stage.now(),
      }
      return { answer, faulty, scene: (faulty || criterion.photo_required) && finding?.scene }
    },
  )
  await inspector.put(`/visits/${id}/answers`, { answers: checks.map(({ answer }) => answer) })
  await Promise.all(
    checks.flatMap(({ answer, scene, faulty }) =>
      scene ? attachPhoto(inspector, ["answer", answer.id], { scene, faulty }, stage.now()) : [],
    ),
  )
}

export async function submit({ stage }: Chain, { id, branch }: SampleVisit): Promise<void> {
  stage.passMinutes(35)
  await branch.inspector.post(`/visits/${id}/submit`, { completed_at: stage.now() })
}
