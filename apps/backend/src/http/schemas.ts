import type { FastifyInstance } from "fastify"
import * as z from "zod"
import { parseInput } from "../routes/input"

/** Holds each request to its route's schema, and strips from each reply what its schema lacks. */
export function enforceSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined
    return (input) => ({ value: parseInput((compiled ??= z.compile(schema)), input) })
  })
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined
    return (output) => JSON.stringify((compiled ??= z.compile(schema)).parse(output))
  })
}
