import { useState } from "react"

/** Spins only for a refresh that the user pulled for, not for those that happen by themselves. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false)

  function onRefresh() {
    setRefreshing(true)
    void Promise.allSettled([refresh?.()]).then(() => setRefreshing(false))
  }

  return { refreshing, onRefresh }
}
