import type { Instant } from "@jawla/domain"

/** In milliseconds. */
export interface ClockReading {
  offset: number
  server_time: number
}

export type ServerClock = ReturnType<typeof createServerClock>

const DRIFT_MS = 2000

/** The device's clock, corrected by its last known distance from the server's. */
export function createServerClock(deviceNow: () => number, saved?: ClockReading) {
  let last = saved ?? { offset: 0, server_time: 0 }
  // By the device's clock, the moment of launch moves whenever that clock is changed.
  const launchTime = () => deviceNow() - performance.now()
  let checkedLaunchTime = Infinity

  // Never before the last time that the server told, however far the device's clock goes back.
  const time = () => Math.max(deviceNow() + last.offset, last.server_time)

  return {
    now: (): Instant => new Date(time()).toISOString(),
    reading: () => last,
    /** False at launch, and whenever the clock may have been changed since the server last spoke. */
    isChecked: () => Math.abs(launchTime() - checkedLaunchTime) < DRIFT_MS,

    /** Now, unless a wrong clock would put that before something that has already happened. */
    after(...earlier: (Instant | null | undefined)[]): Instant {
      const floors = earlier.map((instant) => (instant ? Date.parse(instant) + 1 : 0))
      return new Date(Math.max(time(), ...floors)).toISOString()
    },

    /**
     * The server read its clock at some moment of the request. An offset that agrees with that is
     * kept, so that a slow reply cannot spoil a good one. A new one errs towards the past.
     */
    async learnFrom<Reply extends { server_time: Instant }>(request: () => Promise<Reply>) {
      const sent = { at: deviceNow(), launchTime: launchTime() }
      const reply = await request()
      const server_time = Date.parse(reply.server_time)
      const least = server_time - deviceNow()
      const agrees = last.offset >= least && last.offset <= server_time - sent.at
      last = { offset: agrees ? last.offset : least, server_time }
      checkedLaunchTime = sent.launchTime
      return reply
    },
  }
}
