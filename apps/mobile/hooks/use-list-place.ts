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
  const arriving = useRef<{ index: number } | null>(null)
  const [loaded, setLoaded] = useState(false)

  function anchor() {
    const { chosenId } = walk.store.getState()
    return inView.current.includes(chosenId) ? chosenId : inView.current[0]
  }

  const headFor = useEffectEvent((criterionId: string | undefined) => {
    inView.current = [criterionId]
    keepBookmark(criterionId)
  })

  const showAnchor = useEffectEvent(async () => {
    const anchorId = anchor()
    const index = walk.store.getState().criteria.findIndex(({ id }) => id === anchorId)
    const target = index > 0 ? { index } : null
    arriving.current = target
    if (!target) return list.current?.scrollToTop({ animated: false })
    await list.current?.scrollToIndex({ index, animated: false })
    if (arriving.current === target) arriving.current = null
  })

  useLayoutEffect(() => headFor(destination.criterionId), [destination])
  useLayoutEffect(() => {
    if (loaded) void showAnchor()
  }, [destination, width, loaded])

  return {
    ref: list,
    onLoad: () => setLoaded(true),
    // A jump goes by estimated heights, so it is corrected as the rows on the way are measured.
    onCommitLayoutEffect() {
      const layout = arriving.current && list.current?.getLayout(arriving.current.index)
      if (!layout) return
      list.current?.scrollToOffset({
        offset: layout.y,
        animated: false,
        skipFirstItemOffset: false,
      })
    },
    viewabilityConfig: MOSTLY_IN_VIEW,
    onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<Criterion>[] }) {
      if (viewableItems.length === 0) return
      inView.current = viewableItems.map(({ key }) => key)
      keepBookmark(anchor())
    },
  }
}
