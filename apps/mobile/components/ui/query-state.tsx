import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { ErrorState } from "@/components/ui/error-state"
import { Skeleton } from "@/components/ui/skeleton"
import { StaleStrip } from "@/components/ui/stale-strip"
import type { Loadable } from "@/hooks/use-api"

interface QueryStateProps<Data> {
  query: Loadable<Data>
  /** For screens where working from the device's copy is normal, and not worth a line. */
  quiet?: boolean
  children: (data: Data) => ReactNode
}

/** Draws the data once there is some, and until then a skeleton or the reason that there is none. */
export function QueryState<Data>({ query, quiet, children }: QueryStateProps<Data>) {
  if (query.data === undefined) {
    if (!query.error) return <Skeleton />
    return (
      <ScrollView contentContainerClassName="grow">
        <ErrorState code={query.error} onRetry={query.refresh} />
      </ScrollView>
    )
  }
  return (
    <>
      {query.stale && !quiet && <StaleStrip />}
      {children(query.data)}
    </>
  )
}
