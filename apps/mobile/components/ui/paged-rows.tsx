import { FlashList } from "@shopify/flash-list"
import type { ReactElement } from "react"
import { Platform, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { ErrorState } from "@/components/ui/error-state"
import { FLOATING_BUTTON_ROOM } from "@/components/ui/floating-button"
import { Skeleton } from "@/components/ui/skeleton"
import { Spinner } from "@/components/ui/spinner"
import { StaleStrip } from "@/components/ui/stale-strip"
import type { PagedList } from "@/hooks/use-api"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"

interface PagedRowsProps<Item> {
  list: PagedList<Item>
  renderRow: (item: Item) => ReactElement
  empty: ReactElement
  /** Scrolls away with the rows. */
  header?: ReactElement
}

/** A list in all of its states, which loads on as it is scrolled and refreshes when pulled. */
export function PagedRows<Item extends { id: string }>({
  list,
  renderRow,
  empty,
  header,
}: PagedRowsProps<Item>) {
  const { bottom } = useSafeAreaInsets()
  const pull = usePullToRefresh(list.refresh)
  const failure = list.error && <ErrorState code={list.error} onRetry={list.refresh} />
  return (
    <View className="flex-1">
      {list.stale && <StaleStrip />}
      <FlashList
        {...pull}
        data={list.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={list.hasMore ? list.loadMore : undefined}
        onEndReachedThreshold={1}
        // It is on by default, and would leave a newly created first row above the top edge.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // A search's keyboard covers the last rows. A browser would take any scroll for a drag.
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        ListHeaderComponent={header}
        ListEmptyComponent={failure ?? (list.loading ? <Skeleton /> : empty)}
        ListFooterComponent={
          <View className="pt-6" style={{ height: FLOATING_BUTTON_ROOM + bottom }}>
            {list.loadingMore && <Spinner />}
          </View>
        }
      />
    </View>
  )
}
