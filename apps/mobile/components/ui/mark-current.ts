/** Tells a screen reader which entry is open. A phone has no `aria-current`, and says "selected". */
export function markCurrent(current: boolean | "page" | undefined) {
  return { "aria-current": current, accessibilityState: { selected: Boolean(current) } }
}
