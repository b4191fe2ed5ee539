import { canAdminister } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { AppHeader } from "@/components/shell/app-header"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { ListDetail } from "@/components/ui/list-detail"
import { PagedRows } from "@/components/ui/paged-rows"
import { Screen } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { VisitRow } from "@/components/visits/visit-row"
import { useProfile } from "@/context/session"
import { useSelection } from "@/hooks/use-selection"
import { useVisits } from "@/hooks/use-visits"
import type { ScreenProps } from "@/lib/routes"
import { VisitFilterChips } from "@/screens/visits/visit-filter-chips"
import { VisitFilterSheet } from "@/screens/visits/visit-filter-sheet"
import { NO_FILTERS, visitFiltersOf } from "@/screens/visits/visit-list-params"
import { VisitDetail } from "@/screens/visits/visit-screen"

const TABS = ["upcoming", "in_progress", "completed"] as const

export function VisitsScreen({ route, navigation }: ScreenProps<"Visits">) {
  const { t } = useTranslation()
  const administers = canAdminister(useProfile())
  const selection = useSelection("Visit")
  const params = route.params ?? {}
  const { tab = "upcoming" } = params
  const list = useVisits(visitFiltersOf(params))
  const schedule = () => navigation.navigate("VisitForm", { branchId: params.branchId })

  const offersSchedule = administers && tab === "upcoming"
  const empty =
    (params.branchId ?? params.from ?? params.to) ? (
      <EmptyState icon="search" title={t("common.noMatches.title")}>
        <Button
          variant="secondary"
          label={t("common.clearFilters")}
          onPress={() => navigation.setParams(NO_FILTERS)}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="clipboard"
        title={t(`visits.empty.${tab}`)}
        message={t(offersSchedule ? "home.noVisits.operations" : `visits.emptyHints.${tab}`)}
      >
        {offersSchedule && (
          <Button icon="plus" label={t("visits.schedule.submit")} onPress={schedule} />
        )}
      </EmptyState>
    )

  return (
    <ListDetail
      selection={selection}
      renderDetail={(id) => <VisitDetail id={id} />}
      placeholder={{ icon: "clipboard", title: t("visits.choose") }}
    >
      <Screen>
        <AppHeader
          title={t("navigation.Visits")}
          actions={<VisitFilterSheet params={params} onChange={navigation.setParams} />}
        />
        <SegmentedControl
          tabs
          label={t("navigation.Visits")}
          options={TABS.map((value) => ({ value, label: t(`visits.tabs.${value}`) }))}
          value={TABS.find((value) => value === tab)}
          onChange={(value) => navigation.setParams({ tab: value })}
          className="mx-4 mb-2"
        />
        <VisitFilterChips params={params} onChange={navigation.setParams} />
        <PagedRows
          key={tab}
          list={list}
          empty={empty}
          renderRow={(visit) => (
            <VisitRow
              visit={visit}
              selected={visit.id === selection.selectedId}
              onPress={() => selection.select(visit.id)}
            />
          )}
        />
        {administers && <FloatingButton label={t("visits.schedule.action")} onPress={schedule} />}
      </Screen>
    </ListDetail>
  )
}
