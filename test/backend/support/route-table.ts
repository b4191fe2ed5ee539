// A valid call of every route that needs a token. The access and odd-value tests vary these.
import { randomUUID } from "node:crypto"
import { answerId } from "@jawla/domain"
import { branchBody, invitationBody, templateBody } from "../../support/bodies"

interface Row {
  route: string
  /** Those of the records' own staff who may make the call. The others have the wrong role. */
  by: string[]
  /** From the ids that `addRecords` gives, and `fresh` for a record that the call creates. */
  call: (ids) => { id?: string; query?: object; body?: object }
  /** The record whose id an outsider might give as `fresh`. */
  creates?: string
}

const OPERATIONS = ["operations"]
const INSPECTOR = ["inspector"]
const MANAGER = ["manager"]
const ANYONE = [...OPERATIONS, ...INSPECTOR, ...MANAGER]
const NOT_INSPECTOR = [...OPERATIONS, ...MANAGER]

const LATER = "2999-01-01"
const now = () => new Date().toISOString()
const row = (route, by, call = (_ids) => ({}), creates?): Row => ({ route, by, call, creates })
const on = (name, body?) => (ids) => ({ id: ids[name], body: body?.(ids) })
const where = (field, name, rest?) => (ids) => ({ query: { [field]: ids[name], ...rest } })
const making = (body) => (ids) => ({ body: { ...body(ids), id: ids.fresh } })

const answer = ({ visit, criterion }) => ({
  id: answerId(visit, criterion),
  criterion_id: criterion,
  value: "pass",
  observation: "Clean",
  updated_at: now(),
})
const followUp = (ids) => ({
  branch_id: ids.branch,
  assignee_id: ids.manager,
  title: "Mend",
  priority: "low",
  due_date: LATER,
})
const photoOn = (owner_type, name) =>
  making((ids) => ({ owner_type, owner_id: ids[name], taken_at: now() }))
const commentOn = (parent_type, name) =>
  making((ids) => ({ parent_type, parent_id: ids[name], body: "Noted" }))
const started = () => ({ status: "in_progress", change_id: randomUUID() })

export const ROUTE_TABLE = [
  row("GET /me", ANYONE),
  row("PATCH /me", ANYONE, () => ({ body: { locale: "en" } })),
  row("GET /home", ANYONE),
  row("GET /offline", ANYONE),

  row("GET /users", ANYONE),
  row("GET /users/{id}", ANYONE, on("invitee")),
  row(
    "PATCH /users/{id}",
    OPERATIONS,
    on("invitee", (ids) => ({ branch_ids: [ids.branch] })),
  ),
  row(
    "POST /users/invite",
    OPERATIONS,
    making((ids) => invitationBody({ branch_ids: [ids.branch] })),
    "invitee",
  ),
  row("POST /users/{id}/invite", OPERATIONS, on("invitee")),

  row("GET /branches", ANYONE),
  row("GET /branches/{id}", ANYONE, on("branch")),
  row("GET /branches/{id}/trend", ANYONE, on("branch")),
  row(
    "POST /branches",
    OPERATIONS,
    making((ids) => branchBody({ manager_id: ids.manager })),
    "branch",
  ),
  row(
    "PATCH /branches/{id}",
    OPERATIONS,
    on("branch", (ids) => ({ manager_id: ids.manager })),
  ),

  row("GET /templates", ANYONE),
  row("GET /templates/{id}", ANYONE, on("template")),
  row("GET /templates/{id}", OPERATIONS, on("draft")),
  row(
    "POST /templates",
    OPERATIONS,
    making(() => templateBody()),
    "draft",
  ),
  row(
    "PUT /templates/{id}",
    OPERATIONS,
    on("draft", (ids) => templateBody([[{ id: ids.fresh }]])),
    "criterion",
  ),
  row(
    "POST /templates/{id}/versions",
    OPERATIONS,
    on("template", (ids) => ({ id: ids.fresh })),
    "draft",
  ),
  row("POST /templates/{id}/publish", OPERATIONS, on("draft")),
  row("POST /templates/{id}/retire", OPERATIONS, on("draft")),

  row("GET /action-items", ANYONE),
  row("GET /action-items", ANYONE, where("branch_id", "branch")),
  row("GET /action-items", ANYONE, where("visit_id", "visit")),
  row("GET /action-items", ANYONE, where("assignee_id", "manager")),
  row("GET /action-items/{id}", ANYONE, on("item")),
  row(
    "POST /action-items",
    ANYONE,
    making((ids) => ({ ...followUp(ids), visit_id: ids.visit, criterion_id: ids.criterion })),
    "item",
  ),
  row(
    "PATCH /action-items/{id}",
    [...OPERATIONS, ...INSPECTOR],
    on("item", (ids) => ({ assignee_id: ids.manager, title: randomUUID() })),
  ),
  row(
    "PATCH /action-items/{id}",
    MANAGER,
    on("item", (ids) => ({ ...started(), change_id: ids.fresh })),
    "comment",
  ),

  row("GET /requests", ANYONE),
  row("GET /requests", ANYONE, where("branch_id", "branch")),
  row("GET /requests/{id}", NOT_INSPECTOR, on("request")),
  row(
    "POST /requests",
    ANYONE,
    making((ids) => ({ ...followUp(ids), type: "maintenance" })),
    "request",
  ),
  row(
    "PATCH /requests/{id}",
    NOT_INSPECTOR,
    on("request", (ids) => ({ ...started(), assignee_id: ids.manager })),
  ),

  row("GET /comments", ANYONE, where("parent_id", "item", { parent_type: "action_item" })),
  row("GET /comments", NOT_INSPECTOR, where("parent_id", "request", { parent_type: "request" })),
  row("POST /comments", ANYONE, commentOn("action_item", "item"), "comment"),
  row("POST /comments", NOT_INSPECTOR, commentOn("request", "request"), "comment"),

  ...[{}, { size: "thumb" }].flatMap((query) => [
    row("GET /photos/{id}", ANYONE, (ids) => ({ id: ids.answerPhoto, query })),
    row("GET /photos/{id}", ANYONE, (ids) => ({ id: ids.itemPhoto, query })),
    row("GET /photos/{id}", NOT_INSPECTOR, (ids) => ({ id: ids.requestPhoto, query })),
  ]),
  row("POST /photos", INSPECTOR, photoOn("answer", "answer"), "answerPhoto"),
  row("POST /photos", ANYONE, photoOn("action_item", "item"), "itemPhoto"),
  row("POST /photos", NOT_INSPECTOR, photoOn("request", "request"), "requestPhoto"),
  row("DELETE /photos/{id}", INSPECTOR, on("answerPhoto")),
  row("DELETE /photos/{id}", INSPECTOR, on("itemPhoto")),
  row("DELETE /photos/{id}", MANAGER, on("requestPhoto")),

  row("GET /visits", ANYONE),
  row("GET /visits", ANYONE, where("branch_id", "branch")),
  row("GET /visits/{id}", ANYONE, on("visit")),
  row(
    "POST /visits",
    OPERATIONS,
    making((ids) => ({
      branch_id: ids.branch,
      template_id: ids.template,
      inspector_id: ids.inspector,
      planned_date: LATER,
    })),
    "visit",
  ),
  row(
    "PATCH /visits/{id}",
    OPERATIONS,
    on("visit", (ids) => ({ inspector_id: ids.inspector })),
  ),
  row("PATCH /visits/{id}", INSPECTOR, on("visit", started)),
  row("PUT /answers/{id}", INSPECTOR, (ids) => ({
    id: answer(ids).id,
    body: { ...answer(ids), visit_id: ids.visit },
  })),
  row(
    "PUT /visits/{id}/answers",
    INSPECTOR,
    on("visit", (ids) => ({ answers: [answer(ids)] })),
  ),
  row(
    "POST /visits/{id}/submit",
    INSPECTOR,
    on("visit", (ids) => ({ completed_at: now(), answers: [answer(ids)] })),
  ),
]

export const PUBLIC_ROUTES = [
  "GET /health",
  "GET /openapi.json",
  "GET /auth/sign-up",
  "POST /auth/sign-up",
  "POST /organizations",
  "POST /auth/sign-in",
  "POST /auth/refresh",
  "POST /auth/sign-out",
  "POST /auth/request-code",
  "POST /auth/set-password",
]
