import type { FastifyInstance } from "fastify"
import { quotesValues } from "../db/errors"

/** An error for the log: where and what kind, without the values that a query carried. */
export function describeError(error: NodeJS.ErrnoException) {
  const trace = error.stack?.replace(error.message, "").split("\n") ?? []
  const cause: unknown = error.cause instanceof Error ? describeError(error.cause) : undefined
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: "constraint" in error ? error.constraint : undefined,
    message: quotesValues(error) ? "" : error.message,
    stack: trace.filter((line) => line.startsWith("    at ")).join("\n"),
    cause,
  }
}

/** One line a request. It names the route's pattern, since an address can hold what was typed. */
export function logRequests(app: FastifyInstance): void {
  app.addHook("onResponse", (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      user: request.caller?.id,
      ip: request.ip,
    })
    done()
  })
}
