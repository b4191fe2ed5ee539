import { canAdminister, Problem } from "@jawla/domain"
import type { FastifyInstance } from "fastify"
import type { Caller } from "../db/callers"

/** Closes every route that does not declare itself public. */
export function requireCallers(
  app: FastifyInstance,
  callerOf: (accessToken: string) => Promise<Caller | undefined>,
): void {
  app.decorateRequest("caller")
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config
    if (access === "public" || request.is404) return
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
    const caller = token && (await callerOf(token))
    if (!caller) throw new Problem("unauthenticated")
    request.caller = caller
    if (access === "operations" && !canAdminister(caller)) throw new Problem("forbidden")
  })
}
