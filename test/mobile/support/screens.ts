// What a user sees and does on each screen, through the same calls as the screen's hooks.
import { randomUUID } from "node:crypto"
import { criteriaOf, type TemplateDetail, type Visit } from "@jawla/domain"
import { fetchSubject } from "@/services/sync/fetching/fetch-subject"
import { answerOwner } from "@/services/sync/state/keys"
import type { FollowUpSubject, PhotoOwner, Subject } from "@/services/sync/state/records"
import { answerOf, lastTouchedCriterion, lateWorkOf } from "@/services/sync/views/answers"
import { followUpOf, timelineOf, visitOf } from "@/services/sync/views/details"
import { queueRowOf } from "@/services/sync/views/queue-rows"
import { discardUnsent } from "@/services/sync/work/discard"
import { addComment, editFollowUp, moveFollowUp } from "@/services/sync/work/follow-up-work"
import { removePhoto } from "@/services/sync/work/photo-work"
import { raiseActionItem, raiseRequest } from "@/services/sync/work/raise-follow-up"
import { editAnswer, startVisit, submitVisit } from "@/services/sync/work/visit-work"
import type { Phone } from "./phone"

function addPhotos(phone: Phone, owner: PhotoOwner, images: Buffer[], draft = false) {
  phone.camera.pointAt(images)
  return phone.workspace.picker.pick({ owner, draft }, images.length > 1 ? "gallery" : "camera")
}

function subjectScreen(phone: Phone, subject: Subject) {
  const { id } = subject
  return {
    id,
    refetch: () => fetchSubject(phone.workspace, subject),
    syncState: () => phone.workspace.queue.stateOf(id),
    queueRow: () => queueRowOf(phone.workspace, id),
    retry: () => phone.workspace.sync.retry(id),
    discard: () => discardUnsent(phone.workspace, id),
    removePhoto: (photoId: string) => removePhoto(phone.workspace, photoId),

    untilSynced: () =>
      new Promise<void>((resolve, reject) => {
        const { queue, signals } = phone.workspace
        const stop = signals.on(`subject:${id}`, check)
        function check() {
          if (queue.stateOf(id) === "pending") return
          stop()
          if (queue.has(id)) reject(new Error(queueRowOf(phone.workspace, id).failure.code))
          else resolve()
        }
        check()
      }),
  }
}

export function followUpScreen(phone: Phone, type: FollowUpSubject["type"], id = randomUUID()) {
  const subject = { type, id }
  const blank = {
    id,
    title: "Fix the door seal",
    description: "",
    priority: "high",
    due_date: "2030-01-01",
  }
  return {
    ...subjectScreen(phone, subject),
    shown: () => followUpOf(phone.workspace, type, id),
    timeline: () => timelineOf(phone.workspace, id),
    photos: () => phone.workspace.intake.holdings({ owner: subject, draft: true }).photos,
    addPhotos: (...images: Buffer[]) => addPhotos(phone, subject, images, true),
    edit: (edits) => editFollowUp(phone.workspace, subject, { edits, labels: {} }),
    move: (status) => moveFollowUp(phone.workspace, subject, status),
    comment: (body: string) => addComment(phone.workspace, subject, body),

    create({ branch, assignee = phone.session.profile, ...fields }, options?) {
      const common = { ...blank, branch_id: branch.id, assignee_id: assignee.id, ...fields }
      const labels = { branch, assignee }
      return type === "request"
        ? raiseRequest(phone.workspace, { type: "task", category: null, ...common }, labels)
        : raiseActionItem(
            phone.workspace,
            { visit_id: null, criterion_id: null, ...common },
            labels,
            options,
          )
    },
  }
}

/** Criteria are named by their place in the template. */
export function runnerScreen(phone: Phone, visit: Visit, template: TemplateDetail) {
  const criteria = criteriaOf(template)
  const owner = (index: number) => answerOwner(visit.id, criteria[index].id)
  return {
    ...subjectScreen(phone, { type: "visit", id: visit.id }),
    owner,
    shown: () => visitOf(phone.workspace, visit.id),
    start: () => startVisit(phone.workspace, visit.id),
    submit: () => submitVisit(phone.workspace, visit.id),
    answer: (index: number, change) => editAnswer(phone.workspace, owner(index), change),
    answerAt: (index: number) => answerOf(phone.workspace, owner(index)),
    addPhotos: (index: number, ...images: Buffer[]) => addPhotos(phone, owner(index), images),
    photosAt: (index: number) =>
      phone.workspace.intake.holdings({ owner: owner(index), draft: false }).photos,
    saveState: () => phone.workspace.store.state(),
    lateWork: () => lateWorkOf(phone.workspace, visit.id),
    place() {
      const criterionId = lastTouchedCriterion(phone.workspace, visit.id)
      return criteria.findIndex(({ id }) => id === criterionId)
    },

    async raiseItem(index: number, { id = randomUUID(), ...fields } = {}, options?) {
      const item = followUpScreen(phone, "action_item", id)
      const finding = { visit_id: visit.id, criterion_id: criteria[index].id }
      await item.create({ branch: visit.branch, ...finding, ...fields }, options)
      return item
    },
  }
}
