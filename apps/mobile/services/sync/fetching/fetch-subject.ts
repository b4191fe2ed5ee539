import { visitDetailSchema } from "@jawla/domain"
import { errorCodeOf } from "@/services/api/app-error"
import { FOLLOW_UP_ROUTES } from "@/services/sync/follow-up-routes"
import { confirmFollowUp, confirmVisitDetail } from "@/services/sync/state/confirm"
import type { Moment } from "@/services/sync/state/copies"
import { recordKey } from "@/services/sync/state/keys"
import { isOwnOpenVisit, prune } from "@/services/sync/state/prune"
import type { FollowUpSubject, Subject } from "@/services/sync/state/records"
import type { SyncContext } from "@/services/sync/sync-context"

async function fetchVisit(context: SyncContext, id: string, asOf: Moment) {
  const visit = await context.api.get(`/visits/${id}`, visitDetailSchema)
  confirmVisitDetail(context, visit, asOf)
  if (!isOwnOpenVisit(context, id)) return
  context.copies.keep(id)
  // The next fetch-ahead tries again.
  context.templates.keep(visit.template_id).catch(() => undefined)
}

async function fetchFollowUp(context: SyncContext, { type, id }: FollowUpSubject, asOf: Moment) {
  if (context.queue.find("create", recordKey(id))) return
  const { path, detailSchema } = FOLLOW_UP_ROUTES[type]
  confirmFollowUp(context, type, await context.api.get(`${path}/${id}`, detailSchema), asOf)
}

/** Brings the copies of one visit, item or request up to date. */
export async function fetchSubject(context: SyncContext, subject: Subject) {
  const { copies, queue } = context
  const asOf = copies.now()
  try {
    if (subject.type === "visit") await fetchVisit(context, subject.id, asOf)
    else await fetchFollowUp(context, subject, asOf)
  } catch (error) {
    const hidden =
      errorCodeOf(error) === "not_found" && copies.heardAt(recordKey(subject.id)) < asOf
    if (hidden && !queue.has(subject.id)) {
      void prune(context, subject.id)
      copies.forget(subject.id)
    }
    throw error
  }
}
