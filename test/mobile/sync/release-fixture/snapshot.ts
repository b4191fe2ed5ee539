import type { Phone } from "../../support/phone"

const encodingOf = (path: string) => (path.endsWith(".jpg") ? "base64" : "utf8")

export function snapshotOf({ keychain, storage, files }: Phone) {
  const documents = [...files.documents].map(([path, bytes]) => [
    path,
    bytes.toString(encodingOf(path)),
  ])
  return {
    keychain: keychain.tokens,
    storage: Object.fromEntries(storage.entries),
    documents: Object.fromEntries<string>(documents),
  }
}

export async function restoreSnapshot(phone: Phone, snapshot: ReturnType<typeof snapshotOf>) {
  phone.keychain.tokens = snapshot.keychain
  for (const [key, value] of Object.entries(snapshot.storage))
    await phone.storage.service.setItem(key, value)
  for (const [path, content] of Object.entries(snapshot.documents)) {
    phone.files.documents.set(path, Buffer.from(content, encodingOf(path)))
  }
}
