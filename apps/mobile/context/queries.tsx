import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query"
import { type ReactNode, useEffect, useState } from "react"
import type { Workspace } from "@/services/account/workspace"
import { useServices } from "./services"

/** The first part of a query's key. */
export type Resource =
  | "visits"
  | "home"
  | "action-items"
  | "requests"
  | "comments"
  | "branches"
  | "users"
  | "templates"

const CHANGED_BY_QUEUE: Resource[] = [
  "visits",
  "home",
  "action-items",
  "requests",
  "comments",
  "branches",
]

// Netinfo is sometimes wrong, so it may prompt a request but never holds one back.
const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false, staleTime: 2000 },
      mutations: { networkMode: "always" },
    },
  })

interface QueriesProviderProps {
  workspace: Workspace | null
  children: ReactNode
}

/** Gives each sign-in a cache of its own, and keeps it in step with the queue and the device. */
export function QueriesProvider({ workspace, children }: QueriesProviderProps) {
  const services = useServices()
  const [cache, setCache] = useState(() => ({ workspace, client: createClient() }))
  if (cache.workspace !== workspace) setCache({ workspace, client: createClient() })
  const { client } = cache

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline))
    focusManager.setEventListener((onFocus) => services.onForeground(() => onFocus()))
  }, [services])

  useEffect(
    () =>
      workspace?.signals.on("delivered", () => {
        for (const root of CHANGED_BY_QUEUE) void client.invalidateQueries({ queryKey: [root] })
      }),
    [workspace, client],
  )

  // The server answers again, whatever netinfo says.
  useEffect(
    () =>
      workspace?.signals.on("fetched_ahead", () => {
        void client.invalidateQueries({ predicate: ({ state }) => state.status === "error" })
      }),
    [workspace, client],
  )

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}
