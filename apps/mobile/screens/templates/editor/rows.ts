// Each edit leaves the other rows as the same objects, so that only the edited one is redrawn.
interface Row {
  id: string
}

export function edited<Item extends Row>(rows: Item[], id: string, edit: (row: Item) => Item) {
  return rows.map((row) => (row.id === id ? edit(row) : row))
}

export function without<Item extends Row>(rows: Item[], id: string) {
  return rows.filter((row) => row.id !== id)
}

export function inserted<Item extends Row>(rows: Item[], row: Item, index: number) {
  return [...rows.slice(0, index), row, ...rows.slice(index)]
}

export function moved<Item extends Row>(rows: Item[], id: string, index: number) {
  const row = rows.find((other) => other.id === id)
  return row ? inserted(without(rows, id), row, index) : rows
}
