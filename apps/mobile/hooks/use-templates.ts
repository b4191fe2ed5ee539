import {
  searchForm,
  type Template,
  templateDetailSchema,
  type TemplateDraft,
  templateSchema,
} from "@jawla/domain"
import { useEffect } from "react"
import { type PagedList, useApiMutation, useApiQuery, usePagedQuery } from "@/hooks/use-api"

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
