import type { ReactNode } from "react"
import { View } from "react-native"
import Sortable, { type SortableGridProps } from "react-native-sortables"
import { Icon } from "@/components/ui/icon"
import { haptics } from "@/lib/haptics"

interface SortableRowsProps extends Pick<SortableGridProps<string>, "scrollableRef"> {
  /** Each row reads its own content, so that typing in one does not redraw the list. */
  ids: string[]
  renderRow: (id: string) => ReactNode
  onMove: (id: string, index: number) => void
}

/** Rows that are dragged by their `DragHandle`, scrolling the page at its edges. */
export function SortableRows({ ids, renderRow, onMove, scrollableRef }: SortableRowsProps) {
  return (
    <Sortable.Grid
      customHandle
      data={ids}
      renderItem={({ item }) => renderRow(item)}
      scrollableRef={scrollableRef}
      overDrag="vertical"
      dragActivationDelay={0}
      dragActivationFailOffset={48}
      activeItemScale={1}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragStart={() => haptics.select()}
      onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && onMove(key, toIndex)}
    />
  )
}

/** For a finger only: the keyboard and screen readers have the Move buttons. */
export function DragHandle() {
  return (
    <Sortable.Handle>
      <View aria-hidden className="size-12 items-center justify-center web:cursor-grab">
        <Icon name="menu" size="sm" tone="muted" />
      </View>
    </Sortable.Handle>
  )
}
