import {
  searchForm,
  type Template,
  templateDetailSchema,
  type TemplateDraft,
  templateSchema,
} from "@jawla/domain"
import { useEffect } from "react"
import { useServices } from "@/context/services"
import { type PagedList, useApiMutation, useApiQuery, usePagedQuery } from "@/hooks/use-api"
import { AppError } from "@/services/api/app-error"

export function useTemplates(status: readonly Template["status"][]) {
  return usePagedQuery("templates", "/templates", templateSchema, { status })
}

/** Published templates. An organization has few, so they are searched here, over every page. */
export function useTemplateChoices(q: string): PagedList<Template> {
  const list = useTemplates(["published"])
  const wanted = searchForm(q)
  const { loadMore } = list
  const needsMore = wanted !== "" && list.hasMore && !list.loadingMore && !list.stale
  useEffect(() => {
    if (needsMore) loadMore()
  }, [needsMore, loadMore])

  const isFound = ({ name_ar, name_en }: Template) =>
    searchForm(`${name_ar} ${name_en}`).includes(wanted)
  return { ...list, items: list.items.filter(isFound) }
}

export function useTemplate(id: string) {
  return useApiQuery(["templates", id], (api) => api.get(`/templates/${id}`, templateDetailSchema))
}

/** A draft with no revision has never been saved. */
export function useSaveDraft() {
  return useApiMutation(
    async (api, draft: TemplateDraft & { id: string }) => {
      // A create that repeats one whose reply was lost changes nothing, so a save follows it too.
      if (!draft.revision) await api.post("/templates", templateSchema, draft)
      const revision = draft.revision ?? 1
      return api.put(`/templates/${draft.id}`, templateDetailSchema, { ...draft, revision })
    },
    ["templates"],
  ).mutateAsync
}

export function useTemplateStep(step: "publish" | "retire") {
  return useApiMutation(
    (api, id: string) => api.post(`/templates/${id}/${step}`, templateSchema),
    ["templates"],
  ).mutateAsync
}

/** A template has one draft at most. If it has one already, that is its next version. */
export function useStartVersion() {
  const { newId } = useServices()
  return useApiMutation(
    (api, id: string) =>
      api
        .post(`/templates/${id}/versions`, templateDetailSchema, { id: newId() })
        .catch((error) => templateInTheWay(error) ?? Promise.reject(error)),
    ["templates"],
  ).mutateAsync
}

/** The version that a refusal ran into: one saved or published meanwhile, or the family's draft. */
export function templateInTheWay(error: unknown) {
  if (!(error instanceof AppError)) return undefined
  return templateDetailSchema.safeParse(error.details.current).data
}
