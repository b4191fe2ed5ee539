import { isFailure, type VisitDetail } from "@jawla/domain"
import { and, desc, eq, isNotNull, lt, ne, or, type SQL, sql } from "drizzle-orm"
import { alias, type PgColumn } from "drizzle-orm/pg-core"
import { EARLIEST_DUE, itemJson } from "./action-items"
import { answerJson } from "./answers"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { lookups } from "./lookups"
import { jsonObject, many, one, oneOrNull, type ValueOf } from "./nesting"
import { sortedBy } from "./paging"
import { actionItems } from "./schema/follow-ups"
import { hasStatus } from "./schema/record-parts"
import { criteria, templates } from "./schema/templates"
import { answers, visits } from "./schema/visits"
import { isUnverified, itemVisibleTo, type Viewer, visitVisibleTo } from "./visibility"
import { visitFields } from "./visits"

const earlier = alias(visits, "earlier")

const templateOf = (visit: { template_id: PgColumn }) => ({
  from: templates,
  where: eq(templates.id, visit.template_id),
})

/** The answers that may have failed, with what `isFailure` needs to tell. */
const suspects = many(
  jsonObject({
    value: answers.value,
    rating: answers.rating,
    observation: answers.observation,
    criterion: one(jsonObject({ key: criteria.key, max_rating: criteria.max_rating }), {
      from: criteria,
      where: eq(criteria.id, answers.criterion_id),
    }),
  }),
  {
    from: answers,
    where: and(
      eq(answers.visit_id, earlier.id),
      or(eq(answers.value, "fail"), isNotNull(answers.rating)),
    ),
  },
)

function previousVisit(viewer: Viewer) {
  const { id: visit_id, completed_at, score } = earlier
  const pass_threshold = one(templates.pass_threshold, templateOf(earlier))
  return oneOrNull(jsonObject({ visit_id, completed_at, score, pass_threshold, suspects }), {
    from: earlier,
    where: and(
      eq(earlier.branch_id, visits.branch_id),
      hasStatus(earlier, ["completed"]),
      lt(completed_at, sql`coalesce(${visits.completed_at}, 'infinity')`),
      visitVisibleTo(viewer, earlier),
      eq(
        one(templates.family_id, templateOf(earlier)),
        one(templates.family_id, templateOf(visits)),
      ),
    ),
    orderBy: [desc(completed_at), desc(earlier.serial)],
    limit: 1,
  })
}

/** What `toVisitDetail` takes. */
export function wholeVisitJson(viewer: Viewer) {
  const items = (...conditions: SQL[]) =>
    many(itemJson, {
      from: actionItems,
      where: and(...conditions, itemVisibleTo(viewer)),
      orderBy: sortedBy(EARLIEST_DUE),
    })
  return jsonObject({
    ...visitFields,
    answers: many(answerJson, { from: answers, where: eq(answers.visit_id, visits.id) }),
    action_items: items(eq(actionItems.visit_id, visits.id)),
    earlier_items: items(
      ne(visits.status, "completed"),
      eq(actionItems.branch_id, visits.branch_id),
      ne(actionItems.visit_id, visits.id),
      isNotNull(actionItems.criterion_id),
      isUnverified,
    ),
    previous: previousVisit(viewer),
  })
}

export function toVisitDetail({
  previous,
  ...visit
}: ValueOf<ReturnType<typeof wholeVisitJson>>): VisitDetail {
  if (!previous?.completed_at) return { ...visit, previous: null }
  const { visit_id, completed_at, score } = previous
  const failures = previous.suspects
    .filter((answer) => isFailure(answer.criterion, answer, previous.pass_threshold))
    .map(({ criterion, observation }) => ({ criterion_key: criterion.key, observation }))
  return { ...visit, previous: { visit_id, completed_at, score, failures } }
}

const wholeVisits = lookups("whole_visit", {
  from: visits,
  visibleTo: visitVisibleTo,
  json: wholeVisitJson,
})

export async function requireVisitDetail(db: Queryable, caller: Caller, id: string) {
  return toVisitDetail(await wholeVisits.require(db, caller, id))
}
