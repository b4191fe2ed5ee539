import { branchSchema } from "@jawla/domain"
import { expect } from "vitest"
import { branchBody } from "../../support/bodies"
import { idsOf, listedIds, outcome } from "../replies"
import { type ContractTest, minutesAgo } from "../world"

export function branches(test: ContractTest) {
  test("a branch is created once, and its manager gains it", async (world) => {
    const { manager } = world
    const { api } = world.operations
    const body = branchBody({ manager_id: manager.id })
    const branch = branchSchema.parse(await api.post("/branches", body))
    expect(branch).toMatchObject({ ...body, active: true, latest_score: null })
    expect(await api.post("/branches", { ...body, city: "Abha" })).toEqual(branch)
    expect(await manager.api.get(`/branches/${branch.id}`)).toEqual(branch)
    expect((await manager.api.get("/me")).branch_ids).toContain(branch.id)
  })

  test("a branch needs operations, a free code, a name and a manager who is one", async (world) => {
    const { org, operations, manager, inspector } = world
    const create = ({ api }, fields = {}) =>
      outcome(api.attempt("POST", "/branches", branchBody(fields)))
    await org.addBranch({ code: "TAKEN-85" })
    expect(await create(manager)).toBe("403 forbidden")
    expect(await create(operations, { code: " taken-٨٥ " })).toBe("422 duplicate_code")
    expect(await create(operations, { name_ar: " ", name_en: "" })).toBe("400 invalid_input")
    expect(await create(operations, { manager_id: inspector.id })).toBe("422 not_a_manager")
  })

  test("a change keeps the other fields, and cannot empty both names", async (world) => {
    const { org } = world
    const { api } = world.operations
    const branch = await org.addBranch()
    const url = `/branches/${branch.id}`
    const change = { name_en: "", active: false }
    expect(await api.patch(url, change)).toEqual({ ...branch, ...change })
    expect(await outcome(api.attempt("PATCH", url, { name_ar: "" }))).toBe("400 invalid_input")
  })

  test("a branch is seen by those who work there", async (world) => {
    const { scheduledVisit, inspector, otherInspector, otherManager, outsider } = world
    const { branch } = await scheduledVisit()
    expect(await listedIds(inspector, `/branches?ids=${branch.id}`)).toEqual([branch.id])
    for (const stranger of [otherInspector, otherManager, outsider]) {
      expect(await listedIds(stranger, "/branches")).not.toContain(branch.id)
      for (const url of [`/branches/${branch.id}`, `/branches/${branch.id}/trend`]) {
        expect(await outcome(stranger.api.attempt("GET", url))).toBe("404 not_found")
      }
    }
  })

  test("search ignores case, vowel marks and the forms of a letter", async (world) => {
    const { org, operations } = world
    const { id } = await org.addBranch({ name_ar: "وَاحَة الأحساء", city: "Hofuf", active: false })
    for (const words of ["واحه الاحســاء", "HOFU"]) {
      expect(await listedIds(operations, `/branches?q=${words}`)).toEqual([id])
    }
    expect(await listedIds(operations, "/branches?q=hofuf&active=true")).toEqual([])
    expect(await listedIds(operations, "/branches?q=h_f%25")).toEqual([])
  })

  test("the trend goes by completion, not arrival, and leaves out a null score", async (world) => {
    const { completedVisit } = world
    const { api } = world.manager
    const { branch } = await completedVisit(["pass", "fail"], { completed_at: minutesAgo(20) })
    await completedVisit(["pass"], { branch, completed_at: minutesAgo(40) })
    await completedVisit(["fail"], { branch, completed_at: minutesAgo(30) })
    await completedVisit(["na"], { branch, completed_at: minutesAgo(10) })

    const { items } = await api.get(`/branches/${branch.id}/trend`)
    expect(items).toMatchObject([{ score: 100 }, { score: 0 }, { score: 50 }])
    expect(await api.get(`/branches/${branch.id}`)).toMatchObject({
      latest_score: 50,
      previous_score: 0,
    })
  })

  test("the list sorts by the reader's names, or by score with the unscored last", async (world) => {
    const { org, completedVisit, operations } = world
    const unscored = await org.addBranch({ city: "Tabuk", name_en: "airport", name_ar: "مطار" })
    const best = await org.addBranch({ city: "Tabuk", name_en: "Bazaar", name_ar: "سوق" })
    const worst = await org.addBranch({ city: "Tabuk", name_en: "campus", name_ar: "جامعة" })
    await completedVisit(["pass"], { branch: best })
    await completedVisit(["fail"], { branch: worst })

    const order = (query: string) => listedIds(operations, `/branches?q=tabuk&${query}`)
    expect(await order("locale=en")).toEqual(idsOf([unscored, best, worst]))
    expect(await order("locale=ar")).toEqual(idsOf([worst, best, unscored]))
    expect(await order("sort=highest_score")).toEqual(idsOf([best, worst, unscored]))
    expect(await order("sort=lowest_score")).toEqual(idsOf([worst, best, unscored]))
  })
}
