import { answerId, LIMITS } from "@jawla/domain"
import { afterAll, beforeAll, expect, test } from "vitest"
import { createSurroundings } from "../support/backend"
import { spawnBackend } from "../support/backend-process"
import { templateBody } from "../support/bodies"
import { createOrganization } from "../support/organization"
import { photoForm } from "../support/photos"
import { overHttp } from "../support/target"
import { addRecords, addStaff, JPEG } from "./support/chain"

let surroundings, server, organization, staff, ids
beforeAll(async () => {
  surroundings = await createSurroundings({ NODE_OPTIONS: "--max-old-space-size=256" })
  server = await spawnBackend(surroundings.env)
  organization = await createOrganization(overHttp(server.url, surroundings.inbox.nextCode))
  staff = await addStaff(organization)
  ids = await addRecords(organization, staff)
})
afterAll(async () => {
  await server.stop()
  await surroundings.close()
})

const many = (length, value) => Array.from({ length }, () => value)
const upload = (bytes, owner_id = ids.answer) =>
  staff.inspector.api.attempt(
    "POST",
    "/photos",
    photoForm({ owner_type: "answer", owner_id }, bytes),
  )
const postJson = (url, text) =>
  staff.operations.api.attempt("POST", url, new Blob([text], { type: "application/json" }))

test.each([
  ["a body over the limit", "/branches", () => `"${"a".repeat(LIMITS.bodyBytes)}"`],
  ["a template over its limit", "/templates", () => `"${"a".repeat(LIMITS.largeBodyBytes)}"`],
  ["five million bad elements", "/templates", () => `{"sections":[${"{},".repeat(5e6)}{}]}`],
  ["five million levels", "/templates", () => "[".repeat(5e6) + "]".repeat(5e6)],
])("with a heap of 256 MB, %s is too large", async (_name, url, text) => {
  expect((await postJson(url, text())).body.code).toBe("too_large")
})

test("a list of bad elements that is small enough to read gets a short answer", async () => {
  const { body } = await postJson(
    "/templates",
    JSON.stringify({ sections: [{ criteria: many(14_000, {}) }] }),
  )
  expect(Object.keys(body.details.fields)).toHaveLength(100)
})

test("one criterion too many is refused by name", async () => {
  const template = templateBody([many(LIMITS.criteriaPerTemplate + 1, {})])
  const { body } = await postJson("/templates", JSON.stringify(template))
  expect(body.details.fields).toEqual({ sections: "too_many:1000" })
})

test("a photo is taken up to its limit of bytes, and refused past that of pixels", async () => {
  expect((await upload(Buffer.concat([JPEG], LIMITS.photoBytes))).status).toBe(201)
  expect((await upload(Buffer.concat([JPEG], LIMITS.photoBytes + 1))).body.code).toBe("too_large")

  const frameHeader = JPEG.lastIndexOf("ffc0001108", undefined, "hex")
  const vast = Buffer.from(JPEG).fill(0x20, frameHeader + 5, frameHeader + 9)
  expect((await upload(vast)).body.code).toBe("too_large")
})

test("the largest visit that the limits allow is submitted and read back whole", async () => {
  const { inspector } = staff
  const longest = "🌴".repeat(LIMITS.textLength)
  const outline = many(LIMITS.sectionsPerTemplate, many(5, { text_ar: longest, text_en: longest }))
  const template = await organization.addTemplate(outline)
  const { id } = await organization.addVisit({ branch: { id: ids.branch }, template, inspector })
  const { started_at: now } = await inspector.api.patch(`/visits/${id}`, { status: "in_progress" })
  const answers = template.sections
    .flatMap((section) => section.criteria)
    .map((criterion) => ({
      id: answerId(id, criterion.id),
      criterion_id: criterion.id,
      value: "pass",
      observation: longest,
      updated_at: now,
    }))
  await inspector.api.put(`/visits/${id}/answers`, { answers })
  // Ten thousand uploads would take a minute, so one photo's row is copied to every answer.
  const copies = await surroundings.database.query(
    `insert into photos (id, owner_id, org_id, owner_type, storage_key, width, height, taken_at, created_by)
     select gen_random_uuid(), answers.id, org_id, owner_type, storage_key, width, height, taken_at, created_by
     from photos, answers, generate_series(1, $3) where photos.id = $1 and visit_id = $2 returning id`,
    [ids.answerPhoto, id, LIMITS.photosPerOwner],
  )
  const photo_ids = copies.map((photo) => photo.id)

  await inspector.api.post(`/visits/${id}/submit`, { completed_at: now, answers, photo_ids })
  const visit = await staff.manager.api.get(`/visits/${id}`)
  expect(visit.score).toBe(100)
  const whole = visit.answers.filter(
    ({ observation, photos }) => observation === longest && photos.length === LIMITS.photosPerOwner,
  )
  expect(whole.length).toBe(LIMITS.criteriaPerTemplate)
})
