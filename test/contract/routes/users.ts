import { randomUUID } from "node:crypto"
import { personSchema, userSchema } from "@jawla/domain"
import { expect } from "vitest"
import { invitationBody, randomPassword } from "../../support/bodies"
import { listedIds, outcome } from "../replies"
import type { ContractTest } from "../world"

export function users(test: ContractTest) {
  test("people change their own language, but not their role", async ({ otherManager }) => {
    await otherManager.api.patch("/me", { locale: "ar", role: "operations" })
    expect(await otherManager.api.get("/me")).toEqual({ ...otherManager.profile, locale: "ar" })
  })

  test("an invitation can be repeated, and sent again until it is accepted", async (world) => {
    const { anyone, target } = world
    const { api } = world.operations
    const invitation = invitationBody()
    const { id, email } = invitation
    const user = userSchema.parse(await api.post("/users/invite", invitation))
    expect(user).toMatchObject({ ...invitation, active: true, invitation_pending: true })
    expect(await api.post("/users/invite", invitation)).toEqual(user)
    expect(await target.codeFor(email)).toMatch(/^\d{8}$/)

    await api.post(`/users/${id}/invite`)
    const code = await target.codeFor(email)
    await anyone.post("/auth/set-password", { email, code, password: randomPassword() })
    expect(await api.get(`/users/${id}`)).toEqual({ ...user, invitation_pending: false })
    expect(await outcome(api.attempt("POST", `/users/${id}/invite`))).toBe("409 status_changed")
  })

  test("an invitation needs operations, a free address and real branches", async (world) => {
    const { operations, manager, outsider } = world
    const invite = ({ api }, fields = {}) =>
      outcome(api.attempt("POST", "/users/invite", invitationBody(fields)))
    expect(await invite(manager)).toBe("403 forbidden")
    expect(await invite(operations, { email: outsider.email.toUpperCase() })).toBe(
      "422 duplicate_email",
    )
    expect(await invite(operations, { branch_ids: [randomUUID()] })).toBe("404 not_found")
  })

  test("colleagues are listed by name, and found by role and by search", async (world) => {
    const { inspector, otherInspector, manager, otherManager } = world
    expect(await listedIds(inspector, "/users?role=branch_manager")).toEqual([
      otherManager.id,
      manager.id,
    ])
    expect(await listedIds(inspector, "/users?q=احمد")).toEqual([otherInspector.id])
  })

  test("only operations see more of a colleague than picking needs", async (world) => {
    const { inspector, otherInspector, outsider } = world
    const url = `/users/${otherInspector.id}`
    const person = personSchema.parse(otherInspector.profile)
    expect(await inspector.api.get(url)).toEqual(person)
    expect((await inspector.api.get("/users")).items).toContainEqual(person)
    expect(await listedIds(inspector, `/users?q=${otherInspector.email}`)).toEqual([])
    expect(await outcome(outsider.api.attempt("GET", url))).toBe("404 not_found")
  })

  test("a change of role holds from the next request, and frees the branch", async (world) => {
    const { org, operations } = world
    const user = await org.addMember("branch_manager")
    const url = `/branches/${(await org.addBranch({ manager_id: user.id })).id}`
    expect(await outcome(user.api.attempt("GET", url))).toBe("200")

    await operations.api.patch(`/users/${user.id}`, { role: "inspector", branch_ids: [] })
    expect(await outcome(user.api.attempt("GET", url))).toBe("404 not_found")
    expect(await operations.api.get(url)).toMatchObject({ manager_id: null })
  })

  test("a deactivated user is locked out at once, and signs in again when reactivated", async (world) => {
    const { org, operations, anyone } = world
    const { id, email, password, api } = await org.addMember("inspector")
    const signIn = () => outcome(anyone.attempt("POST", "/auth/sign-in", { email, password }))
    await operations.api.patch(`/users/${id}`, { active: false })
    expect(await outcome(api.attempt("GET", "/me"))).toBe("401 unauthenticated")
    expect(await signIn()).toBe("401 account_deactivated")
    expect(await listedIds(operations, "/users?active=false")).toEqual([id])

    await operations.api.patch(`/users/${id}`, { active: true })
    expect(await outcome(api.attempt("GET", "/me"))).toBe("401 unauthenticated")
    expect(await signIn()).toBe("200")
  })

  test("the last operations user who can sign in stays one", async (world) => {
    const {
      operations: { id, api },
    } = world
    await api.post("/users/invite", invitationBody({ role: "operations" }))
    for (const change of [{ active: false }, { role: "inspector" }]) {
      expect(await outcome(api.attempt("PATCH", `/users/${id}`, change))).toBe(
        "422 last_operations_user",
      )
    }
  })

  test("colleagues are found by branch", async ({ managedBranch, manager }) => {
    const { id } = await managedBranch()
    expect(await listedIds(manager, `/users?branch_id=${id}`)).toEqual([manager.id])
  })
}
