import { OPEN_ITEM_STATUSES, OPEN_REQUEST_STATUSES } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { ActionItemRow } from "@/components/follow-ups/action-item-row"
import { RequestRow } from "@/components/follow-ups/request-row"
import { PreviewSection } from "@/components/manage/preview-section"
import { Column, Columns } from "@/components/ui/columns"
import { useActionItems } from "@/hooks/use-action-items"
import { useRequests } from "@/hooks/use-requests"
import { useStack } from "@/hooks/use-stack"

export function BranchOpenWork({ branchId }: { branchId: string }) {
  const { t } = useTranslation()
  const { navigate } = useStack()
  const items = useActionItems({ branch_id: branchId, status: OPEN_ITEM_STATUSES })
  const requests = useRequests({ branch_id: branchId, status: OPEN_REQUEST_STATUSES })
  return (
    <Columns className="gap-x-8">
      <Column>
        <PreviewSection
          title={t("branches.openItems.title")}
          list={items}
          empty={t("branches.openItems.empty")}
          renderRow={(item) => (
            <ActionItemRow
              key={item.id}
              hideBranch
              item={item}
              onPress={() => navigate("ActionItem", { id: item.id })}
            />
          )}
          onSeeAll={() =>
            navigate("ActionItems", { scope: "all", branchId, status: [...OPEN_ITEM_STATUSES] })
          }
        />
      </Column>
      <Column>
        <PreviewSection
          title={t("branches.openRequests.title")}
          list={requests}
          empty={t("branches.openRequests.empty")}
          renderRow={(request) => (
            <RequestRow
              key={request.id}
              hideBranch
              request={request}
              onPress={() => navigate("Request", { id: request.id })}
            />
          )}
          onSeeAll={() => navigate("Requests", { branchId, status: [...OPEN_REQUEST_STATUSES] })}
        />
      </Column>
    </Columns>
  )
}
