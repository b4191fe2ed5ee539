import { once } from "node:events"
import { createServer, type IncomingMessage } from "node:http"
import type { AddressInfo } from "node:net"
import { buffer } from "node:stream/consumers"
import type { Link } from "./link"
import { toCall } from "./memory-server/messages"

async function readCall(request: IncomingMessage) {
  const { authorization, "content-type": contentType = "" } = request.headers
  const content = new Response(await buffer(request), { headers: { "content-type": contentType } })
  const body = await (contentType.startsWith("multipart/") ? content.formData() : content.text())
  return toCall(String(request.method), String(request.url), authorization, body)
}

export async function listenOnLoopback(link: Link) {
  const server = createServer(async (request, response) => {
    // A client that hangs up in mid-upload has sent nothing.
    const reply = await readCall(request).then(link.carry, () => "offline" as const)
    if (reply === "hang" || reply === "timeout") return
    if (typeof reply === "string") return response.destroy()
    response.writeHead(reply.status, reply.contentType ? { "content-type": reply.contentType } : {})
    response.end(reply.body)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
}
