import { type ProblemCode, PROBLEMS } from "@jawla/domain"
import * as z from "zod"
import { AppError, type ErrorCode } from "./app-error"

interface Reply {
  status: number
  data: unknown
}

const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
})

const BODILESS_STATUSES = [202, 204]
const NETWORK_LOGIN_REQUIRED = 511

const isProblemCode = (code: string): code is ProblemCode => Object.hasOwn(PROBLEMS, code)

/** A reverse proxy may speak for our server on size, time and faults, but cannot refuse for it. */
function foreignCode(status: number): ErrorCode {
  if (status === 408) return "timeout"
  if (status === 413) return "too_large"
  return status >= 500 && status !== NETWORK_LOGIN_REQUIRED ? "server_error" : "offline"
}

function errorOf({ status, data }: Reply): AppError {
  const problem = problemSchema.safeParse(data).data
  if (problem && isProblemCode(problem.code) && status !== 408) {
    return new AppError(problem.code, { status, details: problem.details })
  }
  const code = foreignCode(status)
  // A newer server may refuse with a code that this release does not know.
  return new AppError(problem && code === "offline" ? "unexpected" : code, { status })
}

/** A success counts only in the expected shape, because a Wi-Fi login page also answers 200. */
export function readReply<Body>(reply: Reply, schema: z.ZodType<Body>): Body {
  if (reply.status >= 300) throw errorOf(reply)
  const body = schema.safeParse(BODILESS_STATUSES.includes(reply.status) ? undefined : reply.data)
  if (!body.success) throw new AppError("offline")
  return body.data
}
