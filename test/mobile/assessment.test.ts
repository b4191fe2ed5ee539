import { expect, onTestFinished, test, vi } from "vitest"
import { trackProgress } from "@/services/assessment/progress"
import { createWalk } from "@/services/assessment/walk"

/** Criteria are named by section and place: "b2" is the second of the second section. */
function checklist(outline, start = {}) {
  const sections = outline.map((criteria, section) => ({
    criteria: criteria.map((fields, index) => ({
      id: `${"abcd"[section]}${index + 1}`,
      weight: 1,
      max_rating: null,
      required: true,
      photo_required: false,
      ...fields,
    })),
  }))
  const template = { pass_threshold: 80, sections }
  const given = {}
  let announce
  const source = {
    answerOf: vi.fn((id) => ({ value: null, rating: null, ...given[id] })),
    photoCount: (id) => given[id]?.photos ?? 0,
    subscribe: (listener) => void (announce = listener),
  }
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const progress = trackProgress(template, source)
  progress.follow()
  const walk = createWalk(template, progress, {
    criterionId: null,
    unansweredOnly: false,
    ...start,
  })

  return {
    walk,
    source,
    totals: progress.store.getState,
    place: walk.store.getState,
    shown: () => walk.store.getState().criteria.map(({ id }) => id),
    give(id, change) {
      given[id] = { ...given[id], ...change }
      announce(id)
    },
  }
}

test("a tap reads one answer however long the checklist, and the totals follow it", () => {
  const { source, give, totals } = checklist([Array.from({ length: 999 }), [{ max_rating: 5 }]])
  source.answerOf.mockClear()

  give("a1", { value: "pass" })
  give("b1", { rating: 3 })
  expect(totals().answered).toBe(0)
  vi.runAllTimers()

  expect(source.answerOf).toHaveBeenCalledTimes(2)
  expect(totals()).toMatchObject({ answered: 2, gaps: 998, score: 80 })
  expect(totals().sections[1]).toEqual({ total: 1, answered: 1, failed: 1, gaps: 0 })
})

test("typing an observation recounts nothing", () => {
  const { give, totals } = checklist([[{}]])
  const before = totals()
  give("a1", { observation: "Torn seal" })
  vi.runAllTimers()
  expect(totals()).toBe(before)
})

test("Unanswered only keeps what lacks a photo, and what was answered a moment ago", () => {
  const { walk, give, shown } = checklist([[{}, { photo_required: true }, { required: false }]])
  give("a1", { value: "pass" })
  give("a2", { value: "na" })

  walk.showUnansweredOnly(true)
  give("a3", { value: "fail" })
  vi.runAllTimers()
  expect(shown()).toEqual(["a2", "a3"])

  walk.showUnansweredOnly(false)
  expect(shown()).toEqual(["a1", "a2", "a3"])
})

test("with Unanswered only, Next passes over finished sections and stops at the last", () => {
  const { walk, give, place } = checklist([[{}], [{}], [{}], [{}]], { unansweredOnly: true })
  give("b1", { value: "pass" })
  give("d1", { value: "pass" })

  const visited = [1, 1, 1, -1, -1, -1].map((step) => {
    walk.turn(step)
    return place().section
  })
  expect(visited).toEqual([2, 3, 3, 2, 0, 0])
})

test("the gaps are walked in order from the first, and round again to one that was skipped", () => {
  const outline = [
    [{ required: false }, {}],
    [{}, {}],
  ]
  const { walk, give, place } = checklist(outline, { criterionId: "b2" })
  expect(place()).toMatchObject({ section: 1, chosenId: "b2" })
  give("b1", { value: "na" })

  expect(walk.goToFirstGap()).toBe(true)
  expect(place()).toMatchObject({ section: 0, chosenId: "a2", guided: true })
  walk.goToNextGap()
  expect(place().chosenId).toBe("b2")
  give("b2", { value: "pass" })
  walk.goToNextGap()
  expect(place().chosenId).toBe("a2")

  give("a2", { value: "fail" })
  expect(walk.goToFirstGap()).toBe(false)
  expect(place().guided).toBe(false)
})
