import {
  type FollowUpType,
  LIMITS,
  type Page,
  pageOf,
  type TimelineEntry,
  timelineEntrySchema,
} from "@jawla/domain"
import { useQuery } from "@tanstack/react-query"
import { useWorkspace } from "@/context/session"
import type { Workspace } from "@/services/account/workspace"
import { recordKey } from "@/services/sync/state/keys"
import { timelineOf } from "@/services/sync/views/details"
import type { Synced } from "@/services/sync/views/types"
import { addComment } from "@/services/sync/work/follow-up-work"
import { type Loadable, loadStateOf } from "./use-api"
import { useLive } from "./use-live"

interface Timeline extends Loadable<Synced<TimelineEntry>[]> {
  addComment(body: string): Promise<void>
}

const timelinePage = pageOf(timelineEntrySchema)

async function fetchTimeline({ api, copies, queue }: Workspace, type: FollowUpType, id: string) {
  const asOf = copies.now()
  const items: TimelineEntry[] = []
  const parent = { parent_type: type, parent_id: id, limit: LIMITS.pageSize.max }
  let cursor: string | null = queue.find("create", recordKey(id)) ? null : ""
  while (cursor !== null) {
    const page: Page<TimelineEntry> = await api.get("/comments", timelinePage, {
      ...parent,
      cursor,
    })
    items.push(...page.items)
    cursor = page.next_cursor
  }
  return { items, asOf }
}

/** Comments and status changes, oldest first. */
export function useTimeline(type: FollowUpType, id: string): Timeline {
  const workspace = useWorkspace()
  const query = useQuery({
    queryKey: ["comments", id],
    queryFn: () => fetchTimeline(workspace, type, id),
  })
  const fetched = query.data
  const entries = useLive([`subject:${id}`], (local) => timelineOf(local, id, fetched))
  const canDraw = fetched !== undefined || entries.length > 0
  return {
    data: canDraw ? entries : undefined,
    ...loadStateOf(query, canDraw),
    addComment: (body) => addComment(workspace, { type, id }, body),
  }
}
