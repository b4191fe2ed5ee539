import { randomUUID } from "node:crypto"
import { answerId, answerSchema } from "@jawla/domain"
import { expect } from "vitest"
import { outcome } from "../replies"
import { type ContractTest, minutesAgo } from "../world"

export function answers(test: ContractTest) {
  test("the answer with the last updated_at wins, whatever order they arrive in", async (world) => {
    const { startedVisit } = world
    const { api } = world.inspector
    const { id, url, answer } = await startedVisit()
    const put = (content = {}) =>
      api.put(`/answers/${answer(0).id}`, { ...answer(0, content), visit_id: id })
    const later = { value: "fail", observation: "حرارة الفريزر -11°C", updated_at: minutesAgo(2) }

    expect(answerSchema.parse(await put(later))).toMatchObject(later)
    expect(await put({ value: "pass", updated_at: minutesAgo(3) })).toMatchObject(later)
    expect(await put({ value: "na", updated_at: later.updated_at })).toMatchObject(later)
    await put({ updated_at: minutesAgo(1) })
    expect((await api.get(url)).answers).toMatchObject([
      { value: null, observation: "", photos: [] },
    ])
  })

  test("a batch gives back the winner of each answer", async (world) => {
    const { startedVisit } = world
    const { api } = world.inspector
    const { url, answer } = await startedVisit([[{}, { answer_type: "rating", max_rating: 5 }]])
    const stored = answer(0, { value: "fail", updated_at: minutesAgo(1) })
    const rated = answer(1, { rating: 0 })
    await api.put(`${url}/answers`, { answers: [stored] })

    const { items } = await api.put(`${url}/answers`, {
      answers: [answer(0, { value: "pass" }), rated],
    })
    expect(items).toHaveLength(2)
    expect(items).toContainEqual(expect.objectContaining(stored))
    expect(items).toContainEqual(expect.objectContaining(rated))
  })

  test("a time in the future is brought back to the server's", async (world) => {
    const { startedVisit, inspector } = world
    const { url, answer } = await startedVisit()
    const answers = [answer(0, { value: "pass", updated_at: "2999-01-01T00:00:00+03:00" })]
    const { items } = await inspector.api.put(`${url}/answers`, { answers })
    expect(Date.parse(items[0].updated_at)).toBeLessThanOrEqual(Date.now())
  })

  test("one answer that does not fit refuses its whole batch", async (world) => {
    const { startedVisit } = world
    const { api } = world.inspector
    const { id, url, answer } = await startedVisit([
      [{}, {}, { answer_type: "rating", max_rating: 5 }],
    ])
    const sendWith = (misfit: object) =>
      outcome(
        api.attempt("PUT", `${url}/answers`, { answers: [answer(0, { value: "pass" }), misfit] }),
      )
    const criterion_id = randomUUID()

    expect(await sendWith(answer(1, { rating: 1 }))).toBe("400 invalid_input")
    expect(await sendWith(answer(2, { rating: 6 }))).toBe("400 invalid_input")
    expect(await sendWith(answer(2, { value: "pass" }))).toBe("400 invalid_input")
    expect(await sendWith(answer(1, { id: randomUUID() }))).toBe("400 invalid_input")
    expect(await sendWith(answer(1, { id: answerId(id, criterion_id), criterion_id }))).toBe(
      "404 not_found",
    )
    expect((await api.get(url)).answers).toEqual([])
  })

  test("only its inspector answers a visit, and only while it is under way", async (world) => {
    const { scheduledVisit, inspector, operations } = world
    const { url, answer } = await scheduledVisit()
    const sendAs = ({ api }) =>
      outcome(api.attempt("PUT", `${url}/answers`, { answers: [answer(0, { value: "pass" })] }))
    expect(await sendAs(operations)).toBe("403 forbidden")
    expect(await sendAs(inspector)).toBe("409 visit_not_started")
    await operations.api.patch(url, { status: "cancelled" })
    expect(await sendAs(inspector)).toBe("409 visit_cancelled")
  })

  test("a completed visit takes a repeat, and refuses a later change", async (world) => {
    const { completedVisit } = world
    const { api } = world.inspector
    const { id, url, answer } = await completedVisit(["pass"])
    const { answers } = await api.get(url)
    expect(await outcome(api.attempt("PUT", `${url}/answers`, { answers }))).toBe("200")

    const late = answer(0, { value: "fail", updated_at: minutesAgo(0) })
    const { body } = await api.attempt("PUT", `${url}/answers`, { answers: [late] })
    expect(body).toMatchObject({
      code: "visit_completed",
      details: { current: { id, score: 100 } },
    })
    expect((await api.get(url)).answers).toEqual(answers)
  })

  test("a completed visit takes a blank answer, and stores nothing", async ({
    startedVisit,
    inspector: { api },
  }) => {
    const { url, answer } = await startedVisit([[{ required: false }]])
    await api.post(`${url}/submit`, { completed_at: minutesAgo(0) })
    const answers = [answer(0)]
    expect(await api.put(`${url}/answers`, { answers })).toMatchObject({ items: answers })
    expect((await api.get(url)).answers).toEqual([])
  })
}
