import { LIMITS } from "@jawla/domain"
import axios from "axios"
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest"
import { startBackend } from "../../support/backend"
import { createOrganization } from "../../support/organization"
import { drawPhoto } from "../../support/photos"
import { optionalCriteria } from "../support/field"
import { createPhone, httpAdapter } from "../support/phone"
import { runnerScreen } from "../support/screens"

let backend, org, inspector

beforeAll(async () => {
  backend = await startBackend()
  org = await createOrganization(backend)
  inspector = await org.addMember("inspector")
})
afterAll(() => backend.close())

async function planVisit(criteria: object[]) {
  const plan = {
    branch: await org.addBranch(),
    template: await org.addTemplate([criteria]),
    inspector,
  }
  return { ...plan, visit: await org.addVisit(plan) }
}

async function pickUpPhone({ visit, template }) {
  const signal = { online: true, losesFirstReplies: false }
  const answered = new Set<string>()

  async function adapter(config) {
    const { method, url, data } = config
    const request = `${method} ${url} ${data instanceof FormData ? data.get("id") : data}`
    const reply = signal.online && (await httpAdapter(config))
    const isLost = signal.losesFirstReplies && method !== "get" && !answered.has(request)
    if (reply) answered.add(request)
    if (!reply || isLost) throw new axios.AxiosError("Network Error")
    return reply
  }

  const phone = createPhone({ apiUrl: backend.url, adapter })
  onTestFinished(phone.kill)
  await phone.signIn(inspector)
  const sync = () => phone.workspace.sync.newRound()
  await sync()
  return { phone, signal, sync, runner: runnerScreen(phone, visit, template) }
}

test("an offline visit arrives once, byte for byte, though the first reply to every write is lost", async () => {
  const plan = await planVisit([{ weight: 2 }, { weight: 3, photo_required: true }, { weight: 5 }])
  const { phone, runner, signal, sync } = await pickUpPhone(plan)
  const image = await drawPhoto()
  signal.online = false
  await runner.start()
  await runner.addPhotos(1, await drawPhoto())
  await runner.removePhoto(runner.photosAt(1)[0].id)
  await runner.addPhotos(1, image)
  for (const [index, value] of ["pass", "fail", "na"].entries()) runner.answer(index, { value })
  const item = await runner.raiseItem(1)
  await item.move("in_progress")
  await item.comment("Ordered")
  await runner.submit()
  const { completed_at } = runner.shown()

  Object.assign(signal, { online: true, losesFirstReplies: true })
  for (let round = 0; round < 12; round++) await sync()

  const { api } = org.operations
  const { finding } = await api.get(`/action-items/${item.id}`)
  expect(phone.workspace.queue.counts().waiting).toBe(0)
  expect(await api.get(`/visits/${runner.id}`)).toMatchObject({
    score: 40,
    completed_at,
    action_items: [{}],
  })
  expect(await Promise.all(finding.photos.map(({ id }) => api.get(`/photos/${id}`)))).toEqual([
    image,
  ])
  expect(
    (await api.get(`/comments?parent_type=action_item&parent_id=${item.id}`)).items,
  ).toHaveLength(2)
})

test("work that a completed visit turned away reaches the server as an item's photos", async () => {
  const plan = await planVisit(optionalCriteria(2))
  const [late, first] = [await pickUpPhone(plan), await pickUpPhone(plan)]
  late.signal.online = false
  await first.runner.start()
  first.runner.answer(0, { value: "pass" })
  await first.runner.submit()
  await first.runner.untilSynced()
  await late.runner.start()
  for (const index of [0, 1]) await late.runner.addPhotos(index, await drawPhoto())
  await late.runner.submit()

  late.signal.online = true
  await late.sync()
  expect(late.runner.queueRow().failure).toEqual({ code: "visit_completed", remedy: "raise_item" })
  for (const index of [0, 1]) {
    const item = await late.runner.raiseItem(index, {}, { fromLateWork: true })
    await item.untilSynced()
    expect((await inspector.api.get(`/action-items/${item.id}`)).photos).toHaveLength(1)
  }
  await late.runner.untilSynced()
})

test(
  "the largest visit that the limits allow is stored, read back and synced",
  { timeout: 180_000 },
  async () => {
    const { criteriaPerTemplate, textLength, photosPerOwner } = LIMITS
    const longest = "🧊".repeat(textLength)
    const plan = await planVisit(Array(criteriaPerTemplate).fill({ text_ar: longest }))
    const { phone, runner, signal, sync } = await pickUpPhone(plan)
    phone.storage.capacity = Infinity
    signal.online = false
    await runner.start()
    for (let index = 0; index < criteriaPerTemplate; index++)
      runner.answer(index, { value: "fail", observation: longest })
    signal.online = true
    await sync()

    // Ten thousand uploads would take minutes, so the photos are entered as if they had gone up.
    await backend.database.query(
      `insert into photos (id, org_id, owner_type, owner_id, storage_key, width, height, taken_at, created_by)
     select gen_random_uuid(), $1, 'answer', answers.id, 'none', 1, 1, now(), $2
     from answers, generate_series(1, $3::int) where visit_id = $4`,
      [inspector.profile.org_id, inspector.id, photosPerOwner, runner.id],
    )
    await runner.refetch()
    signal.online = false
    await runner.submit()
    await phone.restart()
    const [submit] = phone.workspace.queue.entriesOf(runner.id)
    expect(submit.photo_ids).toHaveLength(criteriaPerTemplate * photosPerOwner)

    // The branch's next visit comes with all thousand findings of this one.
    const next = runnerScreen(phone, await org.addVisit(plan), plan.template)
    signal.online = true
    await sync()
    await phone.workspace.flush()
    const { score, answers } = await inspector.api.get(`/visits/${runner.id}`)
    expect([runner.syncState(), score]).toEqual(["synced", 0])
    expect(answers.filter(({ observation }) => observation === longest)).toHaveLength(
      criteriaPerTemplate,
    )

    signal.online = false
    await phone.restart()
    expect(next.shown().previous.failures).toHaveLength(criteriaPerTemplate)
  },
)
