import { createContext, type ReactNode, use, useEffect, useState } from "react"
import { AppState } from "react-native"
import { useServices } from "@/context/services"
import { useSession } from "@/context/session"
import { createDraftKeeper, type DraftKeeper, type DraftStore } from "@/lib/draft-keeper"
import type { KeyValueStore } from "@/services/device/key-value-store"

const DraftsContext = createContext<DraftKeeper | null>(null)

function signedOutDrafts(storage: KeyValueStore): DraftStore {
  const key = (name: string) => `signed-out/${name}`
  return {
    read: async (name) => JSON.parse((await storage.getItem(key(name))) ?? "null"),
    write: (name, value) => storage.setItem(key(name), JSON.stringify(value)),
    remove: (name) => storage.removeItem(key(name)),
  }
}

/** Half-filled forms and the open screens, kept per user so that a reload or a kill loses neither. */
export function DraftsProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices()
  const session = useSession()
  const owned = session.status === "signed_in" ? session.workspace.drafts : null
  const open = () => ({ owned, keeper: createDraftKeeper(owned ?? signedOutDrafts(storage)) })
  const [current, setCurrent] = useState(open)
  if (current.owned !== owned) setCurrent(open())
  const { keeper } = current

  useEffect(() => {
    const subscription = AppState.addEventListener("change", keeper.flushQuietly)
    return () => subscription.remove()
  }, [keeper])

  return <DraftsContext value={keeper}>{children}</DraftsContext>
}

export function useDrafts(): DraftKeeper {
  const keeper = use(DraftsContext)
  if (!keeper) throw new Error("useDrafts needs a DraftsProvider above it")
  return keeper
}
