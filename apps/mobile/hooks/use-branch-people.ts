import type { Person } from "@jawla/domain"
import type { PagedList } from "@/hooks/use-api"
import { usePeopleChoices } from "@/hooks/use-directory"
import type { PeopleSearch } from "@/services/sync/views/choices"

/** People to choose from, a branch's own first, whichever of the server's pages they are on. */
export function useBranchPeopleFirst(
  branchId: string | null | undefined,
  search: PeopleSearch,
): PagedList<Person> {
  const atBranch = { ...search, branch_id: branchId || undefined }
  const everyone = usePeopleChoices(search)
  // Offline, the fetched-ahead people come whatever their branches.
  const own = usePeopleChoices(atBranch).items.filter(
    (person) => branchId && person.branch_ids.includes(branchId),
  )
  const listed = new Set(own.map((person) => person.id))
  return { ...everyone, items: [...own, ...everyone.items.filter(({ id }) => !listed.has(id))] }
}
