import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { startBackend } from "../support/backend"
import { createApi } from "../support/api"
import { invitationBody } from "../support/bodies"
import { createOrganization } from "../support/organization"

let backend, organization, operations, inspector, manager
beforeAll(async () => {
  backend = await startBackend()
  organization = await createOrganization(backend)
  operations = organization.operations
  inspector = await organization.addMember("inspector")
  manager = await organization.addMember("branch_manager")
})
afterAll(() => backend.close())

const change = (user, fields, by = operations) =>
  by.api.attempt("PATCH", `/users/${user.id}`, fields)

describe("a change holds from the next request on", () => {
  test("of role", async () => {
    expect((await change(inspector, { role: "operations" })).status).toBe(200)
    expect((await change(manager, {}, inspector)).status).toBe(200)
    expect((await change(inspector, { role: "inspector" })).status).toBe(200)
    expect((await change(manager, {}, inspector)).status).toBe(403)
  })

  test("of branches, which also ends being that branch's manager", async () => {
    const { id } = await organization.addBranch({ manager_id: manager.id })
    expect((await change(manager, { branch_ids: [id] })).status).toBe(200)
    expect((await manager.api.attempt("GET", `/branches/${id}`)).body.manager_id).toBe(manager.id)
    expect((await inspector.api.get(`/users?branch_id=${id}`)).items).toMatchObject([
      { id: manager.id },
    ])

    expect((await change(manager, { branch_ids: [] })).status).toBe(200)
    expect((await manager.api.attempt("GET", `/branches/${id}`)).status).toBe(404)
    expect((await operations.api.attempt("GET", `/branches/${id}`)).body.manager_id).toBeNull()
  })

  test("of being active; coming back takes the password", async () => {
    const user = await organization.addMember("inspector")
    const visitor = createApi(backend)
    expect((await change(user, { active: false })).status).toBe(200)
    expect((await user.api.attempt("GET", "/me")).status).toBe(401)
    expect((await visitor.attempt("POST", "/auth/refresh", user.tokens)).status).toBe(401)
    expect((await visitor.attempt("POST", "/auth/sign-in", user)).body.code).toBe(
      "account_deactivated",
    )
    const guess = await visitor.attempt("POST", "/auth/sign-in", {
      ...user,
      password: "not the password",
    })
    expect(guess.body.code).toBe("wrong_credentials")

    expect((await change(user, { active: true })).status).toBe(200)
    expect((await user.api.attempt("GET", "/me")).status).toBe(401)
    expect((await visitor.attempt("POST", "/auth/sign-in", user)).status).toBe(200)
  })
})

describe("the last operations user", () => {
  test("stays, even while another is invited", async () => {
    await operations.api.post("/users/invite", invitationBody({ role: "operations" }))
    for (const fields of [{ role: "inspector" }, { active: false }]) {
      expect((await change(operations, fields)).body.code).toBe("last_operations_user")
    }
    expect((await operations.api.attempt("GET", "/me")).body.role).toBe("operations")
  })

  test("stays when all step down at once", async () => {
    const chain = await createOrganization(backend)
    const team = [chain.operations, await chain.addMember("operations")]
    for (let round = 0; round < 10; round++) {
      const replies = await Promise.all(
        team.map((user) => change(user, { role: "inspector" }, user)),
      )
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 422])
      const [demoted, remaining] = replies[0].status === 200 ? team : team.toReversed()
      expect((await change(demoted, { role: "operations" }, remaining)).status).toBe(200)
    }
  })
})

describe("the list", () => {
  let founder
  beforeAll(async () => {
    founder = (await createOrganization(backend, { display_name: "Zaid" })).operations
    for (const display_name of ["بدر", "adel", "أَحمد", "Basma", "Basma", "100%"]) {
      await founder.api.post("/users/invite", invitationBody({ display_name }))
    }
  })

  async function names(query, cursor?) {
    const page = await founder.api.get(
      `/users?limit=3&${query}${cursor ? `&cursor=${cursor}` : ""}`,
    )
    const rest = page.next_cursor ? await names(query, page.next_cursor) : []
    return [...page.items.map((user) => user.display_name), ...rest]
  }

  test("pages in the order of the reader's language", async () => {
    expect(await names("")).toEqual(["100%", "adel", "Basma", "Basma", "Zaid", "أَحمد", "بدر"])
    expect(await names("locale=ar")).toEqual([
      "100%",
      "أَحمد",
      "بدر",
      "adel",
      "Basma",
      "Basma",
      "Zaid",
    ])
  })

  test("is searched as people type, and filtered", async () => {
    expect(await names("q=احم")).toEqual(["أَحمد"])
    expect(await names("q=%25")).toEqual(["100%"])
    expect(await names("role=operations")).toEqual(["Zaid"])
    expect(await names("active=false")).toEqual([])
  })

  test("follows a change of one's own name and language, and nothing else of one's own", async () => {
    const fields = { display_name: "عمر خالد", locale: "ar" }
    const profile = await inspector.api.patch("/me", { ...fields, role: "operations" })
    expect(profile).toMatchObject({ ...fields, role: "inspector" })
    expect((await manager.api.get("/users?q=خالد")).items).toEqual([
      {
        id: inspector.id,
        display_name: "عمر خالد",
        role: "inspector",
        branch_ids: [],
        active: true,
      },
    ])
  })

  test("is searched by e-mail address by operations only", async () => {
    const path = `/users?q=${manager.email}`
    expect((await operations.api.get(path)).items).toMatchObject([{ email: manager.email }])
    expect((await inspector.api.get(path)).items).toEqual([])
    expect(await inspector.api.get(`/users/${manager.id}`)).not.toHaveProperty("email")
  })
})
