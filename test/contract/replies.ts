/** A reply in brief, as in "404 not_found". */
export async function outcome(reply: Promise<{ status: number; body: any }>) {
  const { status, body } = await reply
  return status < 300 ? String(status) : `${status} ${body.code}`
}

export const idsOf = (records: { id: string }[]) => records.map(({ id }) => id)

/** The ids in a whole list, read two at a time so that its cursor is used. */
export async function listedIds({ api }: { api: { get(url: string): any } }, url: string) {
  const firstPage = `${url}${url.includes("?") ? "&" : "?"}limit=2`
  let page = await api.get(firstPage)
  const ids = idsOf(page.items)
  while (page.next_cursor !== null) {
    page = await api.get(`${firstPage}&cursor=${encodeURIComponent(page.next_cursor)}`)
    ids.push(...idsOf(page.items))
  }
  return ids
}
