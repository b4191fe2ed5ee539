import { Problem } from "@jawla/domain"
import axios from "axios"
import { describe, expect, onTestFinished, test, vi } from "vitest"
import { axiosAdapter } from "../stand-ins/axios-adapter"
import { createLink, type Link } from "../stand-ins/link"
import { listenOnLoopback } from "../stand-ins/loopback"
import { createMemoryServer } from "../stand-ins/memory-server/server"

const SIGN_UP = { email: "huda@example.com", locale: "en" }

const TRANSPORTS = {
  "in process": async (link: Link) => ({ adapter: axiosAdapter(link) }),
  "over HTTP": async (link: Link) => {
    const { url, close } = await listenOnLoopback(link)
    onTestFinished(close)
    return { baseURL: url, proxy: false as const }
  },
}

describe.each(Object.entries(TRANSPORTS))("a link's switches %s", (_name, connect) => {
  test.each([
    [null, { status: 202 }, true],
    ["offline", { isAxiosError: true }, false],
    ["lost_reply", { isAxiosError: true }, true],
    ["hang", { code: "ECONNABORTED" }, false],
    ["wifi_login", { status: 200, data: expect.stringContaining("<h1>") }, false],
    [502, { response: { status: 502 } }, false],
    [new Problem("forbidden"), { response: { data: { code: "forbidden" } } }, false],
  ] as const)("%s", async (fault, seen, reachesServer) => {
    const server = createMemoryServer()
    const link = Object.assign(createLink(server), { fault })
    const http = axios.create({ ...(await connect(link)), timeout: fault === "hang" ? 10 : 0 })

    expect(await http.post("/auth/sign-up", SIGN_UP).catch((error) => error)).toMatchObject(seen)
    expect(server.codeFor(SIGN_UP.email) !== undefined).toBe(reachesServer)
  })
})

test("a link's latency delays the reply by one round trip", async () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const link = Object.assign(createLink(createMemoryServer()), { latencyMs: 150 })
  const replied = vi.fn()
  void axios.get("/health", { adapter: axiosAdapter(link) }).then(replied)

  await vi.advanceTimersByTimeAsync(149)
  expect(replied).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1)
  expect(replied).toHaveBeenCalled()
})
