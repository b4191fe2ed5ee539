import { randomUUID } from "node:crypto"
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import type { Photo } from "@jawla/domain"
import sharp from "sharp"

export interface PhotoStore {
  save(bytes: Buffer): Promise<Pick<Photo, "storage_key" | "width" | "height">>
  read(key: string, size?: "thumb"): Promise<Buffer | undefined>
}

export async function createTemporaryPhotoStore() {
  const folder = await mkdtemp(join(tmpdir(), "jawla-photos-"))
  const store: PhotoStore = {
    async save(bytes) {
      const { width, height } = await sharp(bytes).metadata()
      const storage_key = `${randomUUID()}.jpg`
      await writeFile(join(folder, storage_key), bytes)
      return { storage_key, width, height }
    },
    async read(key, size) {
      const bytes = await readFile(join(folder, key))
      return size ? sharp(bytes).resize(320, 320, { fit: "inside" }).toBuffer() : bytes
    },
  }
  return { ...store, remove: () => rm(folder, { recursive: true }) }
}

/** Touches no disk and decodes nothing, so that a test can run thousands of visits. */
export function createMemoryPhotoStore(): PhotoStore {
  const files = new Map<string, Buffer>()
  return {
    async save(bytes) {
      const storage_key = `${files.size}.jpg`
      files.set(storage_key, bytes)
      return { storage_key, width: 1600, height: 1200 }
    },
    read: async (key) => files.get(key),
  }
}
