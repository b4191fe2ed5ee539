import {
  branchLabelSchema,
  type PersonLabel,
  personLabelSchema,
  templateLabelSchema,
} from "@jawla/domain"
import { eq, type SQL } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"
import { columnsIn, jsonObject, one } from "./nesting"
import { branches } from "./schema/branches"
import { templates } from "./schema/templates"
import { users } from "./schema/users"

export function personLabel(userId: PgColumn) {
  const label = jsonObject(columnsIn(personLabelSchema, users))
  return one(label, { from: users, where: eq(users.id, userId) })
}

export function optionalPersonLabel(userId: PgColumn): SQL<PersonLabel | null> {
  return personLabel(userId)
}

export function branchLabel(branchId: PgColumn) {
  const label = jsonObject(columnsIn(branchLabelSchema, branches))
  return one(label, { from: branches, where: eq(branches.id, branchId) })
}

export function templateLabel(templateId: PgColumn) {
  const label = jsonObject(columnsIn(templateLabelSchema, templates))
  return one(label, { from: templates, where: eq(templates.id, templateId) })
}
