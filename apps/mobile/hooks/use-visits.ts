import { OPEN_VISIT_STATUSES, type TemplateDetail, type Visit, visitSchema } from "@jawla/domain"
import { skipToken, useQuery } from "@tanstack/react-query"
import { useProfile, useWorkspace } from "@/context/session"
import { visitOf } from "@/services/sync/views/details"
import { type VisitFilters, visitRule } from "@/services/sync/views/list-rules"
import type { Synced, VisitView } from "@/services/sync/views/types"
import { startVisit, submitVisit } from "@/services/sync/work/visit-work"
import { type Loadable, loadStateOf, type PagedList } from "./use-api"
import { useSubject, useSubjectList } from "./use-subject"

export function useVisits(filters: VisitFilters): PagedList<Synced<Visit>> {
  const profile = useProfile()
  const onlyOpen = filters.status?.every((status) => OPEN_VISIT_STATUSES.includes(status))
  const isFetchedAhead = profile.role === "inspector" && onlyOpen
  return useSubjectList(visitRule(filters, profile), visitSchema, filters, isFetchedAhead)
}

/** An answer does not change it, so a screen that calls this is not redrawn by a tap. */
export function useVisit(id: string): Loadable<{ visit: VisitView; template: TemplateDetail }> {
  const { templates } = useWorkspace()
  const { data: visit, ...visitState } = useSubject("visit", id, visitOf)
  const templateId = visit?.template_id
  const templateQuery = useQuery({
    queryKey: ["published-template", templateId],
    queryFn: templateId ? () => templates.load(templateId) : skipToken,
    staleTime: Infinity,
  })
  const template = templateQuery.data
  const data = visit && template ? { visit, template } : undefined
  return { data, ...(visit && !template ? loadStateOf(templateQuery, false) : visitState) }
}

export function useVisitActions(id: string) {
  const workspace = useWorkspace()
  return {
    start: () => startVisit(workspace, id),
    submit: () => workspace.intake.settled().then(() => submitVisit(workspace, id)),
  }
}
