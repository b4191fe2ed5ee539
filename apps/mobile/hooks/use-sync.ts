import { useStore } from "zustand"
import { useAccount, useWorkspace } from "@/context/session"
import { queueRowOf, queueRows } from "@/services/sync/views/queue-rows"
import type { QueueRow, SyncState } from "@/services/sync/views/types"
import { discardUnsent } from "@/services/sync/work/discard"
import { useLive } from "./use-live"

/** How many visits, items and requests have unsent work, and how many of those have failed. */
export function useWaitingCount() {
  return useLive(["sync_states"], ({ queue }) => queue.counts())
}

/** The latest word on the connection, from a request or from netinfo. Only for showing. */
export function useOnline(): boolean {
  return useStore(useAccount().connection, ({ online }) => online)
}

export function useSyncState(subjectId: string): SyncState {
  return useLive(["sync_states", "records"], ({ queue }) => queue.stateOf(subjectId))
}

export function useQueueRows(): QueueRow[] {
  return useLive(["queue", "records"], queueRows)
}

export function useQueueRow(subjectId: string): QueueRow | null {
  return useLive(["queue", "records"], (local) => queueRowOf(local, subjectId))
}

export function useQueueActions() {
  const workspace = useWorkspace()
  return {
    retry: (subjectId?: string) => void workspace.sync.retry(subjectId),
    discard: async (subjectId: string) => {
      await discardUnsent(workspace, subjectId)
      void workspace.sync.newRound()
    },
  }
}
