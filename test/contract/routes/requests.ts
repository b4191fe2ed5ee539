import { randomUUID } from "node:crypto"
import { requestDetailSchema } from "@jawla/domain"
import { expect } from "vitest"
import { idsOf, listedIds, outcome } from "../replies"
import type { ContractTest } from "../world"

export function requests(test: ContractTest) {
  test("a request is raised once, and only maintenance has a category", async (world) => {
    const { managedBranch, requestBody, operations } = world
    const { api } = world.manager
    const body = requestBody(await managedBranch(), { category: "Plumbing" })
    const request = requestDetailSchema.parse(await api.post("/requests", body))
    expect(request).toMatchObject({ ...body, status: "open", assignee: null, due_date: null })
    expect(await api.post("/requests", body)).toEqual(request)
    expect(await operations.api.get(`/requests/${request.id}`)).toEqual(request)

    const task = await api.post("/requests", { ...body, id: randomUUID(), type: "task" })
    expect(task.category).toBeNull()
    expect(await api.patch(`/requests/${task.id}`, { category: "Plumbing" })).toEqual(task)
  })

  test("assigning a request shows it to the assignee, who then does the work", async (world) => {
    const { managedBranch, requestBody, manager, inspector } = world
    const body = requestBody(await managedBranch())
    const url = `/requests/${body.id}`
    const startAs = ({ api }) => outcome(api.attempt("PATCH", url, { status: "in_progress" }))
    expect(await outcome(inspector.api.attempt("POST", "/requests", body))).toBe("404 not_found")
    await manager.api.post("/requests", body)
    expect(await startAs(inspector)).toBe("404 not_found")

    await manager.api.patch(url, { assignee_id: inspector.id })
    expect(await startAs(manager)).toBe("403 forbidden")
    expect(await startAs(inspector)).toBe("200")
    expect(await manager.api.patch(url, { assignee_id: null })).toMatchObject({ assignee: null })
  })

  test("a request moves a step at a time, and only operations reopen it", async (world) => {
    const { managedBranch, requestBody, operations } = world
    const { api } = world.manager
    const url = `/requests/${(await api.post("/requests", requestBody(await managedBranch()))).id}`
    const start = { status: "in_progress", from_status: "open", change_id: randomUUID() }
    expect(await outcome(api.attempt("PATCH", url, { status: "closed" }))).toBe(
      "409 status_changed",
    )
    for (const change of [start, { status: "resolved" }, { status: "closed" }]) {
      expect((await api.patch(url, change)).status).toBe(change.status)
    }

    expect(await outcome(api.attempt("PATCH", url, { title: "Later" }))).toBe("409 record_closed")
    expect(await outcome(api.attempt("PATCH", url, { status: "open" }))).toBe("403 forbidden")
    await operations.api.patch(url, { status: "open" })
    expect(await api.patch(url, start)).toMatchObject({ status: "open" })
  })

  test("requests are listed newest first, by type and status", async (world) => {
    const { managedBranch, requestBody, manager, otherManager } = world
    const branch = await managedBranch()
    const raise = (type: string) => manager.api.post("/requests", requestBody(branch, { type }))
    const [first, second, third] = [
      await raise("task"),
      await raise("maintenance"),
      await raise("task"),
    ]
    await manager.api.patch(`/requests/${first.id}`, { status: "in_progress" })

    const list = (query: string) => listedIds(manager, `/requests?branch_id=${branch.id}&${query}`)
    expect(await list("status=open,in_progress")).toEqual(idsOf([third, second, first]))
    expect(await list("type=task&status=open")).toEqual([third.id])
    expect(await listedIds(otherManager, "/requests")).toEqual([])
  })
}
