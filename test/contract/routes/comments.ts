import { randomUUID } from "node:crypto"
import { timelineEntrySchema } from "@jawla/domain"
import { expect } from "vitest"
import { idsOf, listedIds, outcome } from "../replies"
import type { ContractTest } from "../world"

export function comments(test: ContractTest) {
  test("the timeline holds each comment once, among the status changes", async (world) => {
    const { managedBranch, itemBody, requestBody, manager, operations } = world
    const branch = await managedBranch()
    const parents = [
      ["action_item", "/action-items", itemBody(branch)],
      ["request", "/requests", requestBody(branch)],
    ] as const
    for (const [parent_type, list, parent] of parents) {
      await operations.api.post(list, parent)
      const question = { id: randomUUID(), parent_type, parent_id: parent.id, body: "<b>متى؟</b>" }
      const start = { status: "in_progress", change_id: randomUUID() }
      const entry = timelineEntrySchema.parse(await operations.api.post("/comments", question))
      await manager.api.patch(`${list}/${parent.id}`, start)
      await manager.api.post("/comments", { ...question, id: randomUUID(), body: "Today" })
      expect(await operations.api.post("/comments", { ...question, body: "Edited" })).toEqual(entry)

      const url = `/comments?parent_type=${parent_type}&parent_id=${parent.id}`
      const { items } = await manager.api.get(url)
      expect(items).toMatchObject([
        { ...question, author_id: operations.id, to_status: null },
        { id: start.change_id, body: "", from_status: "open", to_status: "in_progress" },
        { body: "Today", author: { display_name: "Layla Hassan" } },
      ])
      expect(await listedIds(manager, url)).toEqual(idsOf(items))
    }
  })

  test("comments follow their parent, and a mere reader adds none", async (world) => {
    const { scheduledVisit, itemBody, inspector, manager, otherManager } = world
    const item = await manager.api.post("/action-items", itemBody((await scheduledVisit()).branch))
    const parent = { parent_type: "action_item", parent_id: item.id }
    const read = ({ api }) =>
      outcome(api.attempt("GET", `/comments?${new URLSearchParams(parent)}`))
    const write = ({ api }, body: string) =>
      outcome(api.attempt("POST", "/comments", { ...parent, id: randomUUID(), body }))

    expect(await read(inspector)).toBe("200")
    expect(await write(inspector, "Still broken")).toBe("403 forbidden")
    expect(await read(otherManager)).toBe("404 not_found")
    expect(await write(otherManager, "Still broken")).toBe("404 not_found")
    expect(await write(manager, "  ")).toBe("400 invalid_input")
  })
}
