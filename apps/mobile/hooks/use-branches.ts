import {
  type Branch,
  type BranchChange,
  type BranchQuery,
  branchSchema,
  type NewBranch,
  trendPointSchema,
} from "@jawla/domain"
import * as z from "zod"
import {
  type Loadable,
  type PagedList,
  useApiMutation,
  useApiQuery,
  usePages,
} from "@/hooks/use-api"
import { useKnownBranch } from "@/hooks/use-directory"
import { useLive } from "@/hooks/use-live"
import { branchChoices, type BranchSearch } from "@/services/sync/views/choices"

// A branch with no score comes last in either order.
const RANKS: Record<BranchQuery["sort"], (branch: Branch) => number> = {
  name: () => 0,
  lowest_score: ({ latest_score }) => latest_score ?? 101,
  highest_score: ({ latest_score }) => -(latest_score ?? -1),
}

/** While the server is out of reach, the fetched-ahead branches stand in. */
export function useBranches(search: BranchSearch & Pick<BranchQuery, "sort">): PagedList<Branch> {
  const { pages, listFrom, failed } = usePages("branches", "/branches", branchSchema, search)
  const rank = RANKS[search.sort]
  const standIns = useLive(["fetched_ahead"], ({ directory }) =>
    failed ? branchChoices(directory, search).sort((a, b) => rank(a) - rank(b)) : [],
  )
  return listFrom(pages.length > 0 ? pages.flatMap((page) => page.items) : standIns)
}

export function useBranch(id: string): Loadable<Branch> {
  const query = useApiQuery(["branches", id], (api) => api.get(`/branches/${id}`, branchSchema))
  const known = useKnownBranch(id)
  const standsIn = known && query.error && query.error !== "not_found"
  return standsIn ? { ...query, data: known, error: null, stale: true } : query
}

const trendSchema = z.object({ items: z.array(trendPointSchema) })

export function useBranchTrend(id: string) {
  return useApiQuery(["branches", id, "trend"], (api) =>
    api.get(`/branches/${id}/trend`, trendSchema),
  )
}

// A branch's name travels inside other records, and its manager gains access to it.
const CHANGES = ["branches", "users", "visits", "home", "action-items", "requests"] as const

export function useCreateBranch() {
  return useApiMutation(
    (api, branch: NewBranch) => api.post("/branches", branchSchema, branch),
    CHANGES,
  ).mutateAsync
}

export function useChangeBranch() {
  return useApiMutation(
    (api, { id, ...change }: BranchChange & { id: string }) =>
      api.patch(`/branches/${id}`, branchSchema, change),
    CHANGES,
  ).mutateAsync
}
