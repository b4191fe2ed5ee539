import { hkdfSync, subtle } from "node:crypto"
import { jwtVerify, SignJWT } from "jose"

/** Each purpose has its own key, so one kind of token never passes for another. */
export async function createTokenSigner(secret: string, purpose: string, lifetime?: string) {
  // Imported once: given raw bytes, jose would import them again for every token.
  const key = await subtle.importKey(
    "raw",
    hkdfSync("sha256", secret, "", purpose, 32),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  )
  return {
    sign(subject: string): Promise<string> {
      const token = new SignJWT().setProtectedHeader({ alg: "HS256" }).setSubject(subject)
      return (lifetime ? token.setExpirationTime(lifetime) : token).sign(key)
    },
    /** Undefined for a token that is forged, malformed or expired. */
    subjectOf: (token: string): Promise<string | undefined> =>
      jwtVerify(token, key, { algorithms: ["HS256"] }).then(
        ({ payload }) => payload.sub,
        () => undefined,
      ),
  }
}
