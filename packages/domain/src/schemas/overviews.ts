// Replies that gather several resources, so that a screen or a sync run needs one request.
import * as z from "zod"
import { actionItemDetailSchema } from "./action-items"
import { branchSchema } from "./branches"
import { requestDetailSchema } from "./requests"
import { personSchema, profileSchema } from "./users"
import { visitDetailSchema, visitSchema } from "./visits"

/** Home stops counting here and shows "99+", so that it costs the same in a chain of any size. */
export const HOME_COUNT_CAP = 100

export const homeSchema = z.object({
  today: z.iso.date(),
  /** Scheduled or in progress, earliest first; each list holds at most 20. */
  overdue_visits: z.array(visitSchema),
  today_visits: z.array(visitSchema),
  upcoming_visits: z.array(visitSchema),
  counts: z.object({
    overdue_visits: z.int(),
    today_visits: z.int(),
    my_open_items: z.int(),
    items_to_verify: z.int(),
    open_requests: z.int(),
  }),
})
export type Home = z.infer<typeof homeSchema>

/**
 * What one user needs for a day without signal. Templates are fetched apart, once each, because a
 * published version never changes.
 */
export const offlinePackSchema = z.object({
  server_time: z.iso.datetime(),
  profile: profileSchema,
  visits: z.array(visitDetailSchema),
  branches: z.array(branchSchema),
  people: z.array(personSchema),
  action_items: z.array(actionItemDetailSchema),
  requests: z.array(requestDetailSchema),
})
export type OfflinePack = z.infer<typeof offlinePackSchema>
