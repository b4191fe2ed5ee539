import { OPEN_REQUEST_STATUSES, REQUEST_STATUSES, REQUEST_TYPES } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { FollowUpList } from "@/components/follow-ups/follow-up-list"
import { useBranchFilter, useStatusFilter } from "@/components/follow-ups/list-filters"
import { RequestRow } from "@/components/follow-ups/request-row"
import { Chips } from "@/components/ui/chips"
import { ListDetail } from "@/components/ui/list-detail"
import { useRequests } from "@/hooks/use-requests"
import { useSelection } from "@/hooks/use-selection"
import type { ScreenProps } from "@/lib/routes"
import { RequestDetail } from "@/screens/requests/request-screen"

export function RequestsScreen({ route, navigation }: ScreenProps<"Requests">) {
  const { t } = useTranslation()
  const selection = useSelection("Request")
  const { type, status, branchId } = route.params ?? {}
  const list = useRequests({ type, status, branch_id: branchId })

  const byBranch = useBranchFilter(branchId, (id) => navigation.setParams({ branchId: id }))
  const byStatus = useStatusFilter(
    {
      widest: [{ value: undefined, label: t("followUps.filters.anyStatus") }],
      outstanding: OPEN_REQUEST_STATUSES,
      each: REQUEST_STATUSES,
    },
    status,
    (statuses) => navigation.setParams({ status: statuses }),
  )

  return (
    <ListDetail
      selection={selection}
      renderDetail={(id) => <RequestDetail id={id} />}
      placeholder={{ icon: "tool", title: t("requests.choose") }}
    >
      <FollowUpList
        title={t("navigation.Requests")}
        list={list}
        renderRow={(request) => (
          <RequestRow
            request={request}
            selected={request.id === selection.selectedId}
            onPress={() => selection.select(request.id)}
          />
        )}
        tab={type}
        filters={[byBranch, byStatus]}
        empty={{
          icon: "tool",
          title: t(`requests.empty.${type ?? "all"}`),
          message: t("requests.empty.message"),
          offersCreate: true,
        }}
        create={{
          label: t("requests.new"),
          onPress: () => navigation.navigate("RequestForm", { branchId, type }),
        }}
      >
        <Chips
          label={t("requests.type")}
          options={[
            { value: undefined, label: t("common.all") },
            ...REQUEST_TYPES.map((value) => ({ value, label: t(`requests.types.${value}`) })),
          ]}
          value={type}
          onChange={(chosen) => navigation.setParams({ type: chosen })}
        />
      </FollowUpList>
    </ListDetail>
  )
}
