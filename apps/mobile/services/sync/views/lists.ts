import type { ActionItem, BranchRequest, Visit } from "@jawla/domain"
import type { Moment } from "@/services/sync/state/copies"
import { recordKey } from "@/services/sync/state/keys"
import type { LocalData } from "@/services/sync/state/local-data"
import type { Subject } from "@/services/sync/state/records"
import { heldRecord, withUnsentWork } from "./overlay"
import type { Synced } from "./types"

export interface ListRows {
  visit: Visit
  action_item: ActionItem
  request: BranchRequest
}

/** Rows from the server, and when they were asked for. */
export interface Fetched<Row> {
  items: Row[]
  asOf: Moment
  hasMore: boolean
}

/** A list's filter and order, as the server would apply them. */
export interface ListRule<Type extends Subject["type"]> {
  type: Type
  matches(row: ListRows[Type]): boolean
  compare(a: ListRows[Type], b: ListRows[Type]): number
}

export function byText<Row>(textOf: (row: Row) => string, direction: 1 | -1 = 1) {
  return (a: Row, b: Row) =>
    direction * (Number(textOf(a) > textOf(b)) - Number(textOf(a) < textOf(b)))
}

/**
 * The server's pages, corrected by unsent work and by whatever the device has heard since. With no
 * pages, it is the list as far as the device knows it.
 */
export function listOf<Type extends Subject["type"]>(
  local: LocalData,
  { type, matches, compare }: ListRule<Type>,
  pages: readonly Fetched<ListRows[Type]>[],
): Synced<ListRows[Type]>[] {
  const { copies, queue } = local
  const fetched = new Map(
    pages.flatMap(({ items, asOf }) => items.map((row) => [row.id, { row, asOf }] as const)),
  )
  const rows = new Map([...fetched].map(([id, { row }]) => [id, withUnsentWork(local, type, row)]))
  const lastPage = pages.at(-1)
  const lastLoaded = lastPage?.hasMore ? lastPage.items.at(-1) : undefined

  for (const id of new Set([...copies.subjectIds(), ...queue.subjectIds()])) {
    const listed = fetched.get(id)
    const heardSince = copies.heardAt(recordKey(id)) >= (listed?.asOf ?? pages[0]?.asOf ?? 0)
    if (!heardSince && !queue.has(id)) continue

    const held = heldRecord(local, type, id) as ListRows[Type] | undefined
    const newest = heardSince ? (held ?? listed?.row) : (listed?.row ?? held)
    if (!newest) continue
    const row = withUnsentWork(local, type, newest)
    const onLaterPage = !listed && !queue.has(id) && lastLoaded && compare(row, lastLoaded) >= 0
    if (matches(row) && !onLaterPage) rows.set(id, row)
    else rows.delete(id)
  }
  return [...rows.values()].sort(compare)
}
