import {
  criteriaOf,
  criterionSchema,
  fault,
  type Instant,
  Problem,
  type TemplateDetail,
  type TemplateQuery,
  templateSchema,
} from "@jawla/domain"
import { and, eq, getTableColumns, isNotNull, type SQL } from "drizzle-orm"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { violatedConstraint } from "./errors"
import { matches } from "./filters"
import { lookups } from "./lookups"
import { columnsIn, jsonObject, many } from "./nesting"
import { type Order, readPage } from "./paging"
import { criteria, sections, templates } from "./schema/templates"
import { templateVisibleTo } from "./visibility"

const NEWEST_FIRST: Order = { keys: [[templates.serial, "serial"]], descending: true }

const templateColumns = columnsIn(templateSchema, templates)

export const criterionJson = jsonObject(columnsIn(criterionSchema, criteria))

const sectionJson = jsonObject({
  ...getTableColumns(sections),
  criteria: many(criterionJson, {
    from: criteria,
    where: eq(criteria.section_id, sections.id),
    orderBy: [criteria.order],
  }),
})

const detailJson: SQL<TemplateDetail> = jsonObject({
  ...templateColumns,
  sections: many(sectionJson, {
    from: sections,
    where: eq(sections.template_id, templates.id),
    orderBy: [sections.order],
  }),
})

export const { require: requireTemplate } = lookups("template", {
  from: templates,
  visibleTo: templateVisibleTo,
  json: () => detailJson,
})

const summaries = lookups("template_summary", {
  from: templates,
  visibleTo: templateVisibleTo,
  json: () => jsonObject(templateColumns),
})
export const requireTemplateSummary = summaries.require

export function listTemplates(db: Queryable, caller: Caller, query: TemplateQuery) {
  const where = and(templateVisibleTo(caller), matches(templates.status, query.status))
  return readPage(
    db,
    jsonObject(templateColumns),
    { from: templates, where, order: NEWEST_FIRST },
    query,
  )
}

/** Changes to any version of a template take turns on the row of its first version. */
export async function lockFamilyOf(tx: Queryable, caller: Caller, id: string) {
  const { family_id } = await requireTemplateSummary(tx, caller, id)
  await summaries.lock(tx, caller, family_id)
  return {
    template: await requireTemplate(tx, caller, id),
    family: await tx
      .select(templateColumns)
      .from(templates)
      .where(eq(templates.family_id, family_id)),
  }
}

export async function wasPublished(db: Queryable, id: string): Promise<boolean> {
  return (
    (await db.$count(templates, and(eq(templates.id, id), isNotNull(templates.published_at)))) > 0
  )
}

async function insertSections(tx: Queryable, template: TemplateDetail): Promise<void> {
  try {
    if (template.section_count > 0) await tx.insert(sections).values(template.sections)
    if (template.criterion_count > 0) await tx.insert(criteria).values(criteriaOf(template))
  } catch (error) {
    if (!violatedConstraint(error)?.endsWith("_pkey")) throw error
    throw new Problem("invalid_input", { fields: { sections: fault("repeated") } })
  }
}

/** False when the id is taken. */
export async function insertTemplate(tx: Queryable, template: TemplateDetail): Promise<boolean> {
  const { rowCount } = await tx.insert(templates).values(template).onConflictDoNothing()
  if (rowCount) await insertSections(tx, template)
  return Boolean(rowCount)
}

export async function replaceTemplate(tx: Queryable, template: TemplateDetail): Promise<void> {
  await tx
    .update(templates)
    .set(templateSchema.parse(template))
    .where(eq(templates.id, template.id))
  await tx.delete(sections).where(eq(sections.template_id, template.id))
  await insertSections(tx, template)
}

export async function markRetired(db: Queryable, id: string): Promise<void> {
  await db.update(templates).set({ status: "retired" }).where(eq(templates.id, id))
}

export async function markPublished(db: Queryable, id: string, now: Instant): Promise<void> {
  await db
    .update(templates)
    .set({ status: "published", published_at: now })
    .where(eq(templates.id, id))
}
