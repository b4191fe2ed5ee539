import { Problem, type ProblemCode } from "@jawla/domain"
import { isAPIError } from "better-auth/api"

/** Gives every refusal of better-auth one code, since its own would tell who has an account. */
export function refuseAs(code: ProblemCode) {
  return (error: unknown): never => {
    throw isAPIError(error) && error.statusCode < 500 ? new Problem(code) : error
  }
}
