import { type Branch, branchSchema, type Person, personSchema } from "@jawla/domain"
import {
  branchChoices,
  type BranchSearch,
  peopleChoices,
  type PeopleSearch,
} from "@/services/sync/views/choices"
import { type PagedList, usePages } from "./use-api"
import { useLive } from "./use-live"

/** Active branches. The fetched-ahead ones show at once, and stay if the server is out of reach. */
export function useBranchChoices(search: BranchSearch): PagedList<Branch> {
  const { pages, listFrom, failed } = usePages("branches", "/branches", branchSchema, {
    ...search,
    active: true,
  })
  const rows = useLive(["fetched_ahead"], ({ directory }) =>
    pages.length > 0 ? pages.flatMap((page) => page.items) : branchChoices(directory, search),
  )
  return listFrom(rows, failed && Boolean(search.q))
}

/** Active people, found in the same way. */
export function usePeopleChoices(search: PeopleSearch): PagedList<Person> {
  const { pages, listFrom, failed } = usePages(
    "users",
    "/users",
    personSchema,
    { ...search, active: true },
    { variant: "choices" },
  )
  const rows = useLive(["fetched_ahead"], ({ directory }) =>
    pages.length > 0 ? pages.flatMap((page) => page.items) : peopleChoices(directory, search),
  )
  return listFrom(rows, failed && Boolean(search.q))
}

export function useKnownBranch(id: string | null | undefined): Branch | undefined {
  return useLive(["fetched_ahead"], ({ directory }) =>
    directory.branches().find((branch) => branch.id === id),
  )
}

export function useKnownPerson(id: string | null | undefined): Person | undefined {
  return useLive(["fetched_ahead"], ({ directory }) =>
    directory.people().find((person) => person.id === id),
  )
}
