import {
  type BranchRequest,
  type NewRequest,
  type PersonLabel,
  requestSchema,
  type RequestStatus,
} from "@jawla/domain"
import { useProfile, useWorkspace } from "@/context/session"
import type { FollowUpEdits } from "@/services/sync/state/records"
import { requestOf } from "@/services/sync/views/details"
import { type RequestFilters, requestRule } from "@/services/sync/views/list-rules"
import type { Synced } from "@/services/sync/views/types"
import { editFollowUp, moveFollowUp } from "@/services/sync/work/follow-up-work"
import { type Labels, raiseRequest } from "@/services/sync/work/raise-follow-up"
import type { Loadable, PagedList } from "./use-api"
import { useSubject, useSubjectList } from "./use-subject"

type Assignee = PersonLabel | null

const type = "request"

export function useRequests(filters: RequestFilters): PagedList<Synced<BranchRequest>> {
  const isFetchedAhead = useProfile().role === "inspector"
  return useSubjectList(requestRule(filters), requestSchema, filters, isFetchedAhead)
}

export function useRequest(id: string): Loadable<Synced<BranchRequest>> {
  return useSubject(type, id, requestOf)
}

export function useRequestActions() {
  const workspace = useWorkspace()
  return {
    create: (request: NewRequest, labels: Labels<Assignee>) =>
      raiseRequest(workspace, request, labels),
    edit: (id: string, edits: FollowUpEdits["request"], labels?: { assignee?: Assignee }) =>
      editFollowUp(workspace, { type, id }, { edits, labels: labels ?? {} }),
    move: (id: string, status: RequestStatus) => moveFollowUp(workspace, { type, id }, status),
  }
}
