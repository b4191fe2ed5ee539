import { type ActionItem, cutAtWord, LIMITS } from "@jawla/domain"
import type { Copy } from "./records"

// Android writes a value over 2 MB, and then cannot read the store. A character takes up to 3 bytes.
const KEY_CHARACTERS = 600_000
const ITEMS_KEPT = 200

const abridge = (items: ActionItem[]) =>
  items.slice(0, ITEMS_KEPT).map((item) => ({ ...item, description: "" }))

/**
 * Only a visit can outgrow a key, through the earlier findings and the items that come with it. Its
 * stored copy then has them abridged. The server and the copy in memory keep them whole.
 */
export function fitToKey(copy: Copy): Copy {
  if (copy.kind !== "record" || !("previous" in copy.record)) return copy
  if (JSON.stringify(copy).length <= KEY_CHARACTERS) return copy

  const { previous, action_items, earlier_items } = copy.record
  const failures = (previous?.failures ?? []).map((failure) => ({
    ...failure,
    observation: cutAtWord(failure.observation, LIMITS.titleLength),
  }))
  const abridged = {
    previous: previous && { ...previous, failures },
    action_items: abridge(action_items),
    earlier_items: abridge(earlier_items),
  }
  return { ...copy, record: { ...copy.record, ...abridged } }
}
