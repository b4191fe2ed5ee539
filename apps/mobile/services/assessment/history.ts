import type { ActionItem, Criterion, Instant } from "@jawla/domain"
import type { Synced, VisitView } from "@/services/sync/views/types"

/** What is known of a criterion besides its answer. For most criteria, nothing is. */
export interface CriterionHistory {
  /** Raised on this visit. */
  items?: Synced<ActionItem>[]
  /** Raised on the branch's other visits, and not verified yet. */
  earlierItems?: Synced<ActionItem>[]
  lastFailure?: { at: Instant; observation: string }
}

function itemsBy(field: "criterion_id" | "criterion_key", items: Synced<ActionItem>[]) {
  const groups = new Map<string | null, Synced<ActionItem>[]>()
  for (const item of items) groups.set(item[field], [...(groups.get(item[field]) ?? []), item])
  return groups
}

/** Other visits are matched by a criterion's key, which holds from one template version to the next. */
export function indexHistory({ action_items, earlier_items, previous }: VisitView) {
  const items = itemsBy("criterion_id", action_items)
  const earlierItems = itemsBy("criterion_key", earlier_items)
  const failures = new Map(
    previous?.failures.map(({ criterion_key, observation }) => [
      criterion_key,
      { at: previous.completed_at, observation },
    ]),
  )
  return ({ id, key }: Criterion): CriterionHistory => ({
    items: items.get(id),
    earlierItems: earlierItems.get(key),
    lastFailure: failures.get(key),
  })
}
