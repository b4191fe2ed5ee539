// What the test logins find waiting: a visit in every state and an action item in every status.
import { randomUUID } from "node:crypto"
import type { TemplateDetail } from "@jawla/domain"
import { raiseItem } from "./action-items"
import type { Chain, Member, SampleBranch } from "./chain"
import { FINDINGS } from "./content/findings"
import { inspect, type SampleVisit, schedule, submit } from "./visits"

const { chiller, labels, basin, drain, extinguisher, freezer, oil } = FINDINGS

const LONGEST_TITLE =
  "Move the delivery boxes away from the fire extinguisher by the back door, and mark the floor so that the way stays clear"

export async function planVisits(
  chain: Chain,
  checklist: TemplateDetail,
  closingCheck: TemplateDetail,
) {
  const { olaya, malaz, airport, yasmin, hittin, buraydah, rawdah, corniche, shati } =
    chain.branches
  const plan = (branch: SampleBranch, day: number, notes?: string) =>
    schedule(chain, { branch, template: checklist, day, notes })

  chain.stage.travelTo(-7, 9)
  const visits = {
    completed: await plan(olaya, -5, "Unannounced. Arrive before the lunch rush."),
    overdue: await plan(hittin, -2),
    readyToSubmit: await plan(malaz, -1),
    inProgress: await plan(airport, 0, "Collect an airside pass from the security office first."),
    today: await plan(olaya, 0, "Follow-up: check the chiller and the drain again."),
    upcoming: await plan(yasmin, 2),
    cancelled: await plan(buraydah, 3, "Closed for a refit until the end of the month."),
    arabicOnly: await schedule(chain, { branch: malaz, template: closingCheck, day: 1 }),
  }
  await plan(rawdah, 0)
  await plan(corniche, 4)
  await plan(shati, 6)

  chain.stage.travelTo(0, 24)
  await inspect(chain, visits.completed, [chiller, labels, basin, drain, extinguisher])
  await submit(chain, visits.completed)
  await inspect(chain, visits.readyToSubmit, [oil, drain])
  await inspect(chain, visits.inProgress, [freezer, labels], 2)
  await chain.operations.patch(`/visits/${visits.cancelled.id}`, { status: "cancelled" })
  return visits
}

export async function raiseItems(chain: Chain, completed: SampleVisit) {
  const { stage, operations, people } = chain

  async function assign(by: Member, assignee: Member, dueIn: number, title: string) {
    const item = { id: randomUUID(), title }
    stage.travelTo(-3, 10)
    await by.post("/action-items", {
      ...item,
      branch_id: completed.branch.id,
      assignee_id: assignee.id,
      due_date: stage.day(dueIn),
      priority: "medium",
    })
    return item
  }

  await assign(people.layla, operations, 5, "Approve the quote for a second chiller")
  await assign(operations, people.omar, -1, "حرارة الفريزر -18°C في فرع B-01 (FIFO)")
  return {
    withoutVisit: await assign(operations, people.omar, 4, "Calibrate the probe thermometers"),
    open: await raiseItem(chain, completed, extinguisher, "open", LONGEST_TITLE),
    overdue: await raiseItem(chain, completed, chiller, "in_progress"),
    done: await raiseItem(chain, completed, labels, "done"),
    verified: await raiseItem(chain, completed, basin, "verified"),
    reopened: await raiseItem(chain, completed, drain, "reopened"),
  }
}
