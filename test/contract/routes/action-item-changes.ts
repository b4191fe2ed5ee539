import { randomUUID } from "node:crypto"
import { expect } from "vitest"
import type { Member } from "../../support/organization"
import { outcome } from "../replies"
import type { ContractTest, World } from "../world"

/** Raises an item as the inspector, and gives a function that tries a change to it. */
async function itemForManager({ scheduledVisit, itemBody, inspector }: World) {
  const { branch } = await scheduledVisit()
  const { id } = await inspector.api.post("/action-items", itemBody(branch))
  return ({ api }: Member, change: object) => api.attempt("PATCH", `/action-items/${id}`, change)
}

export function actionItemChanges(test: ContractTest) {
  test("the assignee does the work, and the creator verifies it", async (world) => {
    const { inspector, manager, operations } = world
    const change = await itemForManager(world)
    expect(await outcome(change(operations, { status: "in_progress" }))).toBe("403 forbidden")
    expect(await outcome(change(manager, { status: "done" }))).toBe("409 status_changed")
    await change(manager, { status: "in_progress" })
    expect((await change(manager, { status: "done" })).body).toMatchObject({
      status: "done",
      closed_at: null,
    })

    expect(await outcome(change(manager, { status: "verified" }))).toBe("403 forbidden")
    const { body } = await change(inspector, { status: "verified" })
    expect(body).toMatchObject({ status: "verified", closed_at: expect.any(String) })
    expect(await outcome(change(inspector, { priority: "low" }))).toBe("409 record_closed")
  })

  test("a timeline keeps the device's times, unless they lie in the future", async (world) => {
    const { inspector, manager, itemBody, scheduledVisit } = world
    const [raised, started, asked] = ["08", "09", "10"].map(
      (hour) => `2020-01-05T${hour}:00:00.000Z`,
    )
    const { branch } = await scheduledVisit()
    const item = await inspector.api.post("/action-items", {
      ...itemBody(branch),
      created_at: raised,
    })
    const parent = { parent_type: "action_item", parent_id: item.id }
    await manager.api.patch(`/action-items/${item.id}`, {
      status: "in_progress",
      changed_at: started,
    })
    await manager.api.post("/comments", {
      ...parent,
      id: randomUUID(),
      body: "Which?",
      created_at: asked,
    })
    await manager.api.patch(`/action-items/${item.id}`, {
      status: "done",
      changed_at: "2999-01-01T00:00:00Z",
    })

    const { items } = await inspector.api.get(`/comments?${new URLSearchParams(parent)}`)
    const times = [item, ...items].map((entry) => entry.created_at)
    expect(times).toEqual([raised, started, asked, expect.not.stringContaining("2999-")])
  })

  test("a late repeat of a change cannot undo a newer one", async (world) => {
    const { inspector, manager } = world
    const change = await itemForManager(world)
    const finish = { status: "done", from_status: "in_progress", change_id: randomUUID() }
    await change(manager, { status: "in_progress" })
    await change(manager, finish)
    await change(inspector, { status: "reopened" })
    await change(manager, { status: "in_progress" })

    expect(await change(manager, finish)).toMatchObject({
      status: 200,
      body: { status: "in_progress" },
    })
  })

  test("a change from a status that the item has left is refused", async (world) => {
    const { inspector, manager } = world
    const change = await itemForManager(world)
    await change(manager, { status: "in_progress" })
    await change(manager, { status: "done" })
    await change(inspector, { status: "reopened" })

    const { body } = await change(manager, { status: "in_progress", from_status: "open" })
    expect(body).toMatchObject({
      code: "status_changed",
      details: { current: { status: "reopened" } },
    })
  })

  test("the creator edits and reassigns an item, and the assignee does not", async (world) => {
    const { inspector, manager, otherManager, outsider } = world
    const change = await itemForManager(world)
    const edits = {
      title: "Replace the seal",
      assignee_id: otherManager.id,
      due_date: "2040-01-31",
    }

    expect(await outcome(change(manager, edits))).toBe("403 forbidden")
    expect(await outcome(change(inspector, { assignee_id: outsider.id }))).toBe("404 not_found")
    expect((await change(inspector, edits)).body).toMatchObject({
      ...edits,
      priority: "high",
      assignee: { display_name: "Basim Adel" },
    })
  })
}
