import type { KeyValueStore } from "@/services/device/key-value-store"

const PREFIX = "signed-out/"

/** Where the screens before sign-in keep their drafts, having no user's folder to use. */
export function signedOutDrafts(storage: KeyValueStore) {
  return {
    read: async (name: string): Promise<unknown> =>
      JSON.parse((await storage.getItem(PREFIX + name)) ?? "null"),
    write: (name: string, value: unknown) => storage.setItem(PREFIX + name, JSON.stringify(value)),
    remove: (name: string) => storage.removeItem(PREFIX + name),
    async clear() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX))
      await Promise.all(keys.map((key) => storage.removeItem(key)))
    },
  }
}
