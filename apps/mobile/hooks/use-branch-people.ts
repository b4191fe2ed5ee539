import type { Person } from "@jawla/domain"
import type { PagedList } from "@/hooks/use-api"
import { usePeopleChoices } from "@/hooks/use-directory"
import { useLive } from "@/hooks/use-live"
import { peopleChoices, type PeopleSearch } from "@/services/sync/views/choices"

/** People to choose from, a branch's own first, whichever of the server's pages they are on. */
export function useBranchPeopleFirst(
  branchId: string | null | undefined,
  search: PeopleSearch,
): PagedList<Person> {
  const everyone = usePeopleChoices(search)
  const own = useLive(["fetched_ahead"], ({ directory }) =>
    branchId
      ? peopleChoices(directory, search).filter((person) => person.branch_ids.includes(branchId))
      : [],
  )
  const listed = new Set(own.map((person) => person.id))
  return { ...everyone, items: [...own, ...everyone.items.filter(({ id }) => !listed.has(id))] }
}
