import type { PersonLabel } from "@jawla/domain"
import { eq, type SQL } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"
import { jsonObject, one } from "./nesting"
import { branches } from "./schema/branches"
import { templates } from "./schema/templates"
import { users } from "./schema/users"

export function personLabel(userId: PgColumn) {
  const { id, display_name } = users
  return one(jsonObject({ id, display_name }), { from: users, where: eq(id, userId) })
}

export const optionalPersonLabel: (userId: PgColumn) => SQL<PersonLabel | null> = personLabel

export function branchLabel(branchId: PgColumn) {
  const { id, code, name_ar, name_en, city, manager_id } = branches
  const label = jsonObject({ id, code, name_ar, name_en, city, manager_id })
  return one(label, { from: branches, where: eq(id, branchId) })
}

export function templateLabel(templateId: PgColumn) {
  const { id, name_ar, name_en, version, pass_threshold } = templates
  const label = jsonObject({ id, name_ar, name_en, version, pass_threshold })
  return one(label, { from: templates, where: eq(id, templateId) })
}
