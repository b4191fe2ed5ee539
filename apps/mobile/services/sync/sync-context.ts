import type { Profile } from "@jawla/domain"
import type { ApiClient } from "@/services/api/api-client"
import type { ServerClock } from "@/services/api/server-clock"
import type { DeviceServices } from "@/services/device/device-services"
import type { Directory } from "./fetching/directory"
import type { Templates } from "./fetching/templates"
import type { LocalData } from "./state/local-data"

/** What the code that queues, sends and fetches for one user works with. */
export interface SyncContext extends LocalData {
  device: DeviceServices
  api: ApiClient
  clock: ServerClock
  templates: Templates
  directory: Directory
  /** Asks the server for the time, unless the clock is known to be unchanged. */
  checkClock(): Promise<void>
  profile(): Profile
  onProfile(profile: Profile): void
}
