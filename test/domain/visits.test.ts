import { decideVisitChange, findGaps, isVisitOverdue } from "@jawla/domain"
import { describe, expect, test } from "vitest"

const operations = { id: "operations", role: "operations", branch_ids: [] }
const inspector = { id: "inspector", role: "inspector", branch_ids: [] }
const at = (hour) => `2027-01-07T${hour}:00:00.000Z`

function decide(actor, state, change) {
  const visit = {
    inspector_id: inspector.id,
    planned_date: "2027-01-05",
    cancelled_at: null,
    ...state,
  }
  try {
    return decideVisitChange(actor, visit, change, { now: at(15), today: "2027-01-07" })
  } catch (problem) {
    return problem.code
  }
}

describe("starting a visit", () => {
  const start = (hour) => ({ status: "in_progress", started_at: at(hour) })
  const cancelled = { status: "cancelled", cancelled_at: at(12) }

  test("is its inspector's alone", () => {
    expect(decide(operations, { status: "scheduled" }, start(10))).toBe("forbidden")
  })

  test("beats a later cancellation, and loses to an earlier one", () => {
    expect(decide(inspector, cancelled, start(11))).toEqual({ ...start(11), cancelled_at: null })
    expect(decide(inspector, cancelled, start(13))).toBe("visit_cancelled")
  })

  test("is never dated in the future, and changes nothing when repeated", () => {
    expect(decide(inspector, { status: "scheduled" }, start(20)).started_at).toBe(at(15))
    expect(decide(inspector, { status: "completed" }, start(10))).toEqual({})
  })
})

describe("planning a visit", () => {
  test("is for operations", () => {
    expect(decide(inspector, { status: "scheduled" }, { notes: "Later" })).toBe("forbidden")
  })

  test.each([
    ["scheduled", { status: "cancelled" }, { status: "cancelled", cancelled_at: at(15) }],
    ["in_progress", { status: "cancelled" }, "status_changed"],
    ["cancelled", { status: "scheduled" }, { status: "scheduled", cancelled_at: null }],
    ["completed", { status: "scheduled" }, "status_changed"],
    ["scheduled", { planned_date: "2027-01-06" }, "date_in_past"],
    ["scheduled", { planned_date: "2027-01-05", notes: "Late" }, { notes: "Late" }],
    ["in_progress", { planned_date: "2027-01-09" }, "status_changed"],
    ["in_progress", { inspector_id: "other" }, { inspector_id: "other" }],
    ["completed", { inspector_id: "other" }, "status_changed"],
    ["completed", { notes: "Seen" }, { notes: "Seen" }],
  ])("%s with %j gives %j", (status, change, outcome) => {
    expect(decide(operations, { status }, change)).toEqual(outcome)
  })
})

test("only an unfinished visit from before today is overdue", () => {
  const overdue = (status, planned_date) => isVisitOverdue({ status, planned_date }, "2027-01-07")
  expect(overdue("in_progress", "2027-01-06")).toBe(true)
  expect(overdue("scheduled", "2027-01-07")).toBe(false)
  expect(overdue("cancelled", "2027-01-06")).toBe(false)
})

test("N/A and a rating of 0 answer a criterion, and a photo is a separate demand", () => {
  const criteria = [
    { id: "unanswered", required: true, photo_required: false },
    { id: "na", required: true, photo_required: true },
    { id: "zero", required: true, photo_required: true },
    { id: "optional", required: false, photo_required: false },
  ]
  const verdicts = { na: { value: "na", rating: null }, zero: { value: null, rating: 0 } }
  expect(
    findGaps(
      criteria,
      (id) => verdicts[id],
      (id) => id === "zero",
    ),
  ).toEqual([
    { criterion_id: "unanswered", needs_answer: true, needs_photo: false },
    { criterion_id: "na", needs_answer: false, needs_photo: true },
  ])
})
