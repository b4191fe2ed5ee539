/** The edits that differ from the record. A repeated request has none, and so is never refused. */
export function effectiveEdits<Edits extends object>(
  record: { [Field in keyof Edits]?: unknown },
  edits: Edits,
): Partial<Edits> {
  const effective: Partial<Edits> = {}
  for (const field in edits) {
    if (edits[field] !== undefined && edits[field] !== record[field])
      effective[field] = edits[field]
  }
  return effective
}

export function hasEdits(edits: object): boolean {
  return Object.values(edits).some((value) => value !== undefined)
}
