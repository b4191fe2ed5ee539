import { Problem, publishFaults, templateDetailSchema } from "@jawla/domain"
import {
  insertTemplate,
  lockFamilyOf,
  markPublished,
  markRetired,
  requireTemplate,
  wasPublished,
} from "../db/templates"
import { idParams } from "./input"
import type { Routes } from "./services"
import { draftCopyOf } from "./template-content"

export const templateVersionRoutes: Routes = async (app, { db, clock }) => {
  app.post(
    "/templates/:id/publish",
    {
      config: { access: "operations" },
      schema: {
        summary: "Publish a draft, retiring the version before it",
        params: idParams,
        response: { 200: templateDetailSchema },
      },
    },
    ({ caller, params }) =>
      db.transaction(async (tx) => {
        const { template, family } = await lockFamilyOf(tx, caller, params.id)
        if (await wasPublished(tx, template.id)) return template
        if (template.status !== "draft")
          throw new Problem("template_not_draft", { current: template })
        const fields = publishFaults(template)
        if (Object.keys(fields).length > 0) throw new Problem("template_incomplete", { fields })
        const predecessor = family.find(({ status }) => status === "published")
        if (predecessor) await markRetired(tx, predecessor.id)
        await markPublished(tx, template.id, clock())
        return { ...template, status: "published" as const }
      }),
  )

  app.post(
    "/templates/:id/retire",
    {
      config: { access: "operations" },
      schema: {
        summary: "Stop new scheduling of a version, or set a draft aside",
        params: idParams,
        response: { 200: templateDetailSchema },
      },
    },
    ({ caller, params }) =>
      db.transaction(async (tx) => {
        const { template } = await lockFamilyOf(tx, caller, params.id)
        await markRetired(tx, template.id)
        return { ...template, status: "retired" as const }
      }),
  )

  app.post(
    "/templates/:id/versions",
    {
      config: { access: "operations" },
      schema: {
        summary: "Start a draft of the next version, as a copy of this one",
        params: idParams,
        body: idParams,
        response: { 201: templateDetailSchema },
      },
    },
    async ({ caller, params, body }, reply) => {
      await db.transaction(async (tx) => {
        const { template, family } = await lockFamilyOf(tx, caller, params.id)
        if (family.some(({ id, version }) => id === body.id && version > template.version)) return
        const draft = family.find(({ status }) => status === "draft")
        if (draft)
          throw new Problem("draft_exists", {
            current: await requireTemplate(tx, caller, draft.id),
          })
        const copy = draftCopyOf(template, body.id, family.length + 1)
        if (!(await insertTemplate(tx, copy))) throw new Problem("not_found")
      })
      return reply.code(201).send(await requireTemplate(db, caller, body.id))
    },
  )
}
