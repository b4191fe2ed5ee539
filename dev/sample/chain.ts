import { randomUUID } from "node:crypto"
import { type Profile, signedInSchema } from "@jawla/domain"
import { type Client, createClient } from "./client"
import { BRANCHES, CLOSED_BRANCH } from "./content/branches"
import { LEAVER, NEWCOMER, ORGANIZATION, PEOPLE } from "./content/people"
import { mapValues } from "./map-values"
import type { Stage } from "./stage"

export type Member = Profile & Client

/** The organization, with its people signed in and its branches. */
export async function foundChain(stage: Stage, password: string) {
  const visitor = createClient(stage.url)

  async function enterCode(path: string, form: { email: string }): Promise<Member> {
    const reply = await visitor.post(path, { ...form, password, code: stage.codeFor(form.email) })
    const { profile, access_token } = signedInSchema.parse(reply)
    return { ...profile, ...createClient(stage.url, access_token) }
  }

  await visitor.post("/auth/sign-up", PEOPLE.noura)
  const operations = await enterCode("/organizations", { ...PEOPLE.noura, ...ORGANIZATION })

  async function invite(person: typeof NEWCOMER): Promise<string> {
    const id = randomUUID()
    await operations.post("/users/invite", { ...person, id, branch_ids: [] })
    return id
  }

  const people = await mapValues(PEOPLE, async (person) => {
    if (person === PEOPLE.noura) return operations
    await invite(person)
    return enterCode("/auth/set-password", person)
  })
  await invite(NEWCOMER)
  await operations.patch(`/users/${await invite(LEAVER)}`, { active: false })

  const branches = await mapValues(BRANCHES, async ({ fields, manager, inspector, risk }) => {
    const branch = { ...fields, id: randomUUID(), manager_id: people[manager].id }
    await operations.post("/branches", branch)
    return { ...branch, risk, manager: people[manager], inspector: people[inspector] }
  })
  await operations.post("/branches", { ...CLOSED_BRANCH, id: randomUUID(), active: false })
  for (const inspector of [people.omar, people.reem, people.yousef]) {
    const theirs = Object.values(branches).filter((branch) => branch.inspector === inspector)
    await operations.patch(`/users/${inspector.id}`, { branch_ids: theirs.map(({ id }) => id) })
  }

  return { stage, operations, people, branches }
}

export type Chain = Awaited<ReturnType<typeof foundChain>>
export type SampleBranch = Chain["branches"]["olaya"]
