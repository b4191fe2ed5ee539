import { type BranchLabel, canAdminister, personSchema } from "@jawla/domain"
import { useProfile } from "@/context/session"
import { useApiQuery } from "@/hooks/use-api"
import { useKnownPerson } from "@/hooks/use-directory"

/** The branch that the form was opened for, or else the user's only one. Empty if there is neither. */
export function useSuggestedBranchId(openedFor: string | undefined): string {
  const profile = useProfile()
  const [own = "", ...others] = canAdminister(profile) ? [] : profile.branch_ids
  return openedFor ?? (others.length === 0 ? own : "")
}

/** The branch's manager. Empty if there is none, or that account is deactivated. */
export function useSuggestedAssigneeId(branch: BranchLabel | undefined): string {
  const id = branch?.manager_id
  // Only the people at the user's own workplaces are fetched ahead.
  const known = useKnownPerson(id)
  const fetched = useApiQuery(
    ["users", "person", id],
    (api) => api.get(`/users/${id}`, personSchema),
    { enabled: Boolean(id) && !known },
  )
  const manager = known ?? fetched.data
  return manager?.active ? manager.id : ""
}
