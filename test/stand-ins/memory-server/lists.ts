import { type Day, fault, type Page, Problem, searchForm } from "@jawla/domain"

export function page<Item>(
  items: Item[],
  { cursor = "0", limit }: { cursor?: string; limit: number },
): Page<Item> {
  if (!/^\d+$/.test(cursor))
    throw new Problem("invalid_input", { fields: { cursor: fault("invalid") } })
  const end = Number(cursor) + limit
  return {
    items: items.slice(Number(cursor), end),
    next_cursor: end < items.length ? String(end) : null,
  }
}

/** Whether a row has each wanted value, or one of each wanted list. An absent filter takes all. */
export function matching<Row>(
  filters: NoInfer<{ [Field in keyof Row]?: Row[Field] | Row[Field][] }>,
) {
  return (row: Row) =>
    Object.entries(filters).every(
      ([field, wanted]) =>
        wanted === undefined || [wanted].flat().some((value) => value === row[field as keyof Row]),
    )
}

export function within(day: Day | null, from?: Day, to?: Day): boolean {
  return day === null ? !from && !to : day >= (from ?? day) && day <= (to ?? day)
}

export function sortedBy<Row>(rows: Row[], keyOf: (row: Row) => string | null, locale = "en") {
  return rows.toSorted((a, b) => (keyOf(a) ?? "").localeCompare(keyOf(b) ?? "", locale))
}

export function mentions(texts: string[], search = ""): boolean {
  return texts.some((text) => searchForm(text).includes(searchForm(search)))
}
