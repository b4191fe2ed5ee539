import { randomUUID } from "node:crypto"
import {
  type Branch,
  type Day,
  type Role,
  type SignedIn,
  type TemplateDetail,
  type Visit,
} from "@jawla/domain"
import { createApi } from "./api"
import {
  branchBody,
  invitationBody,
  organizationBody,
  type Outline,
  randomPassword,
  templateBody,
} from "./bodies"
import type { Target } from "./target"

function toMember(target: Target, tokens: SignedIn, password: string) {
  const { profile } = tokens
  const api = createApi(target, tokens)
  return { id: profile.id, email: profile.email, password, profile, tokens, api }
}

export type Member = ReturnType<typeof toMember>

type Plan = Record<"branch" | "template" | "inspector", { id: string }> &
  Partial<Pick<Visit, "planned_date" | "notes">>

/** A new organization, made and filled through the API alone. */
export async function createOrganization(target: Target, fields = {}) {
  const anyone = createApi(target)

  async function enterCode(url: string, body: { email: string; password: string }) {
    const code = await target.codeFor(body.email)
    return toMember(target, await anyone.post(url, { ...body, code }), body.password)
  }

  const founder = organizationBody(fields)
  await anyone.post("/auth/sign-up", { email: founder.email, locale: founder.locale })
  const operations = await enterCode("/organizations", founder)
  const { api } = operations
  const today = async (): Promise<Day> => (await api.get("/home")).today

  return {
    operations,
    today,

    async addMember(role: Role, person = {}) {
      const { email } = await api.post("/users/invite", invitationBody({ role, ...person }))
      return enterCode("/auth/set-password", { email, password: randomPassword() })
    },

    addBranch: (branch = {}): Promise<Branch> => api.post("/branches", branchBody(branch)),

    async addTemplate(outline?: Outline, template = {}): Promise<TemplateDetail> {
      const draft = await api.post("/templates", templateBody(outline, template))
      return api.post(`/templates/${draft.id}/publish`)
    },

    async addVisit({ branch, template, inspector, planned_date, notes }: Plan): Promise<Visit> {
      return api.post("/visits", {
        id: randomUUID(),
        branch_id: branch.id,
        template_id: template.id,
        inspector_id: inspector.id,
        planned_date: planned_date ?? (await today()),
        notes,
      })
    },
  }
}

export type Organization = Awaited<ReturnType<typeof createOrganization>>
