import type { ReactNode } from "react"
import { AppHeader } from "@/components/shell/app-header"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import type { Loadable } from "@/hooks/use-api"

interface WhenLoadedProps<Data> {
  title: string
  query: Loadable<Data>
  /** A whole screen, with its own header. */
  children: (data: Data) => ReactNode
}

/** Holds an edit form back until the record that fills it has arrived. */
export function WhenLoaded<Data>({ title, query, children }: WhenLoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data)
  return (
    <Screen>
      <AppHeader title={title} />
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  )
}
