import { branchSchema, pageOf } from "@jawla/domain"
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query"
import { useWorkspace } from "@/context/session"
import { loadStateOf } from "@/hooks/use-api"

const AT_A_TIME = 20

/** The branches behind a user's ids, of which there can be hundreds, a request's worth at a time. */
export function useNamedBranches(ids: readonly string[]) {
  const { api } = useWorkspace()
  const query = useInfiniteQuery({
    queryKey: ["branches", "named", ids],
    initialPageParam: 0,
    queryFn: ({ pageParam: first }) =>
      api.get("/branches", pageOf(branchSchema), { ids: ids.slice(first, first + AT_A_TIME) }),
    getNextPageParam: (_page, _pages, first) => first + AT_A_TIME,
    placeholderData: keepPreviousData,
    enabled: ids.length > 0,
  })
  const pages = query.data?.pages ?? []
  const branches = pages.flatMap((page) => page.items).filter(({ id }) => ids.includes(id))
  return {
    ...loadStateOf(query, branches.length > 0),
    branches,
    left: branches.length > 0 ? Math.max(0, ids.length - pages.length * AT_A_TIME) : 0,
    loadMore: () => void query.fetchNextPage(),
  }
}
