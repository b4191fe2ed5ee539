import { fault, FIELD_FAULTS, idSchema, Problem } from "@jawla/domain"
import * as z from "zod"

const MAX_REPORTED_FIELDS = 100

export const idParams = z.object({ id: idSchema })

const isFault = (message: string) => FIELD_FAULTS.some((name) => message.startsWith(name))

/** Throws `invalid_input`, naming each field at fault. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const fields: Record<string, string> = {}
  for (const { path, message } of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[path.join(".") || "body"] ??= isFault(message) ? message : fault("invalid")
  }
  throw new Problem("invalid_input", { fields })
}
