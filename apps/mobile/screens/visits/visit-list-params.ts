import { OPEN_VISIT_STATUSES } from "@jawla/domain"
import type { Routes } from "@/lib/routes"
import type { VisitFilters } from "@/services/sync/views/list-rules"

export type VisitListParams = NonNullable<Routes["Visits"]>

export interface VisitFilterProps {
  params: VisitListParams
  onChange: (change: VisitListParams) => void
}

export const NO_FILTERS = { branchId: undefined, from: undefined, to: undefined }

const STATUSES = {
  upcoming: ["scheduled"],
  in_progress: ["in_progress"],
  completed: ["completed"],
  cancelled: ["cancelled"],
  open: OPEN_VISIT_STATUSES,
} as const

/** The dates filter by the day that a row shows: of completion once there is one. */
export function visitFiltersOf(params: VisitListParams): VisitFilters {
  const { tab = "upcoming", branchId, from, to } = params
  const dates = tab === "completed" ? { completed_from: from, completed_to: to } : { from, to }
  return { status: STATUSES[tab], branch_id: branchId, ...dates }
}
