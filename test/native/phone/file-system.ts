// Stands in for expo-file-system, and is as strict as it is about missing files and folders.

export const disk = { files: new Map(), folders: new Set() }
export const Paths = { document: "file:///documents" }

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"))

class Entry {
  uri
  constructor(...parts) {
    this.uri = parts.join("/")
  }
  get name() {
    return this.uri.split("/").at(-1)
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri))
  }
}

function mustExist(entry) {
  if (!entry.exists) throw new Error(`${entry.uri} does not exist`)
}

export class Directory extends Entry {
  get exists() {
    return [...disk.folders].some((folder) => `${folder}/`.startsWith(`${this.uri}/`))
  }
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`)
    if (!intermediates) mustExist(this.parentDirectory)
    disk.folders.add(this.uri)
  }
  list() {
    mustExist(this)
    const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri)
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files.keys()).map((uri) => new File(uri)),
    ]
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri)
  }
  async text() {
    mustExist(this)
    return disk.files.get(this.uri)
  }
  write(content) {
    mustExist(this.parentDirectory)
    disk.files.set(this.uri, content)
  }
  delete() {
    mustExist(this)
    disk.files.delete(this.uri)
  }
  async move(destination) {
    destination.write(await this.text())
    this.delete()
  }
}
