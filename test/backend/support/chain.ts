import { randomUUID } from "node:crypto"
import { answerId } from "@jawla/domain"
import { invitationBody, templateBody } from "../../support/bodies"
import { drawPhoto, photoForm } from "../../support/photos"

export const JPEG = await drawPhoto({ width: 64, height: 48 })

export async function addStaff(organization) {
  return {
    operations: organization.operations,
    inspector: await organization.addMember("inspector"),
    manager: await organization.addMember("branch_manager"),
  }
}

/** A branch with one record of every kind, and its visit under way. Gives their ids by name. */
export async function addRecords(organization, { operations, inspector, manager }) {
  const create = async (member, url, body) =>
    (await member.api.post(url, { id: randomUUID(), ...body })).id
  const attach = async (member, owner_type, owner_id) =>
    (await member.api.post("/photos", photoForm({ owner_type, owner_id }, JPEG))).id

  const branch = await organization.addBranch({ manager_id: manager.id })
  const template = await organization.addTemplate()
  const visit = await organization.addVisit({ branch, template, inspector })
  const [section] = template.sections
  const finding = { visit_id: visit.id, criterion_id: section.criteria[0].id }
  const answer = answerId(visit.id, finding.criterion_id)
  const followUp = { branch_id: branch.id, title: "Mend the freezer", priority: "high" }

  await inspector.api.patch(`/visits/${visit.id}`, { status: "in_progress" })
  await inspector.api.put(`/answers/${answer}`, {
    ...finding,
    value: "fail",
    observation: "حرارة الفريزر -9°C",
    updated_at: new Date().toISOString(),
  })
  const item = await create(inspector, "/action-items", {
    ...followUp,
    ...finding,
    assignee_id: manager.id,
    due_date: visit.planned_date,
  })
  const request = await create(manager, "/requests", { ...followUp, type: "task" })
  const comment = { parent_type: "action_item", parent_id: item, body: "On its way" }

  return {
    inspector: inspector.id,
    manager: manager.id,
    invitee: await create(operations, "/users/invite", invitationBody()),
    branch: branch.id,
    template: template.id,
    draft: await create(operations, "/templates", templateBody()),
    section: section.id,
    criterion: finding.criterion_id,
    visit: visit.id,
    answer,
    item,
    request,
    comment: await create(manager, "/comments", comment),
    answerPhoto: await attach(inspector, "answer", answer),
    itemPhoto: await attach(inspector, "action_item", item),
    requestPhoto: await attach(manager, "request", request),
  }
}
