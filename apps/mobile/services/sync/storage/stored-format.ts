import * as z from "zod"

/** Raise it when a stored shape changes, and convert the older versions in `decode`. */
const FORMAT_VERSION = 1

const envelopeSchema = z.object({ v: z.literal(FORMAT_VERSION), data: z.unknown() })

export function encode(data: unknown): string {
  return JSON.stringify({ v: FORMAT_VERSION, data })
}

/** Undefined for text that was cut short, or that a later release wrote. */
export function decode<Data>(text: string): Data | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text)).data as Data
  } catch {
    return undefined
  }
}
