import { randomUUID } from "node:crypto"
import { visitSchema } from "@jawla/domain"
import { expect } from "vitest"
import { drawPhoto, photoForm } from "../../support/photos"
import { outcome } from "../replies"
import { type ContractTest, minutesAgo } from "../world"

export function submissions(test: ContractTest) {
  test("a submit scores the visit, keeps its own time, and can be repeated", async (world) => {
    const { startedVisit } = world
    const { api } = world.inspector
    const { url, answer } = await startedVisit([[{ weight: 2 }, { weight: 3 }], [{ weight: 5 }]])
    await api.put(`${url}/answers`, { answers: [answer(0, { value: "pass" })] })
    const completed_at = minutesAgo(8)
    const submission = {
      completed_at,
      answers: [answer(1, { value: "fail" }), answer(2, { value: "na" })],
    }

    const visit = visitSchema.parse(await api.post(`${url}/submit`, submission))
    expect(visit).toMatchObject({ status: "completed", score: 40, completed_at })
    expect(await api.post(`${url}/submit`, submission)).toEqual(visit)
  })

  test("a rating earns its share, rounded half up", async (world) => {
    const { startedVisit } = world
    const { api } = world.inspector
    const { url, answer } = await startedVisit([
      [
        { weight: 3 },
        { weight: 3, answer_type: "rating", max_rating: 10 },
        { weight: 2 },
        { required: false },
      ],
    ])
    const answers = [
      answer(0, { value: "pass" }),
      answer(1, { rating: 7 }),
      answer(2, { value: "fail" }),
    ]
    const { score } = await api.post(`${url}/submit`, { completed_at: minutesAgo(0), answers })
    expect(score).toBe(63.8)
  })

  test("a visit is not completed in the future, and all N/A has no score", async (world) => {
    const { startedVisit } = world
    const { api } = world.inspector
    const { url, answer } = await startedVisit()
    const submission = {
      completed_at: "2999-01-01T00:00:00Z",
      answers: [answer(0, { value: "na" })],
    }
    const { score, completed_at } = await api.post(`${url}/submit`, submission)
    expect(score).toBeNull()
    expect(Date.parse(completed_at)).toBeLessThanOrEqual(Date.now())
  })

  test("gaps refuse a submit, and are named in order", async (world) => {
    const { startedVisit } = world
    const { api } = world.inspector
    const { url, answer, criteria } = await startedVisit([[{ photo_required: true }], [{}]])
    const submission = { completed_at: minutesAgo(0), answers: [answer(0, { value: "na" })] }
    const { status, body } = await api.attempt("POST", `${url}/submit`, submission)

    expect([status, body.code]).toEqual([422, "visit_has_gaps"])
    expect(body.details.gaps).toEqual([
      { criterion_id: criteria[0].id, needs_answer: false, needs_photo: true },
      { criterion_id: criteria[1].id, needs_answer: true, needs_photo: false },
    ])
    expect(await api.get(url)).toMatchObject({ status: "in_progress", answers: [] })
  })

  test("a submit waits until each of its photos has arrived or been removed", async (world) => {
    const { startedVisit } = world
    const { api } = world.inspector
    const { id, url, answer } = await startedVisit([[{ photo_required: true }]])
    await api.put(`${url}/answers`, { answers: [answer(0, { value: "pass" })] })
    const owner = { owner_type: "answer", owner_id: answer(0).id }
    const removed = await api.post("/photos", photoForm(owner, await drawPhoto()))
    await api.delete(`/photos/${removed.id}`)
    const lateId = randomUUID()
    const submission = { completed_at: minutesAgo(0), photo_ids: [removed.id, lateId] }

    expect(await api.attempt("POST", `${url}/submit`, submission)).toMatchObject({
      status: 409,
      body: { code: "photos_missing", details: { current: { id }, missing_photo_ids: [lateId] } },
    })
    await api.post("/photos", photoForm({ ...owner, id: lateId }, await drawPhoto()))
    expect(await api.post(`${url}/submit`, submission)).toMatchObject({ status: "completed" })
  })

  test("a second device's submit is refused if it brings anything new", async (world) => {
    const { completedVisit } = world
    const { api } = world.inspector
    const { url, answer } = await completedVisit(["pass"])
    const completed_at = minutesAgo(0)
    const answers = [answer(0, { value: "fail", updated_at: completed_at })]
    for (const news of [{ answers }, { photo_ids: [randomUUID()] }]) {
      expect(await outcome(api.attempt("POST", `${url}/submit`, { completed_at, ...news }))).toBe(
        "409 visit_completed",
      )
    }
  })

  test("only its inspector submits a visit, once it is started", async (world) => {
    const { scheduledVisit, inspector, manager, otherInspector } = world
    const { url } = await scheduledVisit([[{ required: false }]])
    const submitAs = ({ api }) =>
      outcome(api.attempt("POST", `${url}/submit`, { completed_at: minutesAgo(0) }))
    expect(await submitAs(manager)).toBe("403 forbidden")
    expect(await submitAs(otherInspector)).toBe("404 not_found")
    expect(await submitAs(inspector)).toBe("409 visit_not_started")
  })
}
