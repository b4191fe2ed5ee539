// A form or a route holds only ids. These find the words for them.
import {
  type BranchLabel,
  branchLabelSchema,
  type PersonLabel,
  personLabelSchema,
  templateLabelSchema,
} from "@jawla/domain"
import { useQueryClient } from "@tanstack/react-query"
import type * as z from "zod"
import { useApiQuery } from "@/hooks/use-api"
import { useKnownBranch, useKnownPerson } from "@/hooks/use-directory"

type Labelled = "branches" | "users" | "templates"
type Id = string | null | undefined

const labelKey = (resource: Labelled, id: Id) => [resource, "label", id] as const

function useLabel<Label extends { id: string }>(
  resource: Labelled,
  id: Id,
  schema: z.ZodType<Label>,
  atHand: NoInfer<Label | null | undefined>[] = [],
): Label | undefined {
  const held = atHand.find((label) => label && label.id === id)
  const { data } = useApiQuery(
    labelKey(resource, id),
    (api) => api.get(`/${resource}/${id}`, schema),
    { enabled: Boolean(id) && !held },
  )
  return held ?? data
}

export function useBranchLabel(id: Id, known?: BranchLabel | null): BranchLabel | undefined {
  return useLabel("branches", id, branchLabelSchema, [known, useKnownBranch(id)])
}

export function usePersonLabel(id: Id, known?: PersonLabel | null): PersonLabel | undefined {
  return useLabel("users", id, personLabelSchema, [known, useKnownPerson(id)])
}

export function useTemplateLabel(id: Id) {
  return useLabel("templates", id, templateLabelSchema)
}

/** Keeps a picked row, so that it is named at once and still named if the connection drops. */
export function useKeepLabel(resource: Labelled) {
  const client = useQueryClient()
  return (row: { id: string }) => void client.setQueryData(labelKey(resource, row.id), row)
}
