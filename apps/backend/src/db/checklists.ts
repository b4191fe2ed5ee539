import type { Criterion } from "@jawla/domain"
import { eq } from "drizzle-orm"
import type { Queryable } from "./connection"
import { criteria, sections } from "./schema/templates"

/** Some 15 MB, if each is of the largest size. */
const CHECKLISTS_KEPT = 64

/** What answering and scoring need of a template's criteria, by id and in order. */
export type Checklist = Map<
  string,
  Pick<Criterion, "id" | "key" | "weight" | "max_rating" | "required" | "photo_required">
>
export type ChecklistReader = (db: Queryable, visit: { template_id: string }) => Promise<Checklist>

async function readChecklist(db: Queryable, templateId: string): Promise<Checklist> {
  const { id, key, weight, max_rating, required, photo_required } = criteria
  const rows = await db
    .select({ id, key, weight, max_rating, required, photo_required })
    .from(criteria)
    .innerJoin(sections, eq(sections.id, criteria.section_id))
    .where(eq(sections.template_id, templateId))
    .orderBy(sections.order, criteria.order)
  return new Map(rows.map((row) => [row.id, row]))
}

/** A visit's template has been published and so never changes: a kept copy cannot go stale. */
export function createChecklistReader(): ChecklistReader {
  const kept = new Map<string, Checklist>()
  return async (db, { template_id }) => {
    const checklist = kept.get(template_id) ?? (await readChecklist(db, template_id))
    kept.set(template_id, checklist)
    const [oldest] = kept.keys()
    if (oldest && kept.size > CHECKLISTS_KEPT) kept.delete(oldest)
    return checklist
  }
}
