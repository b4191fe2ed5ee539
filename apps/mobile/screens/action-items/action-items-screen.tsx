import { ACTION_ITEM_STATUSES, OPEN_ITEM_STATUSES } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { ActionItemRow } from "@/components/follow-ups/action-item-row"
import { FollowUpList } from "@/components/follow-ups/follow-up-list"
import {
  choiceFilter,
  useBranchFilter,
  useStatusFilter,
} from "@/components/follow-ups/list-filters"
import { ListDetail } from "@/components/ui/list-detail"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useActionItems } from "@/hooks/use-action-items"
import { useSelection } from "@/hooks/use-selection"
import { DUE_FILTERS, type ScreenProps } from "@/lib/routes"
import { ActionItemDetail } from "@/screens/action-items/action-item-screen"
import { itemFilters, scopesFor } from "@/screens/action-items/item-filters"

export function ActionItemsScreen({ route, navigation }: ScreenProps<"ActionItems">) {
  const { t } = useTranslation()
  const { today } = useFormat()
  const profile = useProfile()
  const selection = useSelection("ActionItem")
  const { status, branchId } = route.params ?? {}
  const due = route.params?.due
  const { scope, scopes } = scopesFor(profile, route.params?.scope)
  const list = useActionItems(itemFilters({ scope, status, due, branchId }, profile, today))

  const byBranch = useBranchFilter(branchId, (id) => navigation.setParams({ branchId: id }))
  const byStatus = useStatusFilter(
    {
      widest: [
        { value: [...ACTION_ITEM_STATUSES], label: t("followUps.filters.anyStatus") },
        { value: undefined, label: t("actionItems.unverified") },
      ],
      outstanding: OPEN_ITEM_STATUSES,
      each: ACTION_ITEM_STATUSES,
    },
    status,
    (statuses) => navigation.setParams({ status: statuses }),
  )
  const byDueDate = choiceFilter(
    t("followUps.fields.dueDate"),
    [
      { value: undefined, label: t("actionItems.dueFilters.any") },
      ...DUE_FILTERS.map((value) => ({ value, label: t(`actionItems.dueFilters.${value}`) })),
    ],
    due,
    (filter) => navigation.setParams({ due: filter }),
  )

  return (
    <ListDetail
      selection={selection}
      renderDetail={(id) => <ActionItemDetail id={id} />}
      placeholder={{ icon: "flag", title: t("actionItems.choose") }}
    >
      <FollowUpList
        title={t("navigation.ActionItems")}
        list={list}
        renderRow={(item) => (
          <ActionItemRow
            item={item}
            hideAssignee={scope === "mine"}
            selected={item.id === selection.selectedId}
            onPress={() => selection.select(item.id)}
          />
        )}
        tab={scope}
        filters={scope === "to_verify" ? [byBranch, byDueDate] : [byBranch, byStatus, byDueDate]}
        empty={{
          icon: scope === "to_verify" ? "check-circle" : "flag",
          title: t(`actionItems.empty.${scope}.title`),
          message: t(`actionItems.empty.${scope}.message`),
          offersCreate: scope === "all" || scope === "branch",
        }}
        create={{
          label: t("actionItems.new"),
          onPress: () => navigation.navigate("ActionItemForm", { branchId }),
        }}
      >
        <SegmentedControl
          tabs
          label={t("actionItems.scope")}
          options={scopes.map((value) => ({ value, label: t(`actionItems.scopes.${value}`) }))}
          value={scope}
          onChange={(chosen) => navigation.setParams({ scope: chosen })}
        />
      </FollowUpList>
    </ListDetail>
  )
}
