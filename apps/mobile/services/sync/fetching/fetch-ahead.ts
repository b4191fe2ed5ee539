import { offlinePackSchema } from "@jawla/domain"
import { isAccessRefusal } from "@/services/sync/sending/outcomes"
import { raisedFromVisit } from "@/services/sync/sending/plan"
import { confirmFollowUp, confirmVisitDetail } from "@/services/sync/state/confirm"
import type { Moment } from "@/services/sync/state/copies"
import { recordKey, subjectOf } from "@/services/sync/state/keys"
import { prune } from "@/services/sync/state/prune"
import type { SyncContext } from "@/services/sync/sync-context"

async function keepTemplates({ copies, templates }: SyncContext, packed: Set<string>) {
  const templatesOf = (ids: string[]) =>
    new Set(ids.flatMap((id) => copies.record("visit", id)?.template_id ?? []))
  for (const id of templatesOf([...packed])) await templates.keep(id)
  await templates.prune((id) => templatesOf(copies.subjectIds().filter(copies.isKept)).has(id))
}

/** Fetches what a day without signal needs, and drops what it no longer does. */
export function createFetchAhead(context: SyncContext) {
  const { api, clock, copies, queue, signals } = context
  let previousFetch: Moment = 0

  async function dropUnpacked(packed: Set<string>, asOf: Moment) {
    for (const id of copies.subjectIds()) {
      const heardAt = copies.heardAt(recordKey(id))
      if (packed.has(id) || queue.has(id) || heardAt > asOf) continue
      const pruning = prune(context, id)
      // What was just acknowledged stays in memory a while, to correct lists fetched before it.
      const recent = heardAt > previousFetch
      if (!recent && !signals.isFollowed(`shown:${id}`)) copies.forget(id)
      await pruning
    }
    const stillNeeded = context.superseded.filter(({ until }) => until > previousFetch)
    context.superseded.splice(0, Infinity, ...stillNeeded)
    previousFetch = asOf
  }

  return async function fetchAhead() {
    const asOf = copies.now()
    const pack = await clock.learnFrom(() => api.get("/offline", offlinePackSchema))
    const { visits, action_items, requests } = pack
    const packed = new Set([...visits, ...action_items, ...requests].map(({ id }) => id))

    context.onProfile(pack.profile)
    for (const visit of visits) confirmVisitDetail(context, visit, asOf)
    for (const item of action_items) confirmFollowUp(context, "action_item", item, asOf)
    for (const request of requests) confirmFollowUp(context, "request", request, asOf)
    packed.forEach(copies.keep)

    // A visit that was restored or given back takes the work that it had refused.
    for (const entry of queue.failures()) {
      const isBack = packed.has(raisedFromVisit(entry) ?? subjectOf(entry).id)
      if (isBack && isAccessRefusal(entry.failure)) queue.setFailure(entry, undefined)
    }

    try {
      await dropUnpacked(packed, asOf)
      await Promise.all([context.directory.replace(pack), keepTemplates(context, packed)])
    } finally {
      signals.emit("fetched_ahead")
    }
  }
}
