// What the pickers offer from the fetched-ahead lists, searched and sorted as the server would.
import {
  type Branch,
  type Locale,
  localized,
  type Person,
  type Role,
  searchForm,
} from "@jawla/domain"
import type { Directory } from "@/services/sync/fetching/directory"

export type BranchSearch = { q?: string; locale: Locale }
export type PeopleSearch = BranchSearch & { role?: Role }

function choose<Row extends { active: boolean }>(
  rows: Row[],
  { q = "", locale }: BranchSearch,
  nameOf: (row: Row) => string,
  textsOf: (row: Row) => string[],
): Row[] {
  const wanted = searchForm(q)
  const { compare } = new Intl.Collator(locale)
  const isFound = (row: Row) => textsOf(row).some((text) => searchForm(text).includes(wanted))
  return rows
    .filter((row) => row.active && (!wanted || isFound(row)))
    .sort((a, b) => compare(nameOf(a), nameOf(b)))
}

export function branchChoices(directory: Directory, search: BranchSearch): Branch[] {
  return choose(
    directory.branches(),
    search,
    (branch) => localized(branch, "name", search.locale),
    ({ code, name_ar, name_en, city }) => [code, name_ar, name_en, city],
  )
}

export function peopleChoices(directory: Directory, search: PeopleSearch): Person[] {
  return choose(
    directory.people().filter(({ role }) => !search.role || role === search.role),
    search,
    (person) => person.display_name,
    (person) => [person.display_name],
  )
}
