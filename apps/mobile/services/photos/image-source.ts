import type { Credentials } from "@/services/api/credentials"
import type { SyncContext } from "@/services/sync/sync-context"

export type PhotoSize = "thumb" | "full"

export interface ImageSource {
  uri: string
  headers?: { Authorization: string }
  cacheKey?: string
}

const SCHEME = "Bearer "

/**
 * Where to draw a photo from: its file while the device has one, or else the server. Image loads
 * bypass the API client, so after a source has failed, the next comes with a renewed token.
 */
export function createImageSources(context: SyncContext, credentials: Credentials) {
  const { device, photoFiles, userId } = context

  return async (photoId: string, size: PhotoSize, failed?: ImageSource): Promise<ImageSource> => {
    if (!failed && photoFiles.has(photoId)) return { uri: await photoFiles.displayUri(photoId) }
    const refusedToken = failed?.headers?.Authorization.slice(SCHEME.length)
    const token = await (refusedToken
      ? credentials.replace(refusedToken)
      : credentials.accessToken())
    return {
      uri: `${device.apiUrl}/photos/${photoId}${size === "thumb" ? "?size=thumb" : ""}`,
      headers: { Authorization: SCHEME + token },
      cacheKey: `${userId}/${photoId}/${size}`,
    }
  }
}
