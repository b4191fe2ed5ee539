import type { FastifyInstance } from "fastify"

const SWEEP_INTERVAL_MS = 100
const GRACE_MS = 30_000

/** Lets the requests under way finish. A device whose upload stalls past the grace sends it again. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A connection that is kept alive after its last reply would hold the server open for minutes.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_INTERVAL_MS)
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS)
  try {
    await app.close()
  } finally {
    clearInterval(sweep)
    clearTimeout(deadline)
  }
}
