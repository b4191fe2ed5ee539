import { randomUUID } from "node:crypto"
import { REQUEST_STATUSES } from "@jawla/domain"
import type { Chain } from "./chain"
import { BOOKED, type SampleRequest } from "./content/requests"
import { followUp, type Step } from "./follow-ups"
import { attachPhoto } from "./photos/attach"

/** Operations give tasks to a branch's manager, who asks operations for maintenance. */
export async function raiseRequest(chain: Chain, request: SampleRequest) {
  const { stage, operations } = chain
  const { branch: branchName, daysAgo, status, scene, ...fields } = request
  const { id: branch_id, manager } = chain.branches[branchName]
  const [creator, assignee] = fields.type === "task" ? [operations, manager] : [manager, operations]
  const isAssigned = fields.type === "task" || status !== "open"
  const assignment = isAssigned && { assignee_id: assignee.id, due_date: stage.day(7 - daysAgo) }
  const id = randomUUID()

  stage.travelTo(-daysAgo, 11)
  await creator.post("/requests", { ...fields, ...assignment, id, branch_id })
  if (scene) await attachPhoto(creator, ["request", id], { scene, faulty: true }, stage.now())
  const steps: Step[] = [
    { by: assignee, status: "in_progress", says: fields.type === "task" ? undefined : BOOKED },
    { by: assignee, status: "resolved" },
    { by: creator, status: "closed" },
  ]
  await followUp(chain, "request", id, steps.slice(0, REQUEST_STATUSES.indexOf(status)))
  return { id, title: fields.title }
}
