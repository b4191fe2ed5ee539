import { homeSchema } from "@jawla/domain"
import { useQuery } from "@tanstack/react-query"
import { useProfile, useWorkspace } from "@/context/session"
import { type FetchedHome, homeOf } from "@/services/sync/views/home"
import type { HomeView } from "@/services/sync/views/types"
import { type Loadable, loadStateOf } from "./use-api"
import { useLive } from "./use-live"
import { useToday } from "./use-today"

export function useHome(): Loadable<HomeView> {
  const { api, copies } = useWorkspace()
  const profile = useProfile()
  const today = useToday()
  const query = useQuery({
    queryKey: ["home", today],
    queryFn: async (): Promise<FetchedHome> => {
      const asOf = copies.now()
      return { ...(await api.get("/home", homeSchema)), asOf }
    },
  })
  const fetched = query.data
  // Only an inspector's visits are fetched ahead. Anyone else would be told that there are none.
  const worksOffline = profile.role === "inspector"
  const data = useLive(["records", "sync_states", "fetched_ahead"], (local) =>
    fetched || (worksOffline && local.directory.isFetched())
      ? homeOf(local, profile, today, fetched)
      : undefined,
  )
  return { data, ...loadStateOf(query, data !== undefined) }
}
