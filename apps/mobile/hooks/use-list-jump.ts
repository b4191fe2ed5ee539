import type { FlashListRef } from "@shopify/flash-list"
import { useRef } from "react"

/**
 * Brings a row to the top of a list whose rows differ in height. The list's own jump goes by
 * estimates and falls short, so it is corrected as the rows on the way are measured.
 */
export function useListJump<Row>() {
  const list = useRef<FlashListRef<Row>>(null)
  const underWay = useRef<{ index: number } | null>(null)

  async function jumpTo(index: number) {
    const jump = index > 0 ? { index } : null
    underWay.current = jump
    if (!jump) return list.current?.scrollToTop({ animated: false })
    await list.current?.scrollToIndex({ index, animated: false })
    if (underWay.current === jump) underWay.current = null
  }

  function onCommitLayoutEffect() {
    const row = underWay.current && list.current?.getLayout(underWay.current.index)
    if (!row) return
    list.current?.scrollToOffset({ offset: row.y, animated: false, skipFirstItemOffset: false })
  }

  return { jumpTo, listProps: { ref: list, onCommitLayoutEffect } }
}
