import { BRANCH_SORTS, canAdminister } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { AppHeader } from "@/components/shell/app-header"
import { Button } from "@/components/ui/button"
import { Chips } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { ListDetail } from "@/components/ui/list-detail"
import { PagedRows } from "@/components/ui/paged-rows"
import { Screen } from "@/components/ui/screen"
import { SearchInput } from "@/components/ui/search-input"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useBranches } from "@/hooks/use-branches"
import { useSelection } from "@/hooks/use-selection"
import type { ScreenProps } from "@/lib/routes"
import { BranchRow } from "@/screens/branches/branch-row"
import { BranchDetail } from "@/screens/branches/branch-screen"

export function BranchesScreen({ route, navigation }: ScreenProps<"Branches">) {
  const { t } = useTranslation()
  const { locale } = useFormat()
  const profile = useProfile()
  const administers = canAdminister(profile)
  const selection = useSelection("Branch")
  const { q = "", sort = "name" } = route.params ?? {}
  const list = useBranches({ q, sort, locale })
  const add = () => navigation.navigate("BranchForm")

  const empty = q ? (
    <EmptyState icon="search" title={t("common.noMatches.title")} />
  ) : (
    <EmptyState
      icon="map-pin"
      title={t("branches.empty.title")}
      message={t(administers ? "branches.empty.operations" : "branches.empty.others")}
    >
      {administers && <Button icon="plus" label={t("branches.empty.action")} onPress={add} />}
    </EmptyState>
  )

  return (
    <ListDetail
      selection={selection}
      renderDetail={(id) => <BranchDetail id={id} />}
      placeholder={{ icon: "map-pin", title: t("branches.choose") }}
    >
      <Screen>
        <AppHeader
          title={t("navigation.Branches")}
          subtitle={profile.role === "inspector" ? t("branches.ownScores") : undefined}
        />
        <SearchInput
          label={t("branches.search")}
          value={q}
          onChange={(query) => navigation.setParams({ q: query })}
          className="mx-4"
        />
        <Chips
          label={t("branches.sortBy")}
          options={BRANCH_SORTS.map((value) => ({ value, label: t(`branches.sorts.${value}`) }))}
          value={sort}
          onChange={(value) => navigation.setParams({ sort: value })}
          className="mx-4 mt-1"
        />
        <PagedRows
          key={sort}
          list={list}
          empty={empty}
          renderRow={(branch) => (
            <BranchRow
              branch={branch}
              selected={branch.id === selection.selectedId}
              onPress={() => selection.select(branch.id)}
            />
          )}
        />
        {administers && <FloatingButton label={t("branches.add")} onPress={add} />}
      </Screen>
    </ListDetail>
  )
}
