import { fault, type Locale, publishFaults, templateDraftSchema } from "@jawla/domain"
import type { Draft } from "@/screens/templates/editor/draft"

/** A draft may be saved incomplete, but not published so. */
export type Purpose = "save" | "publish"

/** Placed by ids, so that it stays with its row when rows are moved. */
export interface Fault {
  /** The criterion, section or template that holds the field. */
  partId: string
  sectionId: string | undefined
  criterionId: string | undefined
  field: string
  message: string
}

function place(draft: Draft, path: string, message: string, locale: Locale): Fault {
  // Either language would do, so the reader is asked for their own.
  const steps = (message === fault("one_language") ? path.replace(/ar$/, locale) : path).split(".")
  const section = draft.sections[Number(steps[1])]
  const criterion = section?.criteria[Number(steps[3])]
  return {
    partId: (criterion ?? section ?? draft).id,
    sectionId: section?.id,
    criterionId: criterion?.id,
    field: steps.at(-1) ?? path,
    message,
  }
}

/** What the server would refuse, by its own checks. */
export function faultsOf(draft: Draft, purpose: Purpose, locale: Locale): Fault[] {
  const { data: cleaned = draft, error } = templateDraftSchema.safeParse(draft)
  const byPath = {
    ...Object.fromEntries(
      error?.issues.map(({ path, message }) => [path.join("."), message]) ?? [],
    ),
    ...(purpose === "publish" && publishFaults(cleaned)),
  }
  return Object.entries(byPath).map(([path, message]) => place(draft, path, message, locale))
}
