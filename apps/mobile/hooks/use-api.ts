import { pageOf } from "@jawla/domain"
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import type * as z from "zod"
import type { Resource } from "@/context/queries"
import { useAccount, useSession, useWorkspace } from "@/context/session"
import type { ApiClient } from "@/services/api/api-client"
import { type AppError, type ErrorCode, errorCodeOf } from "@/services/api/app-error"
import type { Params } from "@/services/api/transport"
import type { Fetched } from "@/services/sync/views/lists"

interface LoadState {
  /** There is nothing to draw yet. */
  loading: boolean
  /** There is nothing to draw, and this is why. */
  error: ErrorCode | null
  /** What is drawn comes from the device, because the last fetch failed. */
  stale: boolean
  refresh(): Promise<void>
}

export interface Loadable<Data> extends LoadState {
  data: Data | undefined
}

export interface PagedList<Row> extends LoadState {
  items: Row[]
  hasMore: boolean
  loadingMore: boolean
  loadMore(): void
}

interface QueryOptions {
  enabled?: boolean
}

interface PageOptions extends QueryOptions {
  /** Keeps apart two lists that read one address with different schemas. */
  variant?: string
}

interface Fetching {
  error: unknown
  isFetching: boolean
  refetch(): Promise<unknown>
}

export function loadStateOf(query: Fetching, canDraw: boolean): LoadState {
  const { error, refetch } = query
  return {
    loading: !canDraw && query.isFetching,
    error: !canDraw && error && !query.isFetching ? errorCodeOf(error) : null,
    stale: canDraw && Boolean(error),
    refresh: async () => void (await refetch()),
  }
}

function useApi(): ApiClient {
  const session = useSession()
  const { publicApi } = useAccount()
  return session.status === "signed_in" ? session.workspace.api : publicApi
}

export function useApiQuery<Data>(
  queryKey: readonly [Resource | "sign-up", ...unknown[]],
  fetch: (api: ApiClient) => Promise<Data>,
  { enabled }: QueryOptions = {},
): Loadable<Data> {
  const api = useApi()
  const query = useQuery({ queryKey, queryFn: () => fetch(api), enabled })
  return { data: query.data, ...loadStateOf(query, query.data !== undefined) }
}

const NO_PAGES: never[] = []

/** A list's pages as the server gave them. `listFrom` turns the rows to draw into a `PagedList`. */
export function usePages<Row>(
  resource: Resource,
  path: string,
  rowSchema: z.ZodType<Row>,
  params: Params,
  { enabled, variant }: PageOptions = {},
) {
  const { api, copies } = useWorkspace()
  const query = useInfiniteQuery({
    queryKey: [resource, "pages", path, params, variant],
    initialPageParam: "",
    queryFn: async ({ pageParam: cursor }) => {
      const asOf = copies.now()
      const page = await api.get(path, pageOf(rowSchema), { ...params, cursor })
      return { ...page, asOf, hasMore: page.next_cursor !== null }
    },
    getNextPageParam: (page) => page.next_cursor,
    enabled,
  })
  const pages: Fetched<Row>[] = query.data?.pages ?? NO_PAGES

  function listFrom<Shown>(items: Shown[], isKnownOffline = false): PagedList<Shown> {
    const { hasNextPage, fetchNextPage } = query
    return {
      ...loadStateOf(query, pages.length > 0 || items.length > 0 || isKnownOffline),
      items,
      hasMore: hasNextPage,
      loadingMore: query.isFetchingNextPage,
      loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    }
  }

  return { pages, listFrom, failed: query.isError }
}

export function usePagedQuery<Row>(
  resource: Resource,
  path: string,
  rowSchema: z.ZodType<Row>,
  params: Params = {},
  options?: QueryOptions,
): PagedList<Row> {
  const { pages, listFrom } = usePages(resource, path, rowSchema, params, options)
  return listFrom(pages.flatMap((page) => page.items))
}

/** A change that needs a connection. Afterwards, the resources that it names are fetched again. */
export function useApiMutation<Result, Input = void>(
  send: (api: ApiClient, input: Input) => Promise<Result>,
  changes: readonly Resource[] = [],
) {
  const api = useApi()
  const session = useSession()
  const client = useQueryClient()

  function refetch() {
    for (const root of changes) void client.invalidateQueries({ queryKey: [root] })
    if (session.status === "signed_in") void session.workspace.sync.fetchAhead()
  }

  return useMutation<Result, AppError, Input>({
    mutationFn: (input) => send(api, input),
    onSuccess: refetch,
    // A conflict means that the screen shows a record as it no longer is.
    onError: (error) => error.status === 409 && refetch(),
  })
}
