import type { KeyValueStore } from "@/services/device/key-value-store"

const MEGABYTE = 1024 * 1024

/** AsyncStorage with Android's default limits: a cap on the whole, and on what it can read back. */
export function createMemoryStorage() {
  const entries = new Map<string, string>()
  const sizeOf = (key: string, value = entries.get(key)) =>
    value === undefined ? 0 : Buffer.byteLength(key + value)

  const storage = {
    entries,
    bytes: 0,
    capacity: 6 * MEGABYTE,
    unreadable: false,
    /** How many of the coming writes fail. */
    failingWrites: 0,
    writes: 0,
    wipe() {
      entries.clear()
      storage.bytes = 0
    },
  }

  function read(key: string) {
    if (storage.unreadable || sizeOf(key) > 2 * MEGABYTE) throw new Error("Cannot read the row")
    return entries.get(key) ?? null
  }

  function write(key: string, value: string | null) {
    storage.writes++
    if (storage.failingWrites > 0) {
      storage.failingWrites--
      throw new Error("Disk I/O error")
    }
    const bytes = storage.bytes - sizeOf(key) + (value === null ? 0 : sizeOf(key, value))
    if (bytes > Math.max(storage.capacity, storage.bytes)) throw new Error("The database is full")
    storage.bytes = bytes
    if (value === null) entries.delete(key)
    else entries.set(key, value)
  }

  const service: KeyValueStore = {
    getItem: async (key) => read(key),
    setItem: async (key, value) => write(key, value),
    removeItem: async (key) => write(key, null),
    getAllKeys: async () => [...entries.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiRemove: async (keys) => keys.forEach((key) => write(key, null)),
  }

  return Object.assign(storage, { service })
}
