import { Problem } from "@jawla/domain"
import { type Call, jsonReply, type Reply } from "./memory-server/messages"

/** The ways in which a request gets no reply. Only `lost_reply` reaches the server. */
export type Silence = "offline" | "lost_reply" | "timeout" | "hang"
/** A number is a proxy's error page with that status; a `Problem` is the API's own refusal. */
type Fault = Silence | "wifi_login" | number | Problem

export interface Link {
  /** The round trip. At 0, the link uses no timer. */
  latencyMs: number
  fault: Fault | null | ((call: Call) => Fault | null | Promise<Fault | null>)
  /** Runs once the server has committed, and holds the reply back until it settles. */
  beforeReply?: (call: Call, reply: Reply) => unknown
  readonly calls: Call[]
  failNext(fault: Fault, matches?: (call: Call) => boolean): void
  carry(call: Call): Promise<Reply | Silence>
}

function htmlPage(status: number, heading: string): Reply {
  return { status, contentType: "text/html", body: `<!doctype html><h1>${heading}</h1>` }
}

/** The network between one device and the server, with a switch for each way that it fails. */
export function createLink(server: { handle(call: Call): Promise<Reply> }): Link {
  const planned: { fault: Fault; matches: (call: Call) => boolean }[] = []

  function faultFor(call: Call) {
    const index = planned.findIndex(({ matches }) => matches(call))
    if (index >= 0) return planned.splice(index, 1)[0]?.fault
    return typeof link.fault === "function" ? link.fault(call) : link.fault
  }

  async function travelOneWay() {
    if (link.latencyMs > 0) await new Promise((done) => setTimeout(done, link.latencyMs / 2))
  }

  async function answer(call: Call, fault: Fault | null | undefined) {
    if (fault === "wifi_login") return htmlPage(200, "Sign in to use the guest Wi-Fi")
    if (typeof fault === "number") return htmlPage(fault, `Error ${fault}`)
    if (fault instanceof Problem) return jsonReply(fault.status, fault)
    const reply = await server.handle(call)
    await link.beforeReply?.(call, reply)
    return reply
  }

  const link: Link = {
    latencyMs: 0,
    fault: null,
    calls: [],
    failNext(fault, matches = () => true) {
      planned.push({ fault, matches })
    },
    async carry(call) {
      link.calls.push(call)
      const fault = await faultFor(call)
      if (fault === "offline" || fault === "timeout" || fault === "hang") return fault
      await travelOneWay()
      const reply = await answer(call, fault)
      await travelOneWay()
      return fault === "lost_reply" ? fault : reply
    },
  }
  return link
}
