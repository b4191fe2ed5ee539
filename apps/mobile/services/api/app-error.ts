import type { ProblemCode } from "@jawla/domain"
import * as z from "zod"

type DeviceErrorCode =
  /** No connection, or an answer from something other than our API, such as a Wi-Fi login page. */
  | "offline"
  | "timeout"
  | "server_error"
  | "storage_failed"
  | "photo_file_missing"
  | "not_an_image"
  | "unexpected"

export type ErrorCode = ProblemCode | DeviceErrorCode

interface Circumstances {
  status?: number
  details?: Record<string, unknown>
}

const fieldFaults = z.record(z.string(), z.string()).catch({})

/** The one error that services throw. Screens show their own translation of its code. */
export class AppError extends Error {
  readonly code: ErrorCode
  /** Null when no server answered. */
  readonly status: number | null
  readonly details: Record<string, unknown>
  /** Faults by field path, to show beside a form's fields. */
  readonly fields: Record<string, string>

  constructor(code: ErrorCode, { status, details = {} }: Circumstances = {}) {
    super(code)
    this.code = code
    this.status = status ?? null
    this.details = details
    this.fields = fieldFaults.parse(details.fields ?? {})
  }
}

export function errorCodeOf(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : "unexpected"
}

/** Our server does not accept this token. A Wi-Fi login page's 401 does not count. */
export function isTurnedAway(error: unknown): boolean {
  return ["unauthenticated", "account_deactivated"].includes(errorCodeOf(error))
}

export function throwStorageFailed(): never {
  throw new AppError("storage_failed")
}
