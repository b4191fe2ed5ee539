import { Directory, File, Paths } from "expo-file-system"
import type { DocumentFiles } from "./document-files"

const fileAt = (path: string) => new File(Paths.document, path)

function writableFileAt(path: string): File {
  const file = fileAt(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

export const expoDocumentFiles: DocumentFiles = {
  exists: async (path) => fileAt(path).exists,
  async list(folder) {
    const directory = new Directory(Paths.document, folder)
    if (!directory.exists) return []
    return directory.list().flatMap((entry) => (entry instanceof File ? entry.name : []))
  },
  readText: async (path) => fileAt(path).text(),
  writeText: async (path, text) => writableFileAt(path).write(text),
  keep: async (temporaryUri, path) =>
    new File(temporaryUri).move(writableFileAt(path), { overwrite: true }),
  async remove(path) {
    const file = fileAt(path)
    if (file.exists) file.delete()
  },
  displayUri: async (path) => fileAt(path).uri,
  async uploadPart(path) {
    const { uri, name } = fileAt(path)
    // React Native's FormData takes this description in a Blob's place, and streams the file.
    return { uri, name, type: "image/jpeg" } as unknown as Blob
  },
}
