import { Problem } from "@jawla/domain"
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import type { Database } from "../db/connection"
import { isAnswering } from "../db/health"

async function problemOf(error: FastifyError, db: Database): Promise<Problem> {
  if (error instanceof Problem) return error
  if (error.statusCode === 413) return new Problem("too_large")
  if (error.statusCode && error.statusCode < 500)
    return new Problem("invalid_input", { fields: {} })
  return new Problem((await isAnswering(db)) ? "internal_error" : "database_unavailable")
}

export function createErrorHandler(db: Database) {
  return async (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const problem = await problemOf(error, db)
    if (problem.status >= 500) request.log.error({ err: error }, problem.code)
    return reply.code(problem.status).send(problem.toJSON())
  }
}
