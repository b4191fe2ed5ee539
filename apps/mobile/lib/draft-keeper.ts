export interface DraftStore {
  read(name: string): Promise<unknown>
  write(name: string, value: unknown): Promise<void>
  remove(name: string): Promise<void>
}

const WRITE_DELAY_MS = 250

export type DraftKeeper = ReturnType<typeof createDraftKeeper>

/**
 * Keeps what is on screen, a moment behind it and off the keystroke's path. A draft that cannot
 * be written stays here, and is tried again with the next.
 */
export function createDraftKeeper(store: DraftStore) {
  const unwritten = new Map<string, unknown>()
  let timer: ReturnType<typeof setTimeout> | undefined
  let writing = Promise.resolve()

  async function writeAll() {
    for (const [name, value] of unwritten) {
      await (value === null ? store.remove(name) : store.write(name, value))
      if (unwritten.get(name) === value) unwritten.delete(name)
    }
  }

  function flush() {
    clearTimeout(timer)
    timer = undefined
    writing = writing.then(writeAll, writeAll)
    return writing
  }

  const flushQuietly = () => void flush().catch(() => {})

  return {
    flush,
    flushQuietly,
    /** Null when there is none, or it cannot be read. */
    async read(name: string): Promise<unknown> {
      return unwritten.has(name) ? unwritten.get(name) : store.read(name).catch(() => null)
    },
    keep(name: string, value: object) {
      unwritten.set(name, value)
      timer ??= setTimeout(flushQuietly, WRITE_DELAY_MS)
    },
    forget(name: string) {
      unwritten.set(name, null)
      flushQuietly()
    },
  }
}
