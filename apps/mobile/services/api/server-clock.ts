import type { Instant } from "@jawla/domain"

/** In milliseconds. */
export interface ClockReading {
  offset: number
  server_time: number
}

export type ServerClock = ReturnType<typeof createServerClock>

/** The device's clock, corrected by its last known distance from the server's. */
export function createServerClock(deviceNow: () => number, saved?: ClockReading) {
  let last = saved ?? { offset: 0, server_time: 0 }

  return {
    /** Never before the last time that the server told, however far the device's clock goes back. */
    now: (): Instant =>
      new Date(Math.max(deviceNow() + last.offset, last.server_time)).toISOString(),
    reading: () => last,

    /**
     * The server read its clock at some moment of the request. An offset that agrees with that is
     * kept, so that a slow reply cannot spoil a good one.
     */
    async learnFrom<Reply extends { server_time: Instant }>(request: () => Promise<Reply>) {
      const sentAt = deviceNow()
      const reply = await request()
      const server_time = Date.parse(reply.server_time)
      const offset = Math.max(
        server_time - deviceNow(),
        Math.min(last.offset, server_time - sentAt),
      )
      last = { offset, server_time }
      return reply
    },
  }
}
