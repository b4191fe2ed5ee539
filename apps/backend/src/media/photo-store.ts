import { randomUUID } from "node:crypto"
import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises"
import { dirname, join } from "node:path"
import { oneAtATime, Problem } from "@jawla/domain"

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

const isMissing = (error: NodeJS.ErrnoException) => error.code === "ENOENT"

/** A name is only durable once its folder is. All who wait for a flush to start share that one. */
function createFolderFlusher() {
  const inTurn = oneAtATime()
  const notYetStarted = new Map<string, Promise<void>>()
  async function flush(path: string): Promise<void> {
    notYetStarted.delete(path)
    const folder = await open(path, "r")
    await folder.sync().finally(() => folder.close())
  }
  return (path: string): Promise<void> => {
    const flushed = notYetStarted.get(path) ?? inTurn(() => flush(path))
    notYetStarted.set(path, flushed)
    return flushed
  }
}

/** Writes under another name first, so that no reader meets half a file. */
async function writeWhole(path: string, bytes: Uint8Array): Promise<void> {
  const partial = `${path}.${randomUUID()}.partial`
  const write = () => writeFile(partial, bytes, { flush: true })
  try {
    await write().catch((error) =>
      isMissing(error)
        ? mkdir(dirname(path), { recursive: true }).then(write)
        : Promise.reject(error),
    )
    await rename(partial, path)
  } catch (error) {
    await rm(partial, { force: true })
    throw error
  }
}

export function createFolderPhotoStore(folder: string): PhotoStore {
  const flushFolder = createFolderFlusher()
  return {
    async save(key, bytes) {
      const path = join(folder, key)
      await writeWhole(path, bytes).catch(unavailable)
      await Promise.all([dirname(path), folder].map(flushFolder)).catch(unavailable)
    },
    read: (key) =>
      readFile(join(folder, key)).catch((error) => (isMissing(error) ? null : unavailable(error))),
    remove: (key) => rm(join(folder, key), { force: true }).catch(unavailable),
  }
}
