import { type Profile, type SignedIn, signedInSchema } from "@jawla/domain"
import type { Tokens, TokenVault } from "@/services/device/token-vault"
import { AppError, isTurnedAway, throwStorageFailed } from "./app-error"
import type { ServerClock } from "./server-clock"
import type { Transport } from "./transport"

interface CredentialOptions {
  userId: string
  vault: TokenVault
  transport: Transport
  clock: ServerClock
  /** Aborted at sign-out, after which nothing more is sent or stored in this user's name. */
  signal: AbortSignal
  onRenewed(profile: Profile): void
  onRefused(): void
}

export type Credentials = ReturnType<typeof createCredentials>

export function tokensOf({ profile, access_token, refresh_token }: SignedIn): Tokens {
  return { userId: profile.id, accessToken: access_token, refreshToken: refresh_token }
}

/** Sends requests as one user, and renews that user's token when the server turns it down. */
export function createCredentials(options: CredentialOptions) {
  const { userId, vault, transport, clock, signal } = options
  let held: Tokens | null = null
  let renewal: Promise<Tokens> | null = null

  function refuse(): never {
    if (!signal.aborted) options.onRefused()
    throw new AppError("unauthenticated")
  }

  async function tokens(): Promise<Tokens> {
    const stored = held ?? (await vault.read().catch(throwStorageFailed))
    held ??= stored
    return held?.userId === userId && !signal.aborted ? held : refuse()
  }

  async function renew({ refreshToken }: Tokens): Promise<Tokens> {
    const body = { refresh_token: refreshToken }
    const reply = await clock
      .learnFrom(() =>
        transport({ method: "POST", path: "/auth/refresh", schema: signedInSchema, body, signal }),
      )
      .catch((error: unknown) => (isTurnedAway(error) ? refuse() : Promise.reject(error)))
    if (signal.aborted) refuse()
    const renewed = tokensOf(reply)
    held = renewed
    options.onRenewed(reply.profile)
    // A locked phone refuses the write. The stored refresh token stays good for the next launch.
    await vault.write(renewed).catch(() => undefined)
    return renewed
  }

  /** Everyone who was turned down with one token shares one renewal. */
  async function replace(refusedToken: string): Promise<string> {
    const current = await tokens()
    if (current.accessToken !== refusedToken) return current.accessToken
    renewal ??= renew(current).finally(() => (renewal = null))
    return (await renewal).accessToken
  }

  const accessToken = async () => (await tokens()).accessToken

  const send: Transport = async (request) => {
    const token = await accessToken()
    try {
      return await transport({ ...request, token, signal })
    } catch (error) {
      if (!isTurnedAway(error)) throw error
      return transport({ ...request, token: await replace(token), signal })
    }
  }

  return { send, accessToken, replace }
}
