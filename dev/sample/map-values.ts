/** Converts a record's values one after another, since each may move the stage's one clock. */
export async function mapValues<Name extends string, From, To>(
  record: Record<Name, From>,
  convert: (value: From) => Promise<To>,
): Promise<Record<Name, To>> {
  const converted: Record<string, To> = {}
  for (const [name, value] of Object.entries<From>(record)) converted[name] = await convert(value)
  return converted
}
