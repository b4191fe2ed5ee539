const NO_GROUP = new Map<string, never>()

/** An index of keyed values, kept up in constant time. A value in no group is left out. */
export function createGrouping<Value>(groupOf: (value: Value) => string | null) {
  const groups = new Map<string, Map<string, Value>>()

  return {
    size: () => groups.size,
    names: () => [...groups.keys()],
    has: (name: string) => groups.has(name),
    members: (name: string): Value[] => [...(groups.get(name) ?? NO_GROUP).values()],

    replace(key: string, before: Value | undefined, after: Value | undefined) {
      const left = before && groupOf(before)
      const joined = after && groupOf(after)
      if (left && left !== joined) {
        const group = groups.get(left)
        group?.delete(key)
        if (group?.size === 0) groups.delete(left)
      }
      if (after && joined) {
        groups.set(joined, (groups.get(joined) ?? new Map<string, Value>()).set(key, after))
      }
    },
  }
}
