import { answerId, criteriaOf } from "@jawla/domain"
import { axiosAdapter } from "../../stand-ins/axios-adapter"
import { createLink } from "../../stand-ins/link"
import { createMemoryServer } from "../../stand-ins/memory-server/server"
import { createOrganization } from "../../support/organization"
import { inProcess } from "../../support/target"
import { nameOfPicture } from "./camera"
import { createPhone } from "./phone"
import { runnerScreen } from "./screens"
import { controlTime, SECOND, settle, wait } from "./time"

export type Field = Awaited<ReturnType<typeof setUpField>>

export const optionalCriteria = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ required: false, weight: (index % 10) + 1 }))

/** Matches a request, as in `isCall("PUT", /answers/)`. */
export const isCall = (method: string, path: RegExp) => (call) =>
  call.method === method && path.test(call.path)

/** An inspector with a visit to do, signed in on a phone that has fetched ahead. Time stands still. */
export async function setUpField(criteria: object[] = optionalCriteria(4)) {
  const now = controlTime()
  const server = createMemoryServer({ now })
  const org = await createOrganization(inProcess(server))
  const branch = await org.addBranch()
  const inspector = await org.addMember("inspector", { branch_ids: [branch.id] })
  const template = await org.addTemplate([criteria])
  const visit = await org.addVisit({ branch, template, inspector })

  async function addPhone(member = inspector) {
    const link = createLink(server)
    const phone = createPhone({ adapter: axiosAdapter(link), now })
    await phone.signIn(member)
    await settle()
    return {
      link,
      phone,
      runner: runnerScreen(phone, visit, template),
      goOffline() {
        link.fault = "offline"
        phone.netinfoSays(false)
      },
      async goOnline() {
        link.fault = null
        phone.netinfoSays(true)
        await wait(2 * SECOND)
      },
    }
  }

  const answerIdAt = (index: number) => answerId(visit.id, criteriaOf(template)[index].id)

  /** The name that a picture was made with, read from its stored bytes. */
  const nameOf = async (photo) => nameOfPicture(await server.photos.read(photo.storage_key))

  async function picturesOf(ownerId: string) {
    const photos = server.store.photos.where((photo) => photo.owner_id === ownerId)
    return (await Promise.all(photos.map(nameOf))).sort()
  }

  return {
    now,
    server,
    org,
    branch,
    inspector,
    template,
    visit,
    addPhone,
    ...(await addPhone()),
    changeVisit: (change) => org.operations.api.patch(`/visits/${visit.id}`, change),
    onServer: {
      visit: () => server.store.visits.at(visit.id),
      answerAt: (index: number) => server.store.answers.get(answerIdAt(index)),
      picturesAt: (index: number) => picturesOf(answerIdAt(index)),
      picturesOf,
      nameOf,
    },
  }
}
