import type { Criterion } from "@jawla/domain"
import type { FlashListRef, ViewToken } from "@shopify/flash-list"
import { useEffectEvent, useLayoutEffect, useRef, useState } from "react"
import { useKeepBookmark } from "./use-bookmark"
import { usePlace, useRun } from "./use-run"

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 50 }

/**
 * Props for the list of criteria. They scroll it to wherever the walk leads, and hold on to the
 * criterion in view through a change of width and a reload.
 */
export function useListPlace(width: number) {
  const { walk } = useRun()
  const destination = usePlace((place) => place.destination)
  const keepBookmark = useKeepBookmark()
  const list = useRef<FlashListRef<Criterion>>(null)
  const inView = useRef<(string | undefined)[]>([])
  const [loaded, setLoaded] = useState(false)

  function anchor() {
    const { chosenId } = walk.store.getState()
    return inView.current.includes(chosenId) ? chosenId : inView.current[0]
  }

  const headFor = useEffectEvent((criterionId: string | undefined) => {
    inView.current = [criterionId]
    keepBookmark(criterionId)
  })

  const showAnchor = useEffectEvent(() => {
    const anchorId = anchor()
    const index = walk.store.getState().criteria.findIndex(({ id }) => id === anchorId)
    if (index > 0) void list.current?.scrollToIndex({ index, animated: false })
    else list.current?.scrollToTop({ animated: false })
  })

  useLayoutEffect(() => headFor(destination.criterionId), [destination])
  useLayoutEffect(() => {
    if (loaded) showAnchor()
  }, [destination, width, loaded])

  return {
    ref: list,
    onLoad: () => setLoaded(true),
    viewabilityConfig: MOSTLY_IN_VIEW,
    onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<Criterion>[] }) {
      if (viewableItems.length === 0) return
      inView.current = viewableItems.map(({ key }) => key)
      keepBookmark(anchor())
    },
  }
}
