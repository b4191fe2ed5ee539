import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { ListFilter } from "@/components/follow-ups/list-filters"
import { AppHeader } from "@/components/shell/app-header"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterSheet } from "@/components/ui/filter-sheet"
import { FloatingButton } from "@/components/ui/floating-button"
import type { IconName } from "@/components/ui/icon"
import { PagedRows } from "@/components/ui/paged-rows"
import { Screen } from "@/components/ui/screen"
import type { PagedList } from "@/hooks/use-api"

interface FollowUpListProps<Row> {
  title: string
  list: PagedList<Row>
  renderRow: (row: Row) => ReactElement
  /** The chosen tab or chip. */
  tab: string | undefined
  filters: ListFilter[]
  /** For when no filter is to blame. */
  empty: { icon: IconName; title: string; message: string; offersCreate: boolean }
  create: { label: string; onPress: () => void }
  /** The tabs or chips above the rows. */
  children: ReactNode
}

export function FollowUpList<Row extends { id: string }>({
  title,
  list,
  renderRow,
  tab,
  filters,
  empty: { offersCreate, ...empty },
  create,
  children,
}: FollowUpListProps<Row>) {
  const { t } = useTranslation()
  const inUse = filters.flatMap(({ setting, ...filter }) => (setting ? { setting, ...filter } : []))
  const clearAll = () => inUse.forEach((filter) => filter.clear())

  const settings = (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {inUse.map(({ name, setting, clear }) => (
        <Chip key={name} label={setting} endIcon="x" onPress={clear} />
      ))}
    </View>
  )
  const nothing =
    inUse.length > 0 ? (
      <EmptyState
        icon="search"
        title={t("common.noMatches.title")}
        message={t("followUps.filters.noMatches")}
      >
        <Button variant="secondary" label={t("common.clearFilters")} onPress={clearAll} />
      </EmptyState>
    ) : (
      <EmptyState {...empty}>
        {offersCreate && (
          <Button
            variant="secondary"
            icon="plus"
            label={t("common.add")}
            onPress={create.onPress}
          />
        )}
      </EmptyState>
    )

  return (
    <Screen>
      <AppHeader
        title={title}
        actions={
          <FilterSheet inUse={inUse.length} onClear={clearAll}>
            {filters.map((filter) => filter.control)}
          </FilterSheet>
        }
      />
      <View className="px-4 pb-1">{children}</View>
      <PagedRows
        // Another list starts from its top.
        key={[tab, ...inUse.map(({ setting }) => setting)].join()}
        list={list}
        renderRow={renderRow}
        header={settings}
        empty={nothing}
      />
      <FloatingButton {...create} />
    </Screen>
  )
}
