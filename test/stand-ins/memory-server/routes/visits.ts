import {
  assertCanInspect,
  assertSchedulable,
  dayIn,
  decideVisitChange,
  isFailure,
  newVisitSchema,
  type Visit,
  visitChangeSchema,
  type VisitDetail,
  visitQuerySchema,
} from "@jawla/domain"
import { assertAdministers, type Context, parse, type Routes } from "../context"
import { matching, page, sortedBy, within } from "../lists"
import type { Row } from "../store"
import { answersByCriterion, criteriaOfVisit, itemView, photosOf, visitView } from "../views"
import { actionItems, branches, templates, users, visits } from "../visibility"

function previousOf(context: Context, visit: Row<Visit>): VisitDetail["previous"] {
  const { store } = context
  const templateOf = (row: Row<Visit>) => store.templates.at(row.template_id)
  const earlier = visits
    .all(context)
    .filter(matching({ branch_id: visit.branch_id, status: "completed" }))
    .filter((other) => templateOf(other).family_id === templateOf(visit).family_id)
    .filter((other) => !visit.completed_at || String(other.completed_at) < visit.completed_at)
  const previous = sortedBy(earlier, (other) => other.completed_at).at(-1)
  if (!previous?.completed_at) return null

  const { id, completed_at, score } = previous
  const answers = answersByCriterion(store, id)
  const failures = criteriaOfVisit(store, id).flatMap((criterion) => {
    const answer = answers.get(criterion.id)
    return answer && isFailure(criterion, answer, templateOf(previous).pass_threshold)
      ? { criterion_key: criterion.key, observation: answer.observation }
      : []
  })
  return { visit_id: id, completed_at, score, failures }
}

export function visitDetail(context: Context, visit: Row<Visit>): VisitDetail {
  const { store } = context
  const items = sortedBy(actionItems.all(context), (item) => item.due_date)
    .filter(matching({ branch_id: visit.branch_id }))
    .map((item) => itemView(store, item))
  const earlierItems = items.filter(
    (item) => item.visit_id !== visit.id && item.criterion_id && item.status !== "verified",
  )
  return {
    ...visitView(store, visit),
    answers: store.answers
      .where((answer) => answer.visit_id === visit.id)
      .map((answer) => ({ ...answer, photos: photosOf(store, answer.id) })),
    action_items: items.filter((item) => item.visit_id === visit.id),
    earlier_items: visit.status === "completed" ? [] : earlierItems,
    previous: previousOf(context, visit),
  }
}

export const visitRoutes: Routes = {
  "GET /visits"(context) {
    const { store, user } = context
    const query = parse(visitQuerySchema, context.query)
    const { time_zone } = store.organizations.at(user.org_id)
    const found = visits
      .all(context)
      .filter(matching({ status: query.status, branch_id: query.branch_id }))
      .filter((visit) => within(visit.planned_date, query.from, query.to))
      .filter(({ completed_at }) => {
        const day = completed_at && dayIn(time_zone, completed_at)
        return within(day, query.completed_from, query.completed_to)
      })
      .map((visit) => visitView(store, visit))
    return query.status?.join() === "completed"
      ? page(sortedBy(found, (visit) => visit.completed_at).toReversed(), query)
      : page(
          sortedBy(found, (visit) => visit.planned_date),
          query,
        )
  },

  "GET /visits/:id": (context) => visitDetail(context, visits.find(context, context.id)),

  "POST /visits"(context) {
    const { store, user, today } = context
    assertAdministers(context)
    const visit = parse(newVisitSchema, context.body)
    if (store.visits.has(visit.id)) return visitView(store, visits.find(context, visit.id))
    const plan = {
      branch: branches.find(context, visit.branch_id),
      template: templates.find(context, visit.template_id),
      inspector: users.find(context, visit.inspector_id),
      planned_date: visit.planned_date,
    }
    assertSchedulable(plan, today)
    const notYet = { started_at: null, completed_at: null, cancelled_at: null, score: null }
    const row = store.visits.add({ ...visit, ...notYet, org_id: user.org_id, status: "scheduled" })
    return visitView(store, row)
  },

  "PATCH /visits/:id"(context) {
    const { store, user, id, body } = context
    const change = parse(visitChangeSchema, body)
    const edits = decideVisitChange(
      user,
      visitView(store, visits.find(context, id)),
      change,
      context,
    )
    if (edits.inspector_id) assertCanInspect(users.find(context, edits.inspector_id))
    return visitView(store, store.visits.update(id, edits))
  },
}
