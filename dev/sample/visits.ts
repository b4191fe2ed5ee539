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

/** A visit brings its own times, as one done offline does, so many can be loaded at once. */
function timeInto({ stage }: Chain, { branch, day }: Plan, hours: number) {
  return stage.at(day, 8 + 5 * chance(branch.code, day) + hours)
}

function verdictOn({ max_rating, required }: Criterion, failed: boolean, luck: number) {
  if (!required && luck < 0.4) return { value: "na" }
  if (max_rating === null) return { value: failed ? "fail" : "pass" }
  return { rating: (failed ? 2 : max_rating) - Math.round(luck) }
}

export async function schedule({ stage, operations }: Chain, plan: Plan): Promise<SampleVisit> {
  const id = randomUUID()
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
  chain: Chain,
  visit: SampleVisit,
  findings: Finding[],
  sectionCount?: number,
): Promise<void> {
  const { id, branch, template, day } = visit
  const { inspector } = branch
  const [started_at, updated_at] = [timeInto(chain, visit, 0), timeInto(chain, visit, 0.5)]
  await inspector.patch(`/visits/${id}`, { status: "in_progress", started_at })

  const checks = criteriaOf({ sections: template.sections.slice(0, sectionCount) }).map(
    (criterion) => {
      const finding = findingFor(criterion)
      const faulty = finding !== undefined && findings.includes(finding)
      const answer = {
        ...verdictOn(criterion, faulty, chance(branch.code, day, criterion.text_ar)),
        id: answerId(id, criterion.id),
        criterion_id: criterion.id,
        observation: faulty ? finding.seen[inspector.locale] : "",
        updated_at,
      }
      return { answer, faulty, scene: (faulty || criterion.photo_required) && finding?.scene }
    },
  )
  await inspector.put(`/visits/${id}/answers`, { answers: checks.map(({ answer }) => answer) })
  await Promise.all(
    checks.flatMap(({ answer, scene, faulty }) =>
      scene ? attachPhoto(inspector, ["answer", answer.id], { scene, faulty }, updated_at) : [],
    ),
  )
}

export async function submit(chain: Chain, visit: SampleVisit): Promise<void> {
  const completed_at = timeInto(chain, visit, 1.25)
  await visit.branch.inspector.post(`/visits/${visit.id}/submit`, { completed_at })
}
