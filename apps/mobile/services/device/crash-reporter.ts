import type { Role } from "@jawla/domain"

export interface CrashReporter {
  /** Takes a code, never an error: an HTTP client's error holds the token and the body. */
  reportError(code: string): void
  identify(user: { id: string; role: Role } | null): void
}
