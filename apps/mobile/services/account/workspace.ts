import type { Profile } from "@jawla/domain"
import { createApiClient } from "@/services/api/api-client"
import { createCredentials } from "@/services/api/credentials"
import type { ServerClock } from "@/services/api/server-clock"
import type { Transport } from "@/services/api/transport"
import type { DeviceServices } from "@/services/device/device-services"
import { createImageSources } from "@/services/photos/image-source"
import { createIntake } from "@/services/photos/intake"
import { createPicker } from "@/services/photos/picker"
import { openDirectory } from "@/services/sync/fetching/directory"
import { createTemplates } from "@/services/sync/fetching/templates"
import { startScheduler } from "@/services/sync/scheduler"
import { openLocalData } from "@/services/sync/state/local-data"
import { openJsonFolder } from "@/services/sync/storage/json-folder"
import type { SyncContext } from "@/services/sync/sync-context"

interface WorkspaceOptions {
  device: DeviceServices
  transport: Transport
  clock: ServerClock
  profile: Profile
  onProfile(profile: Profile): void
  /** The server no longer accepts this sign-in. */
  onRefused(): void
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>

/** Puts together everything that belongs to one signed-in user, and starts their sync. */
export async function openWorkspace(options: WorkspaceOptions) {
  const { device, transport, clock, onRefused } = options
  let { profile } = options
  const userId = profile.id
  const closing = new AbortController()
  const { signal } = closing
  const folder = <Data>(name: string) => openJsonFolder<Data>(device.files, `${userId}/${name}`)

  function onProfile(latest: Profile) {
    profile = latest
    if (!signal.aborted) options.onProfile(latest)
  }

  const credentials = createCredentials({
    userId,
    vault: device.tokens,
    transport,
    clock,
    signal,
    onRenewed: onProfile,
    onRefused,
  })
  const api = createApiClient(credentials.send)
  const context: SyncContext = {
    ...(await openLocalData(device, userId)),
    device,
    api,
    clock,
    templates: createTemplates(api, folder("templates")),
    directory: await openDirectory(folder("directory")),
    async checkClock() {
      // A token's renewal is the smallest reply that tells the time.
      while (!clock.isChecked()) await credentials.replace(await credentials.accessToken())
    },
    profile: () => profile,
    onProfile,
  }
  const drafts = folder<unknown>("drafts")
  const intake = createIntake(context)
  const picker = createPicker(context, intake)
  const sync = startScheduler(context, signal)
  await picker.recover()

  /** Rejects unless all that the user has entered would survive a restart. */
  async function flush() {
    await Promise.all([intake.settled(), drafts.settled()])
    await context.store.flush()
  }

  return {
    ...context,
    drafts,
    intake,
    picker,
    sync,
    flush,
    imageSource: createImageSources(context, credentials),

    /** Stops all requests at once. Unsent work stays on the device for this user's return. */
    async close() {
      closing.abort()
      await flush().catch(() => undefined)
      await context.backup.stop()
      context.store.close()
    },
  }
}
