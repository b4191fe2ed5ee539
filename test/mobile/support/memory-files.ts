import { basename, dirname } from "node:path/posix"
import type { DocumentFiles } from "@/services/device/document-files"

/** The documents folder, by relative path, and the cache that pickers write to. */
export function createMemoryFiles() {
  const documents = new Map<string, Buffer>()
  const cache = new Map<string, Buffer>()

  function read(from: Map<string, Buffer>, path: string) {
    const bytes = from.get(path)
    if (!bytes) throw new Error(`No such file: ${path}`)
    return bytes
  }

  const files = {
    documents,
    cache,
    root: "file:///first-install/Documents",
    photoPaths: () => [...documents.keys()].filter((path) => path.endsWith(".jpg")),
  }

  const service: DocumentFiles = {
    exists: async (path) => documents.has(path),
    list: async (folder) =>
      [...documents.keys()]
        .filter((path) => dirname(path) === folder)
        .map((path) => basename(path)),
    readText: async (path) => read(documents, path).toString(),
    writeText: async (path, text) => void documents.set(path, Buffer.from(text)),
    async keep(temporaryUri, path) {
      documents.set(path, read(cache, temporaryUri))
      cache.delete(temporaryUri)
    },
    remove: async (path) => void documents.delete(path),
    displayUri: async (path) => `${files.root}/${path}`,
    uploadPart: async (path) => new Blob([read(documents, path)], { type: "image/jpeg" }),
  }

  return Object.assign(files, { service })
}
