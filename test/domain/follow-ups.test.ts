import {
  actionItemWorkflow,
  decideFollowUpChange,
  followUpAbilities,
  isItemOverdue,
  requestWorkflow,
} from "@jawla/domain"
import { expect, test } from "vitest"

const ACTORS = [
  { id: "assignee", role: "branch_manager", branch_ids: [] },
  { id: "creator", role: "inspector", branch_ids: [] },
  { id: "manager", role: "branch_manager", branch_ids: ["branch"] },
  { id: "operations", role: "operations", branch_ids: [] },
  { id: "visitor", role: "inspector", branch_ids: ["branch"] },
]
const [assignee, creator, , , visitor] = ACTORS
const record = (status, assignee_id = "assignee") => ({
  status,
  assignee_id,
  created_by: "creator",
  branch_id: "branch",
})

const movesOf = (workflow, subject) =>
  ACTORS.flatMap((actor) =>
    followUpAbilities(workflow, actor, subject).moveTo.map((status) => `${actor.id}: ${status}`),
  )

test.each([
  ["open", ["assignee: in_progress"]],
  ["in_progress", ["assignee: done"]],
  [
    "done",
    ["creator: verified", "creator: reopened", "operations: verified", "operations: reopened"],
  ],
  ["reopened", ["assignee: in_progress"]],
  ["verified", []],
])("who moves an action item that is %s", (status, moves) => {
  expect(movesOf(actionItemWorkflow, record(status))).toEqual(moves)
})

test.each([
  ["open", "assignee", ["assignee: in_progress", "operations: in_progress"]],
  ["open", null, ["manager: in_progress", "operations: in_progress"]],
  ["in_progress", "assignee", ["assignee: resolved", "operations: resolved"]],
  ["resolved", "assignee", ["creator: closed", "operations: closed"]],
  ["closed", "assignee", ["operations: open"]],
])("who moves a request that is %s and given to %s", (status, assigneeId, moves) => {
  expect(movesOf(requestWorkflow, record(status, assigneeId))).toEqual(moves)
})

test.each([
  ["skipping a status", assignee, "open", { status: "done" }, "status_changed"],
  [
    "a stale start",
    assignee,
    "reopened",
    { status: "in_progress", from_status: "open" },
    "status_changed",
  ],
  ["verifying one's own work", assignee, "done", { status: "verified" }, "forbidden"],
  ["handing one's item on", assignee, "open", { assignee_id: "manager" }, "forbidden"],
  ["editing a verified item", creator, "verified", { title: "Other" }, "record_closed"],
])("%s is refused", (_, actor, status, change, code) => {
  expect(() => decideFollowUpChange(actionItemWorkflow, actor, record(status), change)).toThrow(
    expect.objectContaining({ code }),
  )
})

test("an inspector who is only due at the branch may just read its items", () => {
  expect(followUpAbilities(actionItemWorkflow, visitor, record("open"))).toEqual({
    moveTo: [],
    edit: false,
    comment: false,
    changePhotos: false,
  })
})

test("an item is overdue until it is done", () => {
  const overdue = (status) => isItemOverdue({ status, due_date: "2027-01-06" }, "2027-01-07")
  expect(["open", "reopened", "done", "verified"].map(overdue)).toEqual([true, true, false, false])
})
