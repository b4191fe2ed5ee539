import { canAdminister, type Day, idSchema, type Instant, Problem, type User } from "@jawla/domain"
import * as z from "zod"
import type { PhotoStore } from "../photo-store"
import type { Store } from "./store"

export interface PublicContext {
  store: Store
  photos: PhotoStore
  now: Instant
  query: unknown
  body: unknown
}

export interface Context extends PublicContext {
  user: User
  today: Day
  /** The `:id` of the path. */
  id: string
}

/** By method and path. A handler returns a record, a JPEG's bytes, or a status for no content. */
export type Routes<Given = Context> = Record<string, (context: Given) => unknown>

export function parse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const faults = result.error.issues.map(({ path, message }) => [path.join("."), message])
  throw new Problem("invalid_input", { fields: Object.fromEntries(faults.toReversed()) })
}

const withId = z.object({ id: idSchema })

export const parseId = (input: unknown) => parse(withId, input).id

export function assertAdministers({ user }: Context): void {
  if (!canAdminister(user)) throw new Problem("forbidden")
}

/** Takes the author of the record that already has a new record's id, if there is one. */
export function isRepeat({ user }: Context, authorId: string | undefined): boolean {
  if (authorId && authorId !== user.id) throw new Problem("not_found")
  return authorId === user.id
}
