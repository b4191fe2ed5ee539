import { newTemplateSchema, type TemplateDetail } from "@jawla/domain"
import type { StoreApi } from "zustand"
import type { Draft } from "@/screens/templates/editor/draft"
import type { Fault } from "@/screens/templates/editor/faults"

/** What is kept on the device, and so outlives a reload. */
export interface Work {
  draft: Draft
  /** The server's revision that the draft builds on. None until the first save. */
  revision?: number
  unsaved: boolean
  sectionId?: string
  criterionId?: string
}

export interface EditorState extends Work {
  /** Empty until a save or a publish has been held back by them. */
  faults: Fault[]
  /** The field that is to take the keyboard next. */
  focus?: Pick<Fault, "partId" | "field">
  /** Counts the times that the draft was swapped for another, when every field must start again. */
  swaps: number
}

export type EditorStore = StoreApi<EditorState>

export function workOn(template: TemplateDetail): Work {
  const { revision, ...draft } = newTemplateSchema.parse(template)
  return { draft, revision, unsaved: false }
}

export function sectionOf({ draft, sectionId }: Work, id = sectionId) {
  return draft.sections.find((section) => section.id === id)
}

export const idsOf = (rows: { id: string }[] = []) => rows.map(({ id }) => id)
