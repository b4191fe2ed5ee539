// What visits, action items and requests share: they are drawn with the queue laid over them.
import { useQuery } from "@tanstack/react-query"
import type * as z from "zod"
import type { Resource } from "@/context/queries"
import { useWorkspace } from "@/context/session"
import type { Params } from "@/services/api/transport"
import { fetchSubject } from "@/services/sync/fetching/fetch-subject"
import type { LocalData } from "@/services/sync/state/local-data"
import type { Subject } from "@/services/sync/state/records"
import { listOf, type ListRows, type ListRule } from "@/services/sync/views/lists"
import type { Synced } from "@/services/sync/views/types"
import { type Loadable, loadStateOf, type PagedList, usePages } from "./use-api"
import { useLive } from "./use-live"

const RESOURCES: Record<Subject["type"], Resource> = {
  visit: "visits",
  action_item: "action-items",
  request: "requests",
}

export function useSubject<View>(
  type: Subject["type"],
  id: string,
  view: (local: LocalData, id: string) => View | undefined,
): Loadable<View> {
  const workspace = useWorkspace()
  const data = useLive(["records", "sync_states", `shown:${id}`], (local) => view(local, id))
  // The reply goes into the device's copies. The query only tracks the fetch.
  const query = useQuery({
    queryKey: [RESOURCES[type], "copy", id],
    queryFn: () => fetchSubject(workspace, { type, id }).then(() => null),
    gcTime: 0,
  })
  return { data, ...loadStateOf(query, data !== undefined) }
}

/** With `isFetchedAhead`, the device holds the user's own rows, so offline, none is no error. */
export function useSubjectList<Type extends Subject["type"]>(
  rule: ListRule<Type>,
  rowSchema: z.ZodType<ListRows[Type]>,
  filters: Params,
  isFetchedAhead = false,
): PagedList<Synced<ListRows[Type]>> {
  const resource = RESOURCES[rule.type]
  const { pages, listFrom, failed } = usePages(resource, `/${resource}`, rowSchema, filters)
  const rows = useLive(["records", "sync_states"], (local) => listOf(local, rule, pages))
  const hasFetched = useLive(["fetched_ahead"], ({ directory }) => directory.isFetched())
  return listFrom(rows, failed && isFetchedAhead && hasFetched)
}
