import { setImmediate } from "node:timers/promises"
import { vi } from "vitest"

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const DAY = 24 * 60 * MINUTE

/** Takes over the timers, and returns a true clock that never gives the same time twice. */
export function controlTime() {
  vi.useRealTimers()
  vi.useFakeTimers({
    now: new Date("2027-03-01T06:00:00Z"),
    toFake: ["Date", "performance", "setTimeout", "clearTimeout", "setInterval", "clearInterval"],
  })
  let readings = 0
  return () => Date.now() + ++readings
}

/** Lets everything finish that waits for no timer. */
export const settle = () => setImmediate()

export async function wait(milliseconds: number, step = 250) {
  await settle()
  for (let left = milliseconds; left > 0; left -= step) {
    vi.advanceTimersByTime(Math.min(left, step))
    await settle()
  }
}
