import type { ActionItem } from "@jawla/domain"
import { FollowUpRow, type RowOptions } from "@/components/follow-ups/follow-up-row"
import type { Synced } from "@/services/sync/views/types"

interface ActionItemRowProps extends RowOptions {
  item: Synced<ActionItem>
}

export function ActionItemRow({ item, ...row }: ActionItemRowProps) {
  return <FollowUpRow {...row} record={item} />
}
