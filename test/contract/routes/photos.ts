import { randomUUID } from "node:crypto"
import { LIMITS, photoSchema } from "@jawla/domain"
import sharp from "sharp"
import { expect } from "vitest"
import { drawPhoto, photoForm } from "../../support/photos"
import { outcome } from "../replies"
import { type ContractTest, minutesAgo, type World } from "../world"

async function answerToPhotograph({ startedVisit, inspector: { api } }: World) {
  const visit = await startedVisit()
  const answer = visit.answer(0, { value: "fail" })
  await api.put(`${visit.url}/answers`, { answers: [answer] })
  const owner = { owner_type: "answer", owner_id: answer.id }
  const upload = async (fields = {}, bytes?: Buffer) =>
    api.attempt("POST", "/photos", photoForm({ ...owner, ...fields }, bytes ?? (await drawPhoto())))
  return { ...visit, upload }
}

export function photos(test: ContractTest) {
  test("a photo is stored once, and comes back byte for byte or as a thumbnail", async (world) => {
    const { url, upload } = await answerToPhotograph(world)
    const { api } = world.manager
    const bytes = await drawPhoto({ width: 1600, height: 1200 })
    const fields = { id: randomUUID(), taken_at: minutesAgo(3) }
    const photo = photoSchema.parse((await upload(fields, bytes)).body)
    expect(photo).toMatchObject({ ...fields, width: 1600, height: 1200 })
    expect((await upload(fields, bytes)).body).toEqual(photo)

    expect((await api.get(url)).answers[0].photos).toEqual([photo])
    expect(bytes.equals(await api.get(`/photos/${photo.id}`))).toBe(true)
    const thumb = await api.attempt("GET", `/photos/${photo.id}?size=thumb`)
    expect(thumb.contentType).toBe("image/jpeg")
    expect((await sharp(thumb.body).metadata()).width).toBeLessThan(800)
  })

  test("an upload must be a JPEG within the limit, with an owner", async (world) => {
    const { upload } = await answerToPhotograph(world)
    const oversized = Buffer.concat([await drawPhoto()], LIMITS.photoBytes + 1)
    expect(await outcome(upload({}, await drawPhoto({ format: "png" })))).toBe("415 not_jpeg")
    expect(await outcome(upload({}, oversized))).toBe("413 too_large")
    expect(await outcome(upload({ owner_id: randomUUID() }))).toBe("404 not_found")
    expect(await outcome(upload({ owner_type: "branch" }))).toBe("400 invalid_input")
  })

  test("of twelve photos sent at once, ten are kept", async (world) => {
    const { url, upload } = await answerToPhotograph(world)
    const outcomes = await Promise.all(Array.from({ length: 12 }, () => outcome(upload())))
    expect(outcomes.filter((text) => text === "422 too_many_photos")).toHaveLength(2)
    expect((await world.inspector.api.get(url)).answers[0].photos).toHaveLength(10)
  })

  test("only whoever added a photo removes it, and a repeated upload does not bring it back", async (world) => {
    const { url, upload } = await answerToPhotograph(world)
    const { api } = world.inspector
    const { id } = (await upload()).body
    expect(await outcome(world.operations.api.attempt("DELETE", `/photos/${id}`))).toBe(
      "403 forbidden",
    )
    expect(await outcome(api.attempt("DELETE", `/photos/${id}`))).toBe("204")
    expect(await outcome(api.attempt("DELETE", `/photos/${id}`))).toBe("204")

    expect((await upload({ id })).status).toBeLessThan(300)
    expect((await api.get(url)).answers[0].photos).toEqual([])
    expect(await outcome(api.attempt("GET", `/photos/${id}`))).toBe("404 not_found")
  })

  test("a removal that overtakes its upload still holds", async (world) => {
    const { url, upload } = await answerToPhotograph(world)
    const { api } = world.inspector
    const id = randomUUID()
    expect(await outcome(api.attempt("DELETE", `/photos/${id}`))).toBe("404 not_found")
    expect((await upload({ id })).status).toBeLessThan(300)
    expect((await api.get(url)).answers[0].photos).toEqual([])
  })

  test("a completed visit's photos are fixed", async (world) => {
    const { url, upload } = await answerToPhotograph(world)
    const { api } = world.inspector
    const { id } = (await upload()).body
    await api.post(`${url}/submit`, { completed_at: minutesAgo(0) })

    expect((await upload({ id })).status).toBeLessThan(300)
    expect(await outcome(upload())).toBe("409 visit_completed")
    expect(await outcome(api.attempt("DELETE", `/photos/${id}`))).toBe("409 visit_completed")
  })

  test("a finding's photo is seen through its action item, without the visit", async (world) => {
    const { id, url, branch, criteria, upload } = await answerToPhotograph(world)
    const { api, id: assignee_id } = world.otherManager
    const photoUrl = `/photos/${(await upload()).body.id}`
    expect(await outcome(api.attempt("GET", photoUrl))).toBe("404 not_found")

    const item = world.itemBody(branch, { visit_id: id, criterion_id: criteria[0].id, assignee_id })
    await world.inspector.api.post("/action-items", item)
    expect(await outcome(api.attempt("GET", photoUrl))).toBe("200")
    expect(await outcome(api.attempt("GET", url))).toBe("404 not_found")
    expect(await outcome(world.outsider.api.attempt("GET", photoUrl))).toBe("404 not_found")
  })

  test("items and requests hold photos until they are closed", async (world) => {
    const { managedBranch, itemBody, requestBody } = world
    const { api } = world.manager
    const branch = await managedBranch()
    const cases = [
      ["action_item", "/action-items", itemBody(branch), ["in_progress", "done", "verified"]],
      ["request", "/requests", requestBody(branch), ["in_progress", "resolved", "closed"]],
    ] as const
    for (const [owner_type, list, body, statuses] of cases) {
      const owner = { owner_type, owner_id: body.id }
      const [form, late] = [
        photoForm(owner, await drawPhoto()),
        photoForm(owner, await drawPhoto()),
      ]
      await api.post(list, body)
      const photo = await api.post("/photos", form)
      for (const status of statuses) await api.patch(`${list}/${body.id}`, { status })

      expect(await api.post("/photos", form)).toEqual(photo)
      expect(await outcome(api.attempt("POST", "/photos", late))).toBe("409 record_closed")
      expect(await outcome(api.attempt("DELETE", `/photos/${photo.id}`))).toBe("409 record_closed")
      expect((await api.get(`${list}/${body.id}`)).photos).toEqual([photo])
    }
  })
}
