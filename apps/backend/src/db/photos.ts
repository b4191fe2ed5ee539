import { type Instant, type Photo, type PhotoOwnerType, photoSchema } from "@jawla/domain"
import { and, eq, isNull, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import type { Caller } from "./callers"
import type { Queryable } from "./connection"
import { isAmong } from "./filters"
import { lookups } from "./lookups"
import { columnsIn, countOf, jsonObject, many, oneOrNull } from "./nesting"
import { placeholders, prepared } from "./prepared"
import { earlyRemovals, photos } from "./schema/photos"
import { answers } from "./schema/visits"
import { photoVisibleTo } from "./visibility"

const photoColumns = columnsIn(photoSchema, photos)

const heldBy = (type: PhotoOwnerType | SQLWrapper, ownerId: SQLWrapper) => ({
  from: photos,
  where: and(eq(photos.owner_id, ownerId), eq(photos.owner_type, type), isNull(photos.removed_at)),
})

export function photosOf(type: PhotoOwnerType, ownerId: SQLWrapper): SQL<Photo[]> {
  return many(jsonObject(photoColumns), {
    ...heldBy(type, ownerId),
    orderBy: [photos.taken_at, photos.serial],
  })
}

/** Finds removed photos too. */
export const { require: requirePhoto } = lookups("photo", {
  from: photos,
  visibleTo: photoVisibleTo,
  json: () => jsonObject({ ...photoColumns, removed_at: photos.removed_at }),
})

const lockId = prepared("lock_photo_id", (db) =>
  db
    .select({ locked: sql`1` })
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder("id")}, 0))`),
)

const insert = prepared("insert_photo", (db) => {
  const photo = placeholders(...photoSchema.keyof().options)
  const removed_at = oneOrNull(earlyRemovals.removed_at, {
    from: earlyRemovals,
    where: and(eq(earlyRemovals.user_id, photo.created_by), eq(earlyRemovals.photo_id, photo.id)),
  })
  return db
    .insert(photos)
    .values({ ...photo, removed_at })
    .onConflictDoNothing()
    .returning({
      removed_at: photos.removed_at,
      siblings: countOf(heldBy(photo.owner_type, photo.owner_id)),
    })
})

/**
 * Gives the number of the owner's other photos, and `removed_at` if the photo's removal came
 * first. Gives nothing when the id is taken.
 */
export async function insertPhoto(tx: Queryable, photo: Photo) {
  await lockId(tx, photo)
  return (await insert(tx, photo))[0]
}

/** Does nothing once a photo with this id has arrived, and waits for one that is arriving. */
export async function rememberEarlyRemoval(
  tx: Queryable,
  caller: Caller,
  id: string,
  now: Instant,
): Promise<void> {
  await lockId(tx, { id })
  if (await tx.$count(photos, eq(photos.id, id))) return
  await tx
    .insert(earlyRemovals)
    .values({ user_id: caller.id, photo_id: id, removed_at: now })
    .onConflictDoNothing()
}

export async function markRemoved(db: Queryable, id: string, now: Instant): Promise<void> {
  await db.update(photos).set({ removed_at: now }).where(eq(photos.id, id))
}

/** Those of the ids whose photo has neither arrived at this visit nor been removed. */
export async function findMissingPhotos(
  db: Queryable,
  caller: Caller,
  visitId: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return []
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .innerJoin(answers, eq(answers.id, photos.answer_id))
    .where(and(isAmong(photos.id, ids), eq(answers.visit_id, visitId)))
    .unionAll(
      db
        .select({ id: earlyRemovals.photo_id })
        .from(earlyRemovals)
        .where(and(eq(earlyRemovals.user_id, caller.id), isAmong(earlyRemovals.photo_id, ids))),
    )
  const known = new Set(rows.map((row) => row.id))
  return ids.filter((id) => !known.has(id))
}
