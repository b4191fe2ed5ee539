import { type BranchLabel, canAdminister } from "@jawla/domain"
import { useProfile } from "@/context/session"
import { useLive } from "@/hooks/use-live"

/** The branch that the form was opened for, or else the user's only one. Empty if there is neither. */
export function useSuggestedBranchId(openedFor: string | undefined): string {
  const profile = useProfile()
  const [own = "", ...others] = canAdminister(profile) ? [] : profile.branch_ids
  return openedFor ?? (others.length === 0 ? own : "")
}

/** Gives a branch's manager, unless that account is deactivated. */
export function useSuggestedAssignee() {
  const people = useLive(["fetched_ahead"], ({ directory }) => directory.people())
  return (branch: BranchLabel | undefined) => people.find(({ id }) => id === branch?.manager_id)?.id
}
