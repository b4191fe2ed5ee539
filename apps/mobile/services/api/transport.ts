import axios, { type AxiosAdapter, isAxiosError } from "axios"
import type * as z from "zod"
import { AppError, errorCodeOf } from "./app-error"
import { readReply } from "./read-reply"

export type Params = Record<string, string | number | boolean | readonly string[] | undefined>

interface ApiRequest<Body> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  path: string
  schema: z.ZodType<Body>
  params?: Params
  body?: unknown
  token?: string
  signal?: AbortSignal
}

/** Resolves with the checked body, or rejects with an `AppError`. */
export type Transport = <Body>(request: ApiRequest<Body>) => Promise<Body>

interface TransportOptions {
  baseUrl: string
  adapter?: AxiosAdapter
  onContact(reachedServer: boolean): void
}

const TIMEOUT_MS = 30_000
// Four photos share one weak link.
const UPLOAD_TIMEOUT_MS = 120_000
const TIMER_SLACK_MS = 1000
const TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"]

/** Lists travel comma-separated, and an empty filter is no filter. */
function queryOf(params: Params = {}): Record<string, string> {
  const pairs = Object.entries(params).map(([name, value]) => [name, String(value ?? "")] as const)
  return Object.fromEntries(pairs.filter(([, value]) => value !== ""))
}

/** Android reports a timeout as a network error, so a request that used up its time also counts. */
function throwNoReply(error: unknown, deadline: number): never {
  const reported = isAxiosError(error) && TIMEOUT_CODES.includes(error.code ?? "")
  const ranOut = performance.now() > deadline - TIMER_SLACK_MS
  throw new AppError(reported || ranOut ? "timeout" : "offline")
}

export function createTransport({ baseUrl, adapter, onContact }: TransportOptions): Transport {
  const http = axios.create({ baseURL: baseUrl, adapter, validateStatus: () => true })

  return async ({ method, path, schema, params, body, token, signal }) => {
    const timeout = body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS
    const deadline = performance.now() + timeout
    try {
      const reply = await http
        .request({
          method,
          url: path,
          params: queryOf(params),
          data: body ?? (method === "POST" ? {} : undefined),
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          timeout,
          signal,
        })
        .catch((error: unknown) => throwNoReply(error, deadline))
      const checked = readReply(reply, schema)
      onContact(true)
      return checked
    } catch (error) {
      const code = errorCodeOf(error)
      if (!signal?.aborted && code !== "timeout") onContact(code !== "offline")
      throw error
    }
  }
}
