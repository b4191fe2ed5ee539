import {
  type NewOrganization,
  oneAtATime,
  type Profile,
  type ProfileChange,
  profileSchema,
  signedInSchema,
} from "@jawla/domain"
import type { AxiosAdapter } from "axios"
import { createStore } from "zustand/vanilla"
import { createApiClient } from "@/services/api/api-client"
import { createServerClock } from "@/services/api/server-clock"
import { createTransport } from "@/services/api/transport"
import type { DeviceServices } from "@/services/device/device-services"
import { openSavedSession, type SavedSession } from "./saved-session"
import { openWorkspace, type Workspace } from "./workspace"

export type Session =
  | { status: "opening" }
  /** The device's data could not be read. Opening again may work. */
  | { status: "unreadable" }
  /** With `ended`, it was the server that ended the sign-in. */
  | { status: "signed_out"; ended: boolean }
  | { status: "signed_in"; profile: Profile; workspace: Workspace }

export type Account = ReturnType<typeof createAccount>

/** Signs users in and out, and holds the one workspace that is open. */
export function createAccount(device: DeviceServices, adapter?: AxiosAdapter) {
  const session = createStore<Session>(() => ({ status: "opening" }))
  const connection = createStore(() => ({ online: true }))
  const setOnline = (online: boolean) => connection.setState({ online })
  const transport = createTransport({ baseUrl: device.apiUrl, adapter, onContact: setOnline })
  const publicApi = createApiClient(transport)
  const saved = openSavedSession(device)
  const show = (next: Session) => session.setState(next, true)
  // Two workspaces must never be open on one store, so these changes take turns.
  const inTurn = oneAtATime()

  function openedWorkspace(): Workspace | null {
    const current = session.getState()
    return current.status === "signed_in" ? current.workspace : null
  }

  async function leave(ended: boolean) {
    await openedWorkspace()?.close()
    device.crashes.identify(null)
    await saved.end().finally(() => show({ status: "signed_out", ended }))
  }

  async function enter({ profile, clock: reading }: SavedSession) {
    const clock = createServerClock(device.now, reading)
    const whileOpen = (change: () => Promise<void>) =>
      inTurn(async () => (openedWorkspace()?.clock === clock ? change() : undefined)).catch(() =>
        device.crashes.reportError("session_not_saved"),
      )

    function showProfile(latest: Profile) {
      device.crashes.identify({ id: latest.id, role: latest.role })
      const current = session.getState()
      const shown = current.status === "signed_in" && current.profile
      if (JSON.stringify(shown) === JSON.stringify(latest)) return
      show({ status: "signed_in", profile: latest, workspace })
    }

    const workspace = await openWorkspace({
      device,
      transport,
      clock,
      profile,
      onRefused: () => whileOpen(() => leave(true)),
      onProfile: (latest) =>
        whileOpen(() => {
          showProfile(latest)
          return saved.update({ profile: latest, clock: clock.reading() })
        }),
    })
    showProfile(profile)
  }

  const signInBy =
    <Body>(path: string) =>
    (body: Body) =>
      inTurn(async () => {
        const clock = createServerClock(device.now)
        const signedIn = await clock.learnFrom(() => publicApi.post(path, signedInSchema, body))
        if (openedWorkspace()) await leave(false)
        const started = { profile: signedIn.profile, clock: clock.reading() }
        await saved.begin(signedIn, started)
        await enter(started)
      })

  return {
    session,
    connection,
    setOnline,
    publicApi,
    signIn: signInBy<Pick<NewOrganization, "email" | "password">>("/auth/sign-in"),
    setPassword:
      signInBy<Pick<NewOrganization, "email" | "code" | "password">>("/auth/set-password"),
    createOrganization: signInBy<NewOrganization>("/organizations"),

    /** Resumes the saved sign-in, if there is one. It needs no connection. */
    open: () =>
      inTurn(async () => {
        if (openedWorkspace()) return
        const resumed = await saved.read()
        if (resumed) await enter(resumed)
        else show({ status: "signed_out", ended: false })
      }).catch(() => {
        device.crashes.reportError("device_data_unreadable")
        show({ status: "unreadable" })
      }),

    async updateProfile(change: ProfileChange) {
      const workspace = openedWorkspace()
      workspace?.onProfile(await workspace.api.patch("/me", profileSchema, change))
    },

    signOut: () =>
      inTurn(async () => {
        const tokens = await device.tokens.read().catch(() => null)
        await leave(false)
        // Signing out works without a connection. The token is gone from the device either way.
        const body = { refresh_token: tokens?.refreshToken }
        if (tokens) publicApi.command("POST", "/auth/sign-out", body).catch(() => undefined)
      }),
  }
}
