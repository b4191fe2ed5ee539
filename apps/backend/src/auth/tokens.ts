import { hkdfSync, subtle } from "node:crypto"
import { type JWTPayload, jwtVerify, SignJWT } from "jose"

const VERIFIED_TOKENS_KEPT = 5000

/** Each purpose has its own key, so one kind of token never passes for another. */
export async function createTokenSigner(secret: string, purpose: string, lifetime?: string) {
  const key = await subtle.importKey(
    "raw",
    hkdfSync("sha256", secret, "", purpose, 32),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  )
  // A signature is checked on the threads that also write photos, so each is checked only once.
  const verified = new Map<string, JWTPayload>()

  async function verify(token: string): Promise<JWTPayload> {
    const { payload } = await jwtVerify(token, key, { algorithms: ["HS256"] })
    if (verified.size >= VERIFIED_TOKENS_KEPT) verified.clear()
    verified.set(token, payload)
    return payload
  }

  return {
    sign(subject: string): Promise<string> {
      const token = new SignJWT().setProtectedHeader({ alg: "HS256" }).setSubject(subject)
      return (lifetime ? token.setExpirationTime(lifetime) : token).sign(key)
    },
    /** Undefined for a token that is forged, malformed or expired. */
    async subjectOf(token: string): Promise<string | undefined> {
      const claims = verified.get(token) ?? (await verify(token).catch(() => undefined))
      return Date.now() / 1000 < (claims?.exp ?? Infinity) ? claims?.sub : undefined
    },
  }
}
