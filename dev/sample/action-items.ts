import { randomUUID } from "node:crypto"
import { type ActionItemStatus, criteriaOf, type Priority, suggestedDueDate } from "@jawla/domain"
import type { Chain, SampleBranch } from "./chain"
import type { Finding } from "./content/findings"
import { followUp, type Step } from "./follow-ups"
import { findingFor, type SampleVisit } from "./visits"

const STARTED = {
  en: "On it. I have raised this with both shift leaders.",
  ar: "بدأنا المعالجة، وأبلغت مشرفَي الورديتين.",
}
const FINISHED = {
  en: "Done, and added to the opening checks.",
  ar: "تمت المعالجة، وأضفناها إلى فحص بداية اليوم.",
}
const NOT_FIXED = {
  en: "I called in today and found the same thing. Please look again.",
  ar: "مررت بالفرع اليوم ووجدت المخالفة كما هي. أرجو إعادة المعالجة.",
}

function stepsTo(status: ActionItemStatus, branch: SampleBranch, { scene }: Finding): Step[] {
  const { manager, inspector } = branch
  const shows = scene && { scene, faulty: false }
  const start: Step = { by: manager, status: "in_progress" }
  const finish: Step = { by: manager, status: "done" }
  const reported = [
    { ...start, says: STARTED },
    { ...finish, says: FINISHED, shows },
  ]
  const steps: Record<ActionItemStatus, Step[]> = {
    open: [],
    in_progress: reported.slice(0, 1),
    done: reported,
    reopened: [...reported, { by: inspector, status, says: NOT_FIXED }],
    verified: [start, finish, { by: inspector, status }],
  }
  return steps[status]
}

/** Raises an item on a visit's finding, for the branch's manager, and takes it to a status. */
export async function raiseItem(
  chain: Chain,
  visit: SampleVisit,
  finding: Finding,
  status: ActionItemStatus,
  title = finding.fix[visit.branch.inspector.locale],
) {
  const { branch, template, day } = visit
  const criterion = criteriaOf(template).find((row) => findingFor(row) === finding)
  const priority: Priority = criterion?.weight === 5 ? "high" : finding.scene ? "medium" : "low"
  const id = randomUUID()
  chain.stage.travelTo(day, 15)
  await branch.inspector.post("/action-items", {
    id,
    title,
    priority,
    branch_id: branch.id,
    visit_id: visit.id,
    criterion_id: criterion?.id,
    assignee_id: branch.manager.id,
    due_date: suggestedDueDate(priority, chain.stage.day(day)),
  })
  await followUp(chain, "action_item", id, stepsTo(status, branch, finding))
  return { id, title }
}
