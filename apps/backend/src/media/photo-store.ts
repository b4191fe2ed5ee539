import { randomUUID } from "node:crypto"
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises"
import { dirname, join } from "node:path"
import { Problem } from "@jawla/domain"

/** Keys are relative paths made by the server, one folder deep. */
export interface PhotoStore {
  /** Resolves once the whole file would survive a power cut. */
  save(key: string, bytes: Uint8Array): Promise<void>
  /** Null when there is no such file. */
  read(key: string): Promise<Buffer | null>
  remove(key: string): Promise<void>
}

function unavailable(cause: unknown): never {
  throw Object.assign(new Problem("storage_unavailable"), { cause })
}

/** A file's name is only durable once its folder is. */
async function flushFolder(path: string): Promise<void> {
  const folder = await open(path, "r")
  await folder.sync().finally(() => folder.close())
}

async function writeDurably(path: string, bytes: Uint8Array): Promise<void> {
  const createdFolder = await mkdir(dirname(path), { recursive: true })
  if (createdFolder) await flushFolder(dirname(createdFolder))
  // Written under another name first, so that no reader meets half a file.
  const partial = `${path}.${randomUUID()}.partial`
  try {
    await writeFile(partial, bytes, { flush: true })
    await rename(partial, path)
  } catch (error) {
    await rm(partial, { force: true })
    throw error
  }
  await flushFolder(dirname(path))
}

export function createFolderPhotoStore(folder: string): PhotoStore {
  return {
    save: (key, bytes) => writeDurably(join(folder, key), bytes).catch(unavailable),
    read: (key) =>
      readFile(join(folder, key)).catch((error: NodeJS.ErrnoException) =>
        error.code === "ENOENT" ? null : unavailable(error),
      ),
    remove: (key) => rm(join(folder, key), { force: true }).catch(unavailable),
  }
}
