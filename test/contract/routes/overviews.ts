import { addDays, homeSchema, offlinePackSchema, personSchema } from "@jawla/domain"
import { expect } from "vitest"
import { idsOf } from "../replies"
import type { ContractTest, World } from "../world"

async function newInspectorWithWork(world: World) {
  const { org, operations, manager, itemBody, requestBody } = world
  const inspector = await org.addMember("inspector")
  const branch = await world.managedBranch()
  const plan = { branch, inspector, template: await org.addTemplate() }
  const later = await org.addVisit({ ...plan, planned_date: addDays(world.today, 3) })
  const todays = await org.addVisit(plan)
  await operations.api.patch(`/visits/${(await org.addVisit(plan)).id}`, { status: "cancelled" })

  const assigned = { assignee_id: inspector.id }
  const mine = await operations.api.post("/action-items", itemBody(branch, assigned))
  const request = await operations.api.post("/requests", requestBody(branch, assigned))
  const toVerify = await inspector.api.post("/action-items", itemBody(branch))
  await manager.api.patch(`/action-items/${toVerify.id}`, { status: "in_progress" })
  await manager.api.patch(`/action-items/${toVerify.id}`, { status: "done" })
  return { inspector, todays, later, mine, toVerify, request }
}

export function overviews(test: ContractTest) {
  test("Home lists and counts the caller's own work", async (world) => {
    const { inspector, todays, later } = await newInspectorWithWork(world)
    expect(homeSchema.parse(await inspector.api.get("/home"))).toEqual({
      today: todays.planned_date,
      overdue_visits: [],
      today_visits: [todays],
      upcoming_visits: [later],
      counts: {
        overdue_visits: 0,
        today_visits: 1,
        my_open_items: 1,
        items_to_verify: 1,
        open_requests: 1,
      },
    })
  })

  test("the offline pack holds the caller's own day, not the organization", async (world) => {
    await world.scheduledVisit()
    const { inspector, todays, later, mine, toVerify, request } = await newInspectorWithWork(world)
    const reply = await inspector.api.get("/offline")
    const pack = offlinePackSchema.parse(reply)

    expect(pack.profile).toEqual(inspector.profile)
    expect(idsOf(pack.visits)).toEqual(idsOf([todays, later]))
    expect(idsOf(pack.branches)).toEqual([todays.branch_id])
    expect(new Set(idsOf(pack.action_items))).toEqual(new Set(idsOf([mine, toVerify])))
    expect(pack.requests).toEqual([request])
    expect(idsOf(pack.people)).not.toContain(world.otherManager.id)
    expect(reply.people).toContainEqual(personSchema.parse(await world.manager.api.get("/me")))
  })
}
