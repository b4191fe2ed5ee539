import * as z from "zod"
import type { Params, Transport } from "./transport"

export type ApiClient = ReturnType<typeof createApiClient>

export function createApiClient(send: Transport) {
  const withBody =
    (method: "POST" | "PUT" | "PATCH") =>
    <Body>(path: string, schema: z.ZodType<Body>, body?: unknown) =>
      send({ method, path, schema, body })

  return {
    get: <Body>(path: string, schema: z.ZodType<Body>, params?: Params) =>
      send({ method: "GET", path, schema, params }),
    post: withBody("POST"),
    put: withBody("PUT"),
    patch: withBody("PATCH"),
    /** For routes that answer 202 or 204. */
    command: (method: "POST" | "DELETE", path: string, body?: unknown): Promise<void> =>
      send({ method, path, schema: z.undefined(), body }),
  }
}
