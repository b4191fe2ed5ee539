import { fault, Problem } from "@jawla/domain"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import type { Database } from "../db/connection"
import { isAnswering } from "../db/health"

/** For a request that cannot be read as far as its fields. */
export function unreadable(reason: string): Problem {
  return new Problem("invalid_input", { fields: { body: fault("invalid") }, reason })
}

async function problemOf(error: FastifyError, db: Database): Promise<Problem> {
  if (error instanceof Problem) return error
  const status = error.statusCode ?? 500
  if (status === 413) return new Problem("too_large")
  if (status < 500) return unreadable(error.message)
  // A lost connection surfaces in many forms, so the database is asked rather than the error.
  return new Problem((await isAnswering(db)) ? "internal_error" : "database_unavailable")
}

export function createErrorHandler(db: Database) {
  return async (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const problem = await problemOf(error, db)
    if (problem.status >= 500) request.log.error({ err: error }, problem.code)
    if (problem.code === "too_many_attempts") {
      reply.header("retry-after", problem.details?.retry_after)
    }
    // Fastify would hang up on a client that is still sending, which then never reads the reason.
    if (problem.code === "too_large") reply.header("connection", "keep-alive")
    return reply.code(problem.status).type("application/json").send(problem.toJSON())
  }
}
