import type { Profile, SignedIn } from "@jawla/domain"
import { throwStorageFailed } from "@/services/api/app-error"
import { tokensOf } from "@/services/api/credentials"
import type { ClockReading } from "@/services/api/server-clock"
import type { DeviceServices } from "@/services/device/device-services"
import { openJsonFolder } from "@/services/sync/storage/json-folder"

export interface SavedSession {
  profile: Profile
  clock: ClockReading
}

const FILE_NAME = "session"

/**
 * Who is signed in, so that the app can start without a connection. It is a file, which outlives
 * an emptied AsyncStorage but, unlike the keychain, not an uninstall.
 */
export function openSavedSession({ files, tokens }: DeviceServices) {
  const folder = openJsonFolder<SavedSession>(files, "account")

  return {
    async read(): Promise<SavedSession | undefined> {
      const session = await folder.read(FILE_NAME)
      const hasTokens = await tokens.read().then(
        (held) => held?.userId === session?.profile.id,
        // A locked keychain is not a sign-out.
        () => true,
      )
      return hasTokens ? session : undefined
    },

    async begin(signedIn: SignedIn, session: SavedSession) {
      await tokens.write(tokensOf(signedIn)).catch(throwStorageFailed)
      await folder.write(FILE_NAME, session)
    },

    /** The next fetch brings the same news again, so a failure here loses nothing. */
    update: (session: SavedSession) => folder.write(FILE_NAME, session).catch(() => undefined),

    /** Either half alone signs nobody in. */
    async end() {
      const results = await Promise.allSettled([tokens.clear(), folder.remove(FILE_NAME)])
      if (results.every(({ status }) => status === "rejected")) throwStorageFailed()
    },
  }
}
