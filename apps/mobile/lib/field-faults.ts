import { FIELD_FAULTS } from "@jawla/domain"
import type { TFunction } from "i18next"

/** Words a schema's fault (`out_of_range:1:10`). Any other message is already in words. */
export function describeFault(t: TFunction, message: string): string {
  const [name, first, second] = message.split(":")
  const known = FIELD_FAULTS.find((fault) => fault === name)
  if (!known) return message
  const bound = Number(first ?? 0)
  return t(`validation.${known}`, { count: bound, min: bound, max: Number(second) })
}
