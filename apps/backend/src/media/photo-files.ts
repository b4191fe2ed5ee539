import { randomUUID } from "node:crypto"
import { type Instant, oneAtATime, Problem } from "@jawla/domain"
import { makeThumbnail } from "./jpeg"
import type { PhotoStore } from "./photo-store"

/** Each upload has a file of its own, so a repeat or a reused id never overwrites a photo. */
export function newStorageKey(now: Instant): string {
  return `${now.slice(0, 10)}/${randomUUID()}.jpg`
}

const thumbnailKey = (key: string) => key.replace(/\.jpg$/, ".thumb.jpg")

export async function readPhoto(store: PhotoStore, key: string): Promise<Buffer> {
  const bytes = await store.read(key)
  if (!bytes) throw new Problem("storage_unavailable")
  return bytes
}

// Decoding the largest photo takes 150 MB, and a thread that uploads need for their writes.
const inTurn = oneAtATime()

/** Made on first request, and kept. */
export async function readThumbnail(store: PhotoStore, key: string): Promise<Buffer> {
  const kept = await store.read(thumbnailKey(key))
  if (kept) return kept
  const thumbnail = await inTurn(() => readPhoto(store, key).then(makeThumbnail))
  // With the folder full or read-only it is still shown, and made again next time.
  await store.save(thumbnailKey(key), thumbnail).catch(() => {})
  return thumbnail
}

export async function removeFiles(store: PhotoStore, key: string): Promise<void> {
  await Promise.all([store.remove(key), store.remove(thumbnailKey(key))])
}
