import { addDays } from "@jawla/domain"
import { expect } from "vitest"
import { outcome } from "../replies"
import { type ContractTest, minutesAgo } from "../world"

export function visitChanges(test: ContractTest) {
  const start = (minutes: number) => ({ status: "in_progress", started_at: minutesAgo(minutes) })

  test("only its inspector starts a visit, and a second start changes nothing", async (world) => {
    const { scheduledVisit, inspector, manager, operations } = world
    const { url } = await scheduledVisit()
    for (const { api } of [manager, operations]) {
      expect(await outcome(api.attempt("PATCH", url, start(0)))).toBe("403 forbidden")
    }
    const first = start(30)
    expect(await inspector.api.patch(url, first)).toMatchObject(first)
    expect(await inspector.api.patch(url, start(5))).toMatchObject(first)
  })

  test("operations move, cancel and restore a scheduled visit", async (world) => {
    const { scheduledVisit, inspector, today } = world
    const { api } = world.operations
    const { url } = await scheduledVisit()
    const moved = { planned_date: addDays(today, 3) }
    expect(await outcome(inspector.api.attempt("PATCH", url, moved))).toBe("403 forbidden")
    expect(await api.patch(url, moved)).toMatchObject(moved)
    expect(await api.patch(url, { status: "cancelled" })).toMatchObject({ status: "cancelled" })
    expect(await api.patch(url, { status: "scheduled" })).toMatchObject({
      ...moved,
      status: "scheduled",
      cancelled_at: null,
    })
  })

  test("a visit under way cannot be cancelled or moved", async (world) => {
    const { startedVisit, operations, today } = world
    const { id, url } = await startedVisit()
    for (const change of [{ status: "cancelled" }, { planned_date: addDays(today, 2) }]) {
      expect(await operations.api.attempt("PATCH", url, change)).toMatchObject({
        status: 409,
        body: { code: "status_changed", details: { current: { id, status: "in_progress" } } },
      })
    }
  })

  test("a start beats a cancellation only if it was made first", async (world) => {
    const { scheduledVisit, operations } = world
    const { api } = world.inspector
    const { url } = await scheduledVisit()
    await operations.api.patch(url, { status: "cancelled" })
    expect(await outcome(api.attempt("PATCH", url, start(0)))).toBe("409 visit_cancelled")
    expect(await api.patch(url, start(30))).toMatchObject({ status: "in_progress" })
  })

  test("a visit given to another inspector keeps its answers", async (world) => {
    const { startedVisit, inspector, otherInspector, manager, operations } = world
    const { url, answer } = await startedVisit()
    const giveTo = ({ id }) => outcome(operations.api.attempt("PATCH", url, { inspector_id: id }))
    const batch = { answers: [answer(0, { value: "fail" })] }
    await inspector.api.put(`${url}/answers`, batch)

    expect(await giveTo(manager)).toBe("422 not_an_inspector")
    expect(await giveTo(otherInspector)).toBe("200")
    expect(await otherInspector.api.get(url)).toMatchObject(batch)
    expect(await outcome(inspector.api.attempt("PUT", `${url}/answers`, batch))).toBe(
      "404 not_found",
    )
  })

  test("only the notes of a completed visit can change", async (world) => {
    const { completedVisit, otherInspector } = world
    const { api } = world.operations
    const { url } = await completedVisit(["pass"])
    expect(await api.patch(url, { notes: "Seen" })).toMatchObject({ notes: "Seen", score: 100 })
    expect(await outcome(api.attempt("PATCH", url, { inspector_id: otherInspector.id }))).toBe(
      "409 status_changed",
    )
  })
}
