import type { Person } from "../schemas/users"

/** Whoever is asking. The rules take it that the actor may already see the record. */
export type Actor = Pick<Person, "id" | "role" | "branch_ids">

/** Branches, templates, users and the schedule. */
export function canAdminister(actor: Actor): boolean {
  return actor.role === "operations"
}

export function managesBranch(actor: Actor, branchId: string): boolean {
  return actor.role === "branch_manager" && actor.branch_ids.includes(branchId)
}

export function raisedOrAdministers(actor: Actor, record: { created_by: string }): boolean {
  return actor.id === record.created_by || canAdminister(actor)
}

/** The photo's owner must also still be open to changes. */
export function canRemovePhoto(actor: Actor, photo: { created_by: string }): boolean {
  return actor.id === photo.created_by
}
