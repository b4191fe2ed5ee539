import type { BranchRequest } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { FollowUpRow, type RowOptions } from "@/components/follow-ups/follow-up-row"
import type { Synced } from "@/services/sync/views/types"

interface RequestRowProps extends RowOptions {
  request: Synced<BranchRequest>
}

export function RequestRow({ request, ...row }: RequestRowProps) {
  const { t } = useTranslation()
  return <FollowUpRow {...row} record={request} kind={t(`requests.types.${request.type}`)} />
}
