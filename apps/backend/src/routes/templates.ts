import { isDeepStrictEqual } from "node:util"
import {
  LIMITS,
  newTemplateSchema,
  pageOf,
  Problem,
  templateDetailSchema,
  templateDraftSchema,
  templateQuerySchema,
  templateSchema,
} from "@jawla/domain"
import {
  insertTemplate,
  listTemplates,
  lockFamilyOf,
  replaceTemplate,
  requireTemplate,
} from "../db/templates"
import { idParams } from "./input"
import type { Routes } from "./services"
import { contentOf } from "./template-content"

export const templateRoutes: Routes = async (app, { db }) => {
  app.get(
    "/templates",
    {
      schema: {
        summary: "List template versions, newest first",
        querystring: templateQuerySchema,
        response: { 200: pageOf(templateSchema) },
      },
    },
    ({ caller, query }) => listTemplates(db, caller, query),
  )

  app.get(
    "/templates/:id",
    {
      schema: {
        summary: "One version, with its sections and criteria",
        params: idParams,
        response: { 200: templateDetailSchema },
      },
    },
    ({ caller, params }) => requireTemplate(db, caller, params.id),
  )

  app.post(
    "/templates",
    {
      config: { access: "operations" },
      bodyLimit: LIMITS.largeBodyBytes,
      schema: {
        summary: "Create a template, as a draft of its first version",
        body: newTemplateSchema,
        response: { 201: templateDetailSchema },
      },
    },
    async ({ caller, body: { id, ...draft } }, reply) => {
      await db.transaction((tx) =>
        insertTemplate(tx, {
          ...contentOf({ id, sections: [] }, draft),
          id,
          org_id: caller.org_id,
          family_id: id,
          version: 1,
          revision: 1,
          status: "draft",
        }),
      )
      return reply.code(201).send(await requireTemplate(db, caller, id))
    },
  )

  app.put(
    "/templates/:id",
    {
      config: { access: "operations" },
      bodyLimit: LIMITS.largeBodyBytes,
      schema: {
        summary: "Replace a draft's content",
        params: idParams,
        body: templateDraftSchema,
        response: { 200: templateDetailSchema },
      },
    },
    ({ caller, params, body }) =>
      db.transaction(async (tx) => {
        const { template: current } = await lockFamilyOf(tx, caller, params.id)
        const edited = { ...current, ...contentOf(current, body) }
        if (isDeepStrictEqual(edited, current)) return current
        if (current.status !== "draft") throw new Problem("template_not_draft", { current })
        const { revision = current.revision } = body
        if (revision !== current.revision) throw new Problem("draft_changed", { current })
        const saved = { ...edited, revision: revision + 1 }
        await replaceTemplate(tx, saved)
        return saved
      }),
  )
}
