import { createContext, type ReactNode } from "react"
import { View } from "react-native"
import { EmptyState } from "@/components/ui/empty-state"
import type { IconName } from "@/components/ui/icon"
import type { Selection } from "@/hooks/use-selection"
import { useSystemBack } from "@/hooks/use-system-back"
import { useFitsTwoPanes } from "@/hooks/use-width-class"
import { cn } from "@/lib/cn"

/** Tells a detail's header that it is in a pane: beside its list, or covering it until closed. */
export const DetailPaneContext = createContext<{ close: (() => void) | null } | null>(null)

interface ListDetailProps {
  selection: Selection
  /** The list, as a whole screen with its header. */
  children: ReactNode
  /** The detail, as a whole screen with its header. */
  renderDetail: (id: string) => ReactNode
  /** What the second pane says while nothing is selected. */
  placeholder: { icon: IconName; title: string }
}

/** Both panes stay mounted when the window narrows, so that neither loses its place or input. */
export function ListDetail({ selection, children, renderDetail, placeholder }: ListDetailProps) {
  const twoPanes = useFitsTwoPanes()
  const { selectedId } = selection
  const close = selectedId && !twoPanes ? selection.clear : null
  useSystemBack(close)

  return (
    <View className="flex-1 flex-row bg-background">
      <View
        className={cn(
          "border-border",
          twoPanes ? "w-2/5 min-w-80 max-w-[420px] border-e" : "flex-1",
          close && "hidden",
        )}
      >
        {children}
      </View>
      {selectedId ? (
        <View key={selectedId} className="flex-1">
          <DetailPaneContext value={{ close }}>{renderDetail(selectedId)}</DetailPaneContext>
        </View>
      ) : (
        twoPanes && <EmptyState {...placeholder} className="flex-1" />
      )}
    </View>
  )
}
