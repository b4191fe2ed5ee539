import cors from "@fastify/cors"
import { LIMITS, Problem } from "@jawla/domain"
import Fastify, { LogController } from "fastify"
import { createAccounts } from "../auth/accounts"
import { accountRoutes } from "../routes/accounts"
import { healthRoutes } from "../routes/health"
import { recordRoutes } from "../routes/records"
import type { Services } from "../routes/services"
import { requireCallers } from "./authentication"
import { createErrorHandler } from "./errors"
import { readJsonBodies } from "./json-bodies"
import { describeError, logRequests } from "./logging"
import { serveOpenApi } from "./openapi"
import { enforceSchemas } from "./schemas"

/** Time for a photo to arrive on one bar of signal. */
const REQUEST_TIMEOUT_MS = 5 * 60_000
const PREFLIGHT_LIFETIME_SECONDS = 7200

export async function buildApi(services: Services) {
  const { db, settings, clock } = services
  const accounts = await createAccounts(db, settings.AUTH_SECRET, clock)
  const handleError = createErrorHandler(db)
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    frameworkErrors: handleError,
    logger: { level: settings.LOG_LEVEL, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
  })

  logRequests(app)
  readJsonBodies(app)
  enforceSchemas(app)
  app.setErrorHandler(handleError)
  app.setNotFoundHandler(() => {
    throw new Problem("not_found")
  })
  await app.register(cors, {
    origin: settings.ALLOWED_ORIGINS,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["retry-after", "date"],
    maxAge: PREFLIGHT_LIFETIME_SECONDS,
  })
  app.addHook("onRequest", (_request, reply, done) => {
    // A tablet's own HTTP cache would outlive the sign-in.
    reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff")
    done()
  })
  requireCallers(app, accounts.sessions.callerOf)

  await serveOpenApi(app)
  await app.register(healthRoutes, services)
  await app.register(accountRoutes, { ...services, ...accounts })
  await app.register(recordRoutes, services)
  return app
}
