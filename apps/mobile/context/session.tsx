import type { Profile } from "@jawla/domain"
import { Image } from "expo-image"
import { createContext, type ReactNode, use, useEffect, useState } from "react"
import { useStore } from "zustand"
import { type Account, createAccount, type Session } from "@/services/account/account"
import type { Workspace } from "@/services/account/workspace"
import { QueriesProvider } from "./queries"
import { useServices } from "./services"

const AccountContext = createContext<Account | null>(null)
const SessionContext = createContext<Session>({ status: "opening" })

function clearImagesAtSignOut(now: Session, before: Session) {
  if (before.status !== "signed_in" || now.status === "signed_in") return
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()])
}

interface SessionProviderProps {
  children: ReactNode
}

export function SessionProvider({ children }: SessionProviderProps) {
  const services = useServices()
  const [account] = useState(() => createAccount(services))
  const session = useStore(account.session)

  useEffect(() => void account.open(), [account])
  useEffect(() => account.session.subscribe(clearImagesAtSignOut), [account])
  useEffect(() => services.network.subscribe(account.setOnline), [services, account])

  return (
    <AccountContext value={account}>
      <SessionContext value={session}>
        <QueriesProvider workspace={session.status === "signed_in" ? session.workspace : null}>
          {children}
        </QueriesProvider>
      </SessionContext>
    </AccountContext>
  )
}

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error("useAccount needs a SessionProvider above it")
  return account
}

export function useSession(): Session {
  return use(SessionContext)
}

function useSignedIn() {
  const session = useSession()
  if (session.status !== "signed_in") throw new Error("This screen needs a signed-in user")
  return session
}

export function useProfile(): Profile {
  return useSignedIn().profile
}

export function useWorkspace(): Workspace {
  return useSignedIn().workspace
}
