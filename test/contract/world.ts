import { randomUUID } from "node:crypto"
import { answerId, criteriaOf } from "@jawla/domain"
import { createApi } from "../support/api"
import type { Outline } from "../support/bodies"
import { createOrganization } from "../support/organization"
import type { Target } from "../support/target"

export const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString()

/** Accounts are slow to make, so tests share these, and keep apart by each having its own branch. */
export async function createWorld(target: Target) {
  const [org, otherOrg] = await Promise.all([
    createOrganization(target),
    createOrganization(target),
  ])
  const [inspector, otherInspector, manager, otherManager] = await Promise.all([
    org.addMember("inspector", { display_name: "Omar Khalid" }),
    org.addMember("inspector", { display_name: "أحمد ناصر" }),
    org.addMember("branch_manager", { display_name: "Layla Hassan" }),
    org.addMember("branch_manager", { display_name: "Basim Adel" }),
  ])
  const today = await org.today()
  const managedBranch = (fields = {}) => org.addBranch({ manager_id: manager.id, ...fields })

  /** A visit by `inspector`, by default on a new template and to a new branch of `manager`. */
  async function scheduledVisit(outline?: Outline, plan = {}) {
    const { branch = await managedBranch(), template = await org.addTemplate(outline) }: any = plan
    const visit = await org.addVisit({ inspector, ...plan, branch, template })
    const criteria: any = criteriaOf(template)
    const answer = (index: number, content = {}) => ({
      id: answerId(visit.id, criteria[index].id),
      criterion_id: criteria[index].id,
      updated_at: minutesAgo(10),
      ...content,
    })
    return { id: visit.id, url: `/visits/${visit.id}`, branch, template, criteria, answer }
  }

  async function startedVisit(outline?: Outline, plan = {}) {
    const visit = await scheduledVisit(outline, plan)
    await inspector.api.patch(visit.url, { status: "in_progress", started_at: minutesAgo(600) })
    return visit
  }

  async function completedVisit(
    values: string[],
    { completed_at = minutesAgo(5), ...plan }: any = {},
  ) {
    const visit = await startedVisit([values.map(() => ({}))], plan)
    const answers = values.map((value, index) => visit.answer(index, { value, observation: value }))
    await inspector.api.post(`${visit.url}/submit`, { completed_at, answers })
    return visit
  }

  const followUpBody = (branch: { id: string }) => ({
    id: randomUUID(),
    branch_id: branch.id,
    title: "Mend the chiller's door",
    priority: "high",
  })

  return {
    target,
    anyone: createApi(target),
    org,
    today,
    operations: org.operations,
    outsider: otherOrg.operations,
    inspector,
    otherInspector,
    manager,
    otherManager,
    managedBranch,
    scheduledVisit,
    startedVisit,
    completedVisit,
    itemBody: (branch: { id: string }, fields = {}) => ({
      ...followUpBody(branch),
      assignee_id: manager.id,
      due_date: today,
      ...fields,
    }),
    requestBody: (branch: { id: string }, fields = {}) => ({
      ...followUpBody(branch),
      type: "maintenance",
      ...fields,
    }),
  }
}

export type World = Awaited<ReturnType<typeof createWorld>>
export type ContractTest = (name: string, run: (world: World) => Promise<void>) => void
