import axios, { type AxiosInstance } from "axios"
import { axiosAdapter } from "../stand-ins/axios-adapter"
import { createLink } from "../stand-ins/link"
import type { MemoryServer } from "../stand-ins/memory-server/server"

/** A server as an outside client knows it: its API, and the mail that it sends. */
export interface Target {
  http: AxiosInstance
  /** The code in the last mail to this address. */
  codeFor(email: string): string | undefined | Promise<string | undefined>
}

export function overHttp(baseURL: string, codeFor: Target["codeFor"]): Target {
  return { http: axios.create({ baseURL, proxy: false }), codeFor }
}

/** On a link of its own, so that a device's faults do not touch it. */
export function inProcess(server: MemoryServer): Target {
  const http = axios.create({ adapter: axiosAdapter(createLink(server)) })
  return { http, codeFor: server.codeFor }
}
