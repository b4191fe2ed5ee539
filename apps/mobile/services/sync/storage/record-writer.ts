import { throwStorageFailed } from "@/services/api/app-error"

export type SaveState = "saved" | "saving" | "failed"

/**
 * Writes changed keys one at a time, oldest change first. `write` stores the key's value as it then
 * is, so a burst of keystrokes costs few writes.
 */
export function createRecordWriter(write: (key: string) => Promise<void>, onState: () => void) {
  const changed = new Set<string>()
  const failed = new Set<string>()
  let pass: Promise<void> | null = null

  async function writeChanged(): Promise<boolean> {
    let anySucceeded = false
    // A set's iterator also reaches what is added while it runs.
    for (const key of changed) {
      changed.delete(key)
      try {
        await write(key)
        failed.delete(key)
        anySucceeded = true
      } catch {
        failed.add(key)
      }
    }
    return anySucceeded
  }

  async function runPass() {
    while (changed.size > 0) {
      // A write that went through may have made room for those that did not.
      if (await writeChanged()) failed.forEach((key) => changed.add(key))
    }
    pass = null
    onState()
  }

  function touch(key: string) {
    changed.add(key)
    if (pass) return
    // Waiting a moment lets two changes of one key become one atomic write.
    pass = Promise.resolve().then(runPass)
    onState()
  }

  const retry = () => failed.forEach(touch)

  return {
    touch,
    retry,

    state(): SaveState {
      if (failed.size > 0) return "failed"
      return pass ? "saving" : "saved"
    },

    /** Rejects unless this key's latest value is stored. */
    async saved(key: string) {
      await pass
      if (failed.has(key)) throwStorageFailed()
    },

    /** Rejects unless everything is stored. */
    async flush() {
      retry()
      await pass
      if (failed.size > 0) throwStorageFailed()
    },
  }
}
