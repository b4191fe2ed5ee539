import { type RouteProp, useRoute } from "@react-navigation/native"
import { useStack } from "@/hooks/use-stack"
import { useFitsTwoPanes } from "@/hooks/use-width-class"
import type { DetailRoute } from "@/lib/routes"

export interface Selection {
  selectedId: string | undefined
  /** Opens a record beside its list where both fit, and otherwise as a screen of its own. */
  select(id: string): void
  clear(): void
}

/** The selection lives in the list's route, so rotation and a reload keep it. */
export function useSelection(detailRoute: DetailRoute): Selection {
  const stack = useStack()
  const { params } = useRoute<RouteProp<{ list: { selected?: string } | undefined }>>()
  const twoPanes = useFitsTwoPanes()
  return {
    selectedId: params?.selected,
    select: (id) =>
      twoPanes ? stack.setParams({ selected: id }) : stack.navigate(detailRoute, { id }),
    clear: () => stack.setParams({ selected: undefined }),
  }
}
