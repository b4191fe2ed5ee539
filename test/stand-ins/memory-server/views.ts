// Stored rows as the API gives them.
import {
  type ActionItem,
  type ActionItemDetail,
  answerId,
  branchLabelSchema,
  type BranchRequest,
  type BranchRequestDetail,
  criteriaOf,
  type Finding,
  personLabelSchema,
  type Profile,
  templateLabelSchema,
  type User,
  type Visit,
} from "@jawla/domain"
import { sortedBy } from "./lists"
import type { Row, Store } from "./store"

export const personLabel = (store: Store, id: string) => personLabelSchema.parse(store.users.at(id))
const branchLabel = (store: Store, id: string) => branchLabelSchema.parse(store.branches.at(id))

export function profileView(store: Store, user: User): Profile {
  return { ...user, organization: store.organizations.at(user.org_id) }
}

export function photosOf(store: Store, ownerId: string) {
  const photos = store.photos.where((photo) => photo.owner_id === ownerId)
  return sortedBy(photos, (photo) => photo.taken_at)
}

export function criteriaOfVisit(store: Store, visitId: string) {
  return criteriaOf(store.templates.at(store.visits.at(visitId).template_id))
}

export function answersByCriterion(store: Store, visitId: string) {
  const answers = store.answers.where((answer) => answer.visit_id === visitId)
  return new Map(answers.map((answer) => [answer.criterion_id, answer]))
}

export function visitView(store: Store, visit: Row<Visit>): Visit {
  return {
    ...visit,
    branch: branchLabel(store, visit.branch_id),
    template: templateLabelSchema.parse(store.templates.at(visit.template_id)),
    inspector: personLabel(store, visit.inspector_id),
  }
}

function followUpLabels(store: Store, row: Row<ActionItem | BranchRequest>) {
  return { branch: branchLabel(store, row.branch_id), creator: personLabel(store, row.created_by) }
}

export function itemView(store: Store, item: Row<ActionItem>): ActionItem {
  return { ...item, ...followUpLabels(store, item), assignee: personLabel(store, item.assignee_id) }
}

function findingOf(store: Store, { visit_id, criterion_id }: Row<ActionItem>): Finding | null {
  if (!visit_id) return null
  const criterion = criteriaOfVisit(store, visit_id).find(({ id }) => id === criterion_id)
  if (!criterion) return null
  const id = answerId(visit_id, criterion.id)
  const { value = null, rating = null, observation = "" } = store.answers.get(id) ?? {}
  return { criterion, value, rating, observation, photos: photosOf(store, id) }
}

export function itemDetail(store: Store, item: Row<ActionItem>): ActionItemDetail {
  const photos = photosOf(store, item.id)
  return { ...itemView(store, item), photos, finding: findingOf(store, item) }
}

export function requestView(store: Store, request: Row<BranchRequest>): BranchRequest {
  const assignee = request.assignee_id ? personLabel(store, request.assignee_id) : null
  return { ...request, ...followUpLabels(store, request), assignee }
}

export function requestDetail(store: Store, request: Row<BranchRequest>): BranchRequestDetail {
  return { ...requestView(store, request), photos: photosOf(store, request.id) }
}
