import cors from "@fastify/cors"
import swagger from "@fastify/swagger"
import { LIMITS, Problem } from "@jawla/domain"
import Fastify from "fastify"
import { jsonSchemaTransform, serializerCompiler } from "fastify-type-provider-zod"
import type { ZodType } from "zod"
import { createTokenSigner } from "../auth/tokens"
import { prepareCallerLookup } from "../db/callers"
import { healthRoutes } from "../routes/health"
import { parseInput } from "../routes/input"
import { recordRoutes } from "../routes/records"
import type { Services } from "../routes/services"
import { requireCallers } from "./authentication"
import { createErrorHandler } from "./errors"

export async function buildApi(services: Services) {
  const { db, settings } = services
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: { level: settings.LOG_LEVEL },
  })
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => ({
    value: parseInput(schema, input),
  }))
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(createErrorHandler(db))
  app.setNotFoundHandler(() => {
    throw new Problem("not_found")
  })
  await app.register(cors, {
    origin: settings.ALLOWED_ORIGINS,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
  })
  await app.register(swagger, { openapi: {}, transform: jsonSchemaTransform })
  const tokens = await createTokenSigner(settings.AUTH_SECRET, "access")
  const findCaller = prepareCallerLookup(db)
  requireCallers(app, async (token) => findCaller((await tokens.subjectOf(token)) ?? ""))
  await app.register(healthRoutes, services)
  await app.register(recordRoutes, services)
  return app
}
