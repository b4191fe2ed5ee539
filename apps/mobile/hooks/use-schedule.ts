// What operations do to a visit. Unlike an inspector's work, none of it is queued.
import { type NewVisit, type VisitChange, visitSchema } from "@jawla/domain"
import { useApiMutation } from "@/hooks/use-api"

const CHANGES = ["visits", "home"] as const

export function useScheduleVisit() {
  return useApiMutation((api, visit: NewVisit) => api.post("/visits", visitSchema, visit), CHANGES)
    .mutateAsync
}

export function useChangeVisit() {
  return useApiMutation(
    (api, { id, ...change }: VisitChange & { id: string }) =>
      api.patch(`/visits/${id}`, visitSchema, change),
    CHANGES,
  ).mutateAsync
}
