import { isFailure, passes, scoreChange, scoreOf } from "@jawla/domain"
import fc from "fast-check"
import { describe, expect, test } from "vitest"

const passFail = (weight, value) => ({ weight, max_rating: null, value, rating: null })
const rated = (weight, rating, max_rating) => ({ weight, max_rating, value: null, rating })

const score = (rows) =>
  scoreOf(
    rows.map((row, id) => ({ ...row, id })),
    (id) => rows[id],
  )

/** The same formula on unreduced fractions of unbounded integers. */
function exactScore(rows) {
  let [numerator, denominator, weights] = [0n, 1n, 0n]
  for (const { weight, value, rating, max_rating } of rows) {
    if (value === "na" || (value === null && rating === null)) continue
    const [earned, outOf] = value ? [value === "pass" ? 1 : 0, 1] : [rating, max_rating]
    numerator = numerator * BigInt(outOf) + BigInt(weight * earned) * denominator
    denominator *= BigInt(outOf)
    weights += BigInt(weight)
  }
  if (weights === 0n) return null
  const [top, bottom] = [1000n * numerator, denominator * weights]
  const tenths = top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n)
  return Number(`${tenths / 10n}.${tenths % 10n}`)
}

describe("a score", () => {
  test("leaves N/A out of both the points and the weights", () => {
    expect(score([passFail(2, "pass"), passFail(3, "fail"), passFail(5, "na")])).toBe(40)
  })

  test("rounds 51 of 80 up to 63.8, where floating point gives 63.7", () => {
    const rows = Array.from({ length: 80 }, (_, row) => passFail(1, row < 51 ? "pass" : "fail"))
    expect(score(rows)).toBe(63.8)
  })

  test("is null when nothing applies, and 0 for a rating of 0", () => {
    expect(score([passFail(2, "na"), passFail(1, null)])).toBeNull()
    expect(score([rated(3, 0, 5)])).toBe(0)
  })

  test("equals exact rational arithmetic", () => {
    const weight = fc.integer({ min: 1, max: 10 })
    const row = fc.oneof(
      fc
        .tuple(weight, fc.constantFrom("pass", "fail", "na", null))
        .map((args) => passFail(...args)),
      fc
        .tuple(weight, fc.nat(10), fc.integer({ min: 2, max: 10 }))
        .map(([rowWeight, rating, max]) => rated(rowWeight, rating % (max + 1), max)),
    )
    const visit = fc.oneof(
      { weight: 50, arbitrary: fc.array(row, { maxLength: 12 }) },
      { weight: 1, arbitrary: fc.array(row, { maxLength: 1000, size: "max" }) },
    )
    fc.assert(
      fc.property(visit, (rows) => {
        expect(score(rows)).toBe(exactScore(rows))
      }),
      { seed: 1, numRuns: 5000 },
    )
  })
})

test("a visit passes at its threshold, and a null score neither passes nor fails", () => {
  expect([80, 79.9, 0, null].map((value) => passes(value, 80))).toEqual([true, false, false, null])
})

test.each([
  ["4 of 5 at 80", rated(1, 4, 5), 80, false],
  ["3 of 5 at 80", rated(1, 3, 5), 80, true],
  ["2 of 3 at 67", rated(1, 2, 3), 67, true],
  ["Fail at 0", passFail(1, "fail"), 0, true],
  ["Pass at 100", passFail(1, "pass"), 100, false],
  ["N/A", passFail(1, "na"), 80, false],
])("whether %s counts as a failed criterion", (_, row, threshold, failed) => {
  expect(isFailure(row, row, threshold)).toBe(failed)
})

test("the change between two scores has one exact decimal", () => {
  expect(scoreChange(80.3, 80.1)).toBe(0.2)
  expect(scoreChange(0, 12.5)).toBe(-12.5)
  expect(scoreChange(80, null)).toBeNull()
})
