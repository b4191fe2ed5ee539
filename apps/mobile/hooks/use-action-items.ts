import {
  type ActionItem,
  actionItemSchema,
  type ActionItemStatus,
  type NewActionItem,
  OPEN_ITEM_STATUSES,
  type PersonLabel,
} from "@jawla/domain"
import { useProfile, useWorkspace } from "@/context/session"
import type { FollowUpEdits } from "@/services/sync/state/records"
import { actionItemOf } from "@/services/sync/views/details"
import { type ActionItemFilters, actionItemRule } from "@/services/sync/views/list-rules"
import type { ActionItemView, Synced } from "@/services/sync/views/types"
import { editFollowUp, moveFollowUp } from "@/services/sync/work/follow-up-work"
import { type Labels, raiseActionItem } from "@/services/sync/work/raise-follow-up"
import type { Loadable, PagedList } from "./use-api"
import { useSubject, useSubjectList } from "./use-subject"
import { useToday } from "./use-today"

const type = "action_item"

export function useActionItems(filters: ActionItemFilters): PagedList<Synced<ActionItem>> {
  const profile = useProfile()
  const rule = actionItemRule(filters, profile, useToday())
  const onlyOpen = filters.status?.every((status) => OPEN_ITEM_STATUSES.includes(status))
  const isFetchedAhead = filters.assignee_id === profile.id && onlyOpen
  return useSubjectList(rule, actionItemSchema, filters, isFetchedAhead)
}

export function useActionItem(id: string): Loadable<ActionItemView> {
  return useSubject(type, id, actionItemOf)
}

export function useActionItemActions() {
  const workspace = useWorkspace()
  return {
    create: (
      item: NewActionItem,
      labels: Labels<PersonLabel>,
      options?: { fromLateWork?: boolean },
    ) => raiseActionItem(workspace, item, labels, options),
    edit: (id: string, edits: FollowUpEdits["action_item"], labels?: { assignee?: PersonLabel }) =>
      editFollowUp(workspace, { type, id }, { edits, labels: labels ?? {} }),
    move: (id: string, status: ActionItemStatus) => moveFollowUp(workspace, { type, id }, status),
  }
}
