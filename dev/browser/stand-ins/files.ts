import { createStore, del, get, keys, set } from "idb-keyval"
import type { DocumentFiles } from "@/services/device/document-files"

// A blob: address dies on reload, so the bytes themselves go into IndexedDB.
const documents = createStore("jawla-documents", "files")
const displayUris = new Map<string, string>()

async function read(path: string): Promise<Blob> {
  const content = await get<Blob | string>(path, documents)
  if (content === undefined) throw new Error(`No such file: ${path}`)
  return typeof content === "string" ? new Blob([content]) : content
}

export const browserFiles: DocumentFiles = {
  exists: async (path) => (await get(path, documents)) !== undefined,
  async list(folder) {
    const paths = await keys<string>(documents)
    return paths
      .filter((path) => path.startsWith(`${folder}/`))
      .map((path) => path.slice(folder.length + 1))
      .filter((name) => !name.includes("/"))
  },
  readText: async (path) => (await read(path)).text(),
  writeText: (path, text) => set(path, text, documents),
  async keep(temporaryUri, path) {
    await set(path, await (await fetch(temporaryUri)).blob(), documents)
    displayUris.set(path, temporaryUri)
  },
  async remove(path) {
    await del(path, documents)
    displayUris.delete(path)
  },
  async displayUri(path) {
    const uri = displayUris.get(path) ?? URL.createObjectURL(await read(path))
    displayUris.set(path, uri)
    return uri
  },
  uploadPart: read,
}
