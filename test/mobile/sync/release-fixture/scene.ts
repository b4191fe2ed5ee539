import { createOrganization } from "../../../support/organization"
import type { Target } from "../../../support/target"

const fixedId = (number: number) => `00000000-0000-4000-8000-${`${number}`.padStart(12, "0")}`

export const ITEM_ID = fixedId(20)
export const REQUEST_ID = fixedId(21)

/** The server's side of the device fixtures. They hold these ids, so the ids never change. */
export async function setScene(target: Target) {
  const org = await createOrganization(target)
  const { api } = org.operations
  const branch = await org.addBranch({ id: fixedId(1) })
  const inspector = await org.addMember("inspector", { id: fixedId(2), branch_ids: [branch.id] })
  const criteria = [
    { id: fixedId(11), weight: 2 },
    { id: fixedId(12), weight: 3, photo_required: true },
    { id: fixedId(13), weight: 5, answer_type: "rating", max_rating: 5 },
  ] as const
  const template = await org.addTemplate([[...criteria]], { id: fixedId(3) })
  const visit = await api.post("/visits", {
    id: fixedId(4),
    branch_id: branch.id,
    template_id: template.id,
    inspector_id: inspector.id,
    planned_date: await org.today(),
  })
  return { api, branch, inspector, template, visit }
}
