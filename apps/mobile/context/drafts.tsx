import { createContext, type ReactNode, use, useEffect, useState } from "react"
import { AppState } from "react-native"
import { useServices } from "@/context/services"
import { useSession } from "@/context/session"
import { createDraftKeeper, type DraftKeeper } from "@/lib/draft-keeper"
import { signedOutDrafts } from "@/services/signed-out-drafts"

const DraftsContext = createContext<DraftKeeper | null>(null)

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

  // The next person at a shared tablet starts from a blank sign-in.
  useEffect(() => {
    if (owned)
      signedOutDrafts(storage)
        .clear()
        .catch(() => {})
  }, [owned, storage])

  return <DraftsContext value={keeper}>{children}</DraftsContext>
}

export function useDrafts(): DraftKeeper {
  const keeper = use(DraftsContext)
  if (!keeper) throw new Error("useDrafts needs a DraftsProvider above it")
  return keeper
}
