import * as z from "zod"
import { LIMITS } from "../limits"
import { fault, oneOf, wholeNumber } from "./fields"

export const pageQuery = z.object({
  cursor: z.string().max(LIMITS.textLength, fault("invalid")).optional(),
  limit: wholeNumber({ min: 1, max: LIMITS.pageSize.max }).default(LIMITS.pageSize.default),
})

export const queryFlag = oneOf(["true", "false"]).transform((value) => value === "true")

/** A filter that takes one value or several, as in `status=open,reopened`. */
export function commaList<Item extends z.ZodType>(item: Item) {
  return z
    .string(fault("invalid"))
    .transform((value): unknown => value.split(","))
    .pipe(z.array(item).max(LIMITS.pageSize.max, fault("too_many", LIMITS.pageSize.max)))
}

export function anyOf<const Values extends readonly string[]>(values: Values) {
  return commaList(oneOf(values))
}

export interface Page<Item> {
  items: Item[]
  next_cursor: string | null
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() })
}
