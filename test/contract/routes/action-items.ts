import { actionItemDetailSchema, addDays } from "@jawla/domain"
import { expect } from "vitest"
import { idsOf, listedIds, outcome } from "../replies"
import type { ContractTest } from "../world"

export function actionItems(test: ContractTest) {
  test("an item is raised once, and carries the finding behind it", async (world) => {
    const { completedVisit, itemBody, inspector, manager } = world
    const { id, branch, criteria } = await completedVisit(["fail"])
    const body = itemBody(branch, { visit_id: id, criterion_id: criteria[0].id })
    const item = actionItemDetailSchema.parse(await inspector.api.post("/action-items", body))

    expect(item).toMatchObject({
      ...body,
      status: "open",
      created_by: inspector.id,
      assignee: { display_name: "Layla Hassan" },
      finding: { criterion: criteria[0], value: "fail", observation: "fail" },
    })
    expect(await inspector.api.post("/action-items", { ...body, title: "Again" })).toEqual(item)
    expect(await outcome(manager.api.attempt("POST", "/action-items", body))).toBe("404 not_found")
    expect(await manager.api.get(`/action-items/${item.id}`)).toEqual(item)
    expect(await listedIds(manager, `/action-items?visit_id=${id}`)).toEqual([item.id])
  })

  test("an item raised offline may name a closed branch and a past date", async (world) => {
    const { managedBranch, itemBody, manager, today } = world
    const body = itemBody(await managedBranch({ active: false }), { due_date: addDays(today, -3) })
    expect(await manager.api.post("/action-items", body)).toMatchObject({ ...body, finding: null })
  })

  test("an item names only records that its author sees, and that belong together", async (world) => {
    const { org, scheduledVisit, itemBody, inspector, outsider } = world
    const [visit, other] = [await scheduledVisit(), await scheduledVisit()]
    const raise = (fields = {}) =>
      outcome(inspector.api.attempt("POST", "/action-items", itemBody(visit.branch, fields)))

    expect(await raise({ branch_id: (await org.addBranch()).id })).toBe("404 not_found")
    expect(await raise({ assignee_id: outsider.id })).toBe("404 not_found")
    expect(await raise({ visit_id: other.id })).toBe("404 not_found")
    expect(await raise({ visit_id: visit.id, criterion_id: other.criteria[0].id })).toBe(
      "404 not_found",
    )
    expect(await raise({ criterion_id: visit.criteria[0].id })).toBe("400 invalid_input")
    expect(await raise({ title: "ع".repeat(121) })).toBe("400 invalid_input")
  })

  test("an inspector who is due at a branch reads its open items, and no more", async (world) => {
    const { scheduledVisit, itemBody, inspector, manager, operations, otherManager } = world
    const visit = await scheduledVisit()
    const body = itemBody(visit.branch)
    const url = `/action-items/${(await manager.api.post("/action-items", body)).id}`
    expect(await outcome(inspector.api.attempt("GET", url))).toBe("200")
    expect(await outcome(inspector.api.attempt("PATCH", url, { title: "Mine" }))).toBe(
      "403 forbidden",
    )
    expect(await outcome(otherManager.api.attempt("POST", "/action-items", body))).toBe(
      "404 not_found",
    )

    await operations.api.patch(visit.url, { status: "cancelled" })
    expect(await outcome(inspector.api.attempt("GET", url))).toBe("404 not_found")
  })

  test("items are listed by due date, under each filter", async (world) => {
    const { managedBranch, itemBody, operations, manager, inspector, today } = world
    const branch = await managedBranch()
    const raise = (dueIn: number, fields = {}) =>
      operations.api.post(
        "/action-items",
        itemBody(branch, { due_date: addDays(today, dueIn), ...fields }),
      )
    const later = await raise(5, { assignee_id: inspector.id })
    const [overdue, done, soon] = [await raise(-1), await raise(-2), await raise(1)]
    await manager.api.patch(`/action-items/${done.id}`, { status: "in_progress" })
    await manager.api.patch(`/action-items/${done.id}`, { status: "done" })

    const list = (query: string, reader = operations) =>
      listedIds(reader, `/action-items?branch_id=${branch.id}&${query}`)
    expect(await list("my_branches=true", manager)).toEqual(idsOf([done, overdue, soon, later]))
    expect(await list("my_branches=true", inspector)).toEqual([])
    expect(await list(`assignee_id=${inspector.id}`)).toEqual([later.id])
    expect(await list("status=done,verified")).toEqual([done.id])
    expect(await list("overdue=true")).toEqual([overdue.id])
    expect(await list(`due_from=${overdue.due_date}&due_to=${soon.due_date}`)).toEqual(
      idsOf([overdue, soon]),
    )
    expect(await list("to_verify=true")).toEqual([done.id])
    expect(await list("to_verify=true", manager)).toEqual([])
  })
}
