import type { Criterion } from "@jawla/domain"
import type { ViewToken } from "@shopify/flash-list"
import { useEffect, useEffectEvent, useRef, useState } from "react"
import { useKeepBookmark } from "./use-bookmark"
import { useListJump } from "./use-list-jump"
import { usePlace, useRun } from "./use-run"

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 50 }

/**
 * Props for the list of criteria. They scroll it to wherever the walk leads, and hold on to the
 * criterion in view through a change of width and a reload.
 */
export function useListPlace(width: number) {
  const { walk } = useRun()
  const moves = usePlace((place) => place.moves)
  const keepBookmark = useKeepBookmark()
  const { jumpTo, listProps } = useListJump<Criterion>()
  const inView = useRef<number[]>([])
  const [loaded, setLoaded] = useState(false)
  const place = walk.store.getState

  const chosenIndex = () => place().criteria.findIndex(({ id }) => id === place().chosenId)

  function anchor() {
    const chosen = chosenIndex()
    return place().writing || inView.current.includes(chosen) ? chosen : (inView.current[0] ?? 0)
  }

  const followWalk = useEffectEvent(() => {
    if (anchor() !== chosenIndex()) inView.current = [chosenIndex()]
    keepBookmark(place().chosenId)
  })
  const showAnchor = useEffectEvent(() => void jumpTo(anchor()))

  // Not layout effects: those run again each time a screen that was frozen comes back in front.
  useEffect(() => followWalk(), [moves])
  useEffect(() => {
    if (loaded) showAnchor()
  }, [moves, width, loaded])

  function onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<Criterion>[] }) {
    if (viewableItems.length === 0) return
    inView.current = viewableItems.flatMap(({ index }) => index ?? [])
    keepBookmark(place().criteria[anchor()]?.id)
  }

  return {
    ...listProps,
    onLoad: () => setLoaded(true),
    viewabilityConfig: MOSTLY_IN_VIEW,
    onViewableItemsChanged,
    // Or the keyboard would come up again whenever that criterion scrolled back into view.
    onScrollBeginDrag: walk.stopWriting,
  }
}
