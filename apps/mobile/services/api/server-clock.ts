import type { Instant } from "@jawla/domain"

export type ServerClock = ReturnType<typeof createServerClock>

/** The device's clock, corrected by its last known distance from the server's. */
export function createServerClock(deviceNow: () => number, knownOffset = 0) {
  let offset = knownOffset

  return {
    now: (): Instant => new Date(deviceNow() + offset).toISOString(),
    offset: () => offset,

    /**
     * The server read its clock at some moment of the request. An offset that agrees with that is
     * kept, so that a slow reply cannot spoil a good one.
     */
    async learnFrom<Reply extends { server_time: Instant }>(request: () => Promise<Reply>) {
      const sentAt = deviceNow()
      const reply = await request()
      const serverTime = Date.parse(reply.server_time)
      offset = Math.max(serverTime - deviceNow(), Math.min(offset, serverTime - sentAt))
      return reply
    },
  }
}
