import { type InviteUser, type UserChange, type UserQuery, userSchema } from "@jawla/domain"
import { useApiMutation, useApiQuery, usePagedQuery } from "@/hooks/use-api"

export function useUsers(filters: Pick<UserQuery, "q" | "role" | "locale">) {
  return usePagedQuery("users", "/users", userSchema, filters)
}

export function useUser(id: string) {
  return useApiQuery(["users", id], (api) => api.get(`/users/${id}`, userSchema))
}

export function useInviteUser() {
  return useApiMutation(
    (api, user: InviteUser) => api.post("/users/invite", userSchema, user),
    ["users"],
  ).mutateAsync
}

export function useInviteAgain() {
  return useApiMutation((api, id: string) => api.post(`/users/${id}/invite`, userSchema))
    .mutateAsync
}

/** A manager who loses a branch stops being its manager, so branches change too. */
export function useChangeUser() {
  return useApiMutation(
    (api, { id, ...change }: UserChange & { id: string }) =>
      api.patch(`/users/${id}`, userSchema, change),
    ["users", "branches"],
  ).mutateAsync
}
