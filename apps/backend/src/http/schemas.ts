import type { FastifyInstance } from "fastify"
import * as z from "zod"
import { parseInput } from "../routes/input"

/** Many clients send null or "" for a field that they have no value for. */
function dropBlankFields(input: unknown): void {
  // A list in place of recursion, since a body can nest deeper than the stack.
  const values = [input]
  for (const value of values) {
    if (typeof value !== "object" || value === null || Buffer.isBuffer(value)) continue
    for (const [name, field] of Object.entries(value)) {
      if (field !== null && field !== "") values.push(field)
      else if (!Array.isArray(value)) Reflect.deleteProperty(value, name)
    }
  }
}

/** Holds each request to its route's schema, and strips from each reply what its schema lacks. */
export function enforceSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, method }) => {
    let compiled: z.ZodType | undefined
    return (input) => {
      // In a PATCH, a blank asks to clear its field.
      if (method !== "PATCH") dropBlankFields(input)
      return { value: parseInput((compiled ??= z.compile(schema)), input) }
    }
  })
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined
    return (output) => JSON.stringify((compiled ??= z.compile(schema)).parse(output))
  })
}
