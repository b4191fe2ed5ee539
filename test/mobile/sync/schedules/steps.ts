import fc from "fast-check"
import { DAY, MINUTE, SECOND } from "../../support/time"

export const CRITERIA = [
  { required: false, weight: 2 },
  { required: false, weight: 3 },
  { required: false, weight: 7 },
  { required: false, weight: 5, answer_type: "rating", max_rating: 7 },
]

const criterion = fc.nat(CRITERIA.length - 1)
const choice = fc.nat(99)
const fault = fc.constantFrom(null, null, "offline", "lost_reply", "timeout", "wifi_login", 503)

function step(weight: number, kind: string, details = {}) {
  const pause = fc.constantFrom(0, 0, 0, 100, 300, 1200, 3 * SECOND)
  const fields = { kind: fc.constant(kind), device: fc.nat(1), pause, ...details }
  return { weight, arbitrary: fc.record(fields) }
}

const beforeAnySubmit = [
  step(30, "edit", { criterion, choice }),
  step(10, "addPhoto", { criterion }),
  step(4, "removePhoto", { choice }),
  step(3, "raiseItem", { criterion }),
  step(4, "followUp", { choice }),
  step(4, "refetch"),
  // The faults take turns, request by request, until the next such step.
  step(10, "setNetwork", {
    faults: fc.array(fault, { minLength: 1, maxLength: 3 }),
    latencyMs: fc.constantFrom(0, 400, 2000),
  }),
  step(5, "kill", { afterSteps: fc.nat(30) }),
  step(3, "failWrites", { count: fc.integer({ min: 1, max: 6 }) }),
  step(2, "expireTokens"),
  step(1, "setClock", { error: fc.constantFrom(365 * DAY, -DAY, 10 * MINUTE, -10 * MINUTE) }),
]

/** What two devices do, and what happens to them. Submits come late, or little else would. */
export const schedules = fc
  .tuple(
    fc.array(fc.oneof(...beforeAnySubmit), { maxLength: 40, size: "max" }),
    fc.array(fc.oneof(...beforeAnySubmit, step(12, "submit")), { maxLength: 25, size: "max" }),
  )
  .map((parts) => parts.flat())
