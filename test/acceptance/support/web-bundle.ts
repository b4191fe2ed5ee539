import { once } from "node:events"
import { mkdtemp, rm } from "node:fs/promises"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { availableParallelism, tmpdir } from "node:os"
import { join } from "node:path"
import sirv from "sirv"
import { runExpo } from "../../../dev/bundler"

/** Builds the browser entry for production, and serves it on a free port. */
export async function serveWebBundle() {
  const folder = await mkdtemp(join(tmpdir(), "jawla-web-"))
  const flags = ["--output-dir", folder, "--max-workers", String(availableParallelism())]
  const [exitCode] = await once(runExpo(["export", "-p", "web", ...flags]), "exit")
  if (exitCode !== 0) throw new Error("The web bundle could not be built.")

  const server = createServer(sirv(folder, { single: true, maxAge: 3600 }))
  await once(server.listen(0, "127.0.0.1"), "listening")
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close().closeAllConnections()
      return rm(folder, { recursive: true })
    },
  }
}
