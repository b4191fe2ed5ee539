import {
  decideFollowUpChange,
  newRequestSchema,
  notAfter,
  requestChangeSchema,
  type RequestQuery,
  requestQuerySchema,
  requestWorkflow,
} from "@jawla/domain"
import { type Context, isRepeat, parse, type Routes } from "../context"
import { matching, page } from "../lists"
import { requestDetail, requestView } from "../views"
import { branches, requests, users } from "../visibility"
import { addToTimeline } from "./comments"

export function findRequests(context: Context, { type, branch_id, status }: Partial<RequestQuery>) {
  return requests
    .all(context)
    .filter(matching({ type, branch_id, status }))
    .map((request) => requestView(context.store, request))
    .toReversed()
}

const readRequest = (context: Context, id: string) =>
  requestDetail(context.store, requests.find(context, id))

export const requestRoutes: Routes = {
  "GET /requests"(context) {
    const query = parse(requestQuerySchema, context.query)
    return page(findRequests(context, query), query)
  },

  "GET /requests/:id": (context) => readRequest(context, context.id),

  "POST /requests"(context) {
    const { store, user, now } = context
    const request = parse(newRequestSchema, context.body)
    const earlier = store.requests.get(request.id)
    if (isRepeat(context, earlier?.created_by)) return readRequest(context, request.id)
    branches.find(context, request.branch_id)
    if (request.assignee_id) users.find(context, request.assignee_id)
    store.requests.add({
      ...request,
      org_id: user.org_id,
      created_by: user.id,
      created_at: notAfter(request.created_at, now),
      status: "open",
    })
    return readRequest(context, request.id)
  },

  "PATCH /requests/:id"(context) {
    const { store, user, id } = context
    const change = parse(requestChangeSchema, context.body)
    const request = readRequest(context, id)
    if (change.change_id && store.timeline.has(change.change_id)) return request
    if (request.type === "task") delete change.category
    const { edits, newStatus } = decideFollowUpChange(requestWorkflow, user, request, change)
    if (edits.assignee_id) users.find(context, edits.assignee_id)
    if (newStatus) {
      store.requests.update(id, { status: newStatus })
      addToTimeline(context, {
        id: change.change_id,
        parent_type: "request",
        parent_id: id,
        from_status: request.status,
        to_status: newStatus,
        created_at: change.changed_at,
      })
    }
    return requestDetail(store, store.requests.update(id, edits))
  },
}
