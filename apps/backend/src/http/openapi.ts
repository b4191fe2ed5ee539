import swagger from "@fastify/swagger"
import { PROBLEMS } from "@jawla/domain"
import type { FastifyInstance } from "fastify"
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod"
import * as z from "zod"

const problemSchema = z
  .object({
    code: z.enum(Object.keys(PROBLEMS)),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: "Problem", description: "A refusal or a failure" })

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Jawla", version: "1" },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.config?.access === "public" ? [] : [{ accessToken: [] }],
          response: Object.assign({ default: problemSchema }, document.schema.response),
        },
      }),
    transformObject: jsonSchemaTransformObject,
  })
  app.get(
    "/openapi.json",
    { config: { access: "public" }, schema: { summary: "This description" } },
    async () => app.swagger(),
  )
}
